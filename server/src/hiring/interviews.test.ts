import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR, MINUTE, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { agreeOnInterview, candidateOf, proposalAt } from '../testing/hiring';
import { noticesOf, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer({ environment: { RATE_LIMITS: 'off' } })));
afterAll(() => server.close());

async function proposed() {
  const recruiter = await server.recruiter();
  const candidate = await candidateOf(server, recruiter);
  const proposal = proposalAt(server.now());
  const interview = await recruiter.post(`${candidate.path}/interviews`, proposal);
  const at = `/interviews/${interview.id}`;
  const choose = (startsAt) => candidate.seeker.call('POST', `${at}/choose`, { startsAt });
  return { ...candidate, recruiter, proposal, interview, at, choose, slots: proposal.slots };
}

const news = async (client) =>
  (await noticesOf(client)).map(({ type }) => type).filter((type) => type.startsWith('interview'));

test('the company proposes, the seeker chooses, and each is told of the other’s move', async () => {
  const { seeker, recruiter, path, proposal, interview, choose, slots } = await proposed();
  expect(interview).toMatchObject({ ...proposal, status: 'proposed', startsAt: null });
  expect((await seeker.get(`${path}/interviews`)).items).toEqual([interview]);

  const inTokyo = shift(slots[1], 9 * HOUR).replace('Z', '+09:00');
  const { body: confirmed, text } = await choose(inTokyo);
  expect(confirmed).toMatchObject({ status: 'confirmed', startsAt: slots[1] });
  expect((await choose(slots[1])).text).toBe(text);
  expect((await recruiter.call('GET', `${path}/interviews`)).text).not.toContain(seeker.id);
  expect([await news(seeker), await news(recruiter)]).toEqual([
    ['interviewProposed'],
    ['interviewConfirmed'],
  ]);
  expect((await noticesOf(seeker)).at(-1).read).toBe(true);
  expect((await noticesOf(recruiter)).at(-1).title).toBe(
    `${seeker.publicCode} chose a time for the interview`,
  );
});

test('taps at once confirm one time', async () => {
  const { recruiter, path, choose, slots } = await proposed();
  const replies = await Promise.all(slots.map(choose));
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'INTERVIEW_CONFIRMED',
    'INTERVIEW_CONFIRMED',
    'confirmed',
  ]);
  expect((await recruiter.get(`${path}/interviews`)).items).toEqual([
    replies.find(({ status }) => status === 200).body,
  ]);
  expect(await news(recruiter)).toEqual(['interviewConfirmed']);
});

test('a time that is past or was not proposed is refused', async () => {
  const { recruiter, path, proposal, choose, slots } = await proposed();
  server.clock.set(slots[0]);
  expect((await choose(slots[0])).body.fields).toEqual({ startsAt: expect.stringContaining('has passed') });
  expect((await choose(shift(slots[1], MINUTE))).body.fields).toEqual({
    startsAt: 'Choose one of the proposed times',
  });
  expect((await recruiter.call('POST', `${path}/interviews`, proposal)).body.fields).toEqual({
    slots: expect.stringContaining('has passed'),
  });
  expect((await choose(slots[1])).status).toBe(200);
});

test('a proposal needs an accepted scout and one to five times, and is safe to repeat', async () => {
  const { recruiter, path, proposal, slots } = await proposed();
  const propose = (change, at = path) =>
    recruiter.call('POST', `${at}/interviews`, { ...proposal, ...change });
  const open = await sendScout(recruiter, await server.seeker());
  expect((await propose({}, `/scouts/${open.id}`)).body.code).toBe('SCOUT_NOT_ACCEPTED');
  for (const change of [
    { slots: [] },
    { slots: [...slots, ...slots] },
    { minutes: 0 },
    { onlineUrl: 'javascript:alert(1)' },
  ])
    expect(Object.keys((await propose(change)).body.fields)).toEqual(Object.keys(change));

  const repeated = { slots: [slots[2], slots[0], slots[2]], clientId: 'once' };
  const { body } = await propose(repeated);
  expect(body.slots).toEqual([slots[0], slots[2]]);
  expect((await propose(repeated)).body).toEqual(body);
  for (let made = 2; made < LIMITS.interviewsPerScout; made++) await propose({});
  expect((await propose({})).body.code).toBe('INTERVIEW_LIMIT');
});

test('only its two sides reach an interview', async () => {
  const { path, at, proposal, choose, slots } = await proposed();
  const [otherSeeker, outsider] = [await server.seeker(), await server.recruiter()];
  expect((await otherSeeker.call('POST', `${at}/choose`, { startsAt: slots[0] })).status).toBe(404);
  expect((await outsider.call('POST', `${path}/interviews`, proposal)).status).toBe(404);
  await choose(slots[0]);
  for (const client of [otherSeeker, outsider]) {
    for (const [method, target] of [
      ['GET', `${path}/interviews`],
      ['GET', `${at}/calendar`],
      ['POST', `${at}/cancel`],
    ])
      expect((await client.call(method, target)).status).toBe(404);
    expect((await client.get('/me/next-interviews')).items).toEqual([]);
  }
});

test.each(['seeker', 'company'])('the %s cancels, and the other side is told once', async (side) => {
  const { seeker, recruiter, at, choose, slots } = await proposed();
  const [actor, other] = side === 'seeker' ? [seeker, recruiter] : [recruiter, seeker];
  await choose(slots[0]);
  expect(await actor.post(`${at}/cancel`)).toMatchObject({ status: 'cancelled', cancelledBy: side });
  await actor.post(`${at}/cancel`);
  expect((await choose(slots[0])).body.code).toBe('INTERVIEW_CANCELLED');
  server.clock.set(shift(slots[0], -MINUTE));
  await server.runJobs();
  expect([(await news(other)).slice(1), (await news(actor)).slice(1)]).toEqual([['interviewCancelled'], []]);
});

test.each([
  ['the company ends it', ({ recruiter, path }) => recruiter.post(`${path}/end`, {})],
  ['the seeker blocks', ({ seeker, recruiter }) => seeker.put(`/me/blocks/${recruiter.companyId}`)],
  ['the seeker asks for deletion', ({ seeker }) => seeker.post('/me/deletion')],
  ['the company goes', ({ recruiter }) => recruiter.post('/me/deletion')],
])('when %s, the thread’s interviews to come are cancelled', async (_, close) => {
  const scene = await proposed();
  await agreeOnInterview(scene.recruiter, scene, shift(server.now(), HOUR));
  await agreeOnInterview(scene.recruiter, scene, shift(server.now(), 2 * DAY));
  server.clock.advance(2 * HOUR);
  await close(scene);
  const { items } = await scene.seeker.get(`${scene.path}/interviews`);
  expect(items.map(({ status }) => status)).toEqual(['cancelled', 'confirmed', 'cancelled']);
  expect((await scene.choose(scene.slots[0])).status).toBe(409);
  expect((await scene.recruiter.call('POST', `${scene.path}/interviews`, scene.proposal)).status).toBe(409);
});

test('the seeker and the owner are reminded once a day before, and once an hour before', async () => {
  const { seeker, recruiter, choose, slots } = await proposed();
  const colleague = await addColleague(server, recruiter, 'Noor');
  await choose(slots[0]);
  const steps = [
    [DAY + MINUTE, []],
    [DAY, ['interviewInADay']],
    [HOUR + MINUTE, ['interviewInADay']],
    [HOUR, ['interviewInADay', 'interviewInAnHour']],
    [MINUTE, ['interviewInADay', 'interviewInAnHour']],
  ];
  for (const [left, expected] of steps) {
    server.clock.set(shift(slots[0], -left));
    await server.runJobs();
    for (const client of [seeker, recruiter]) expect((await news(client)).slice(1)).toEqual(expected);
  }
  expect(await news(colleague)).toEqual([]);
});

test('the next interview is the soonest that has not ended, before a proposal', async () => {
  const scene = await proposed();
  const { seeker, recruiter, interview, scout } = scene;
  const later = await agreeOnInterview(recruiter, scene, shift(server.now(), 2 * DAY));
  const sooner = await agreeOnInterview(recruiter, scene, shift(server.now(), DAY));
  const next = async (client) => (await client.get('/me/next-interviews')).items;
  server.clock.set(shift(sooner.startsAt, 30 * MINUTE));
  for (const client of [seeker, recruiter])
    expect(await next(client)).toMatchObject([
      { id: sooner.id, scout: { id: scout.id } },
      { id: interview.id },
    ]);
  expect(JSON.stringify(await next(seeker))).not.toContain('hiring');
  server.clock.advance(15 * MINUTE);
  expect((await next(seeker))[0].id).toBe(later.id);
  expect((await seeker.call('POST', `/interviews/${sooner.id}/cancel`)).body.code).toBe('INTERVIEW_OVER');
});

test('proposing and cancelling again and again leaves one notice of each', async () => {
  const { seeker, recruiter, path, proposal } = await proposed();
  for (let round = 0; round < 3; round++)
    await recruiter.post(`/interviews/${(await recruiter.post(`${path}/interviews`, proposal)).id}/cancel`);
  expect(await news(seeker)).toEqual(['interviewProposed', 'interviewCancelled']);
});
