import { randomUUID } from 'node:crypto';
import { LIMITS } from '@job-scouting/contract/limits';
import { HOUR } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { reports } from '../db/reports';
import { eventAt, publishEvent } from '../testing/events';
import { noticesOf, scoutedPair, sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

const listed = async (query = '') => (await operator.get(`/operator/reports?${query}`)).items;
const report = async (account, target, targetId, reason = 'Rude') =>
  (await account.call('POST', '/reports', { target, targetId, reason })).status;

async function conversation() {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter({ name: 'Kumo Works' })];
  const { id, conversationId } = await sendScout(recruiter, seeker, { message: 'A private offer' });
  await seeker.post(`/scouts/${id}/accept`);
  async function say(account, text) {
    const socket = await openSocket(server.url, account);
    return (await socket.succeed('message:send', { conversationId, text })).message;
  }
  return { seeker, recruiter, say };
}

test('an operator sees the reported item, and no other message or identity', async () => {
  const { seeker, recruiter, say } = await conversation();
  const company = { name: 'Kumo Works', industry: 'software', area: 'tokyo', description: 'We pay in gold' };
  await recruiter.put('/company', company);
  await say(seeker, 'A private question');
  const demand = await say(recruiter, 'Send us a fee');
  const insult = await say(seeker, 'You crook');
  await say(recruiter, 'A private answer');
  const inboxes = () => Promise.all([seeker.get('/inbox'), recruiter.get('/inbox')]);

  await report(seeker, 'message', demand.id, 'Asks for money');
  await report(recruiter, 'message', insult.id);
  await report(seeker, 'company', recruiter.companyId);
  await report(recruiter, 'seeker', ` ${seeker.publicCode.toLowerCase()} `);

  const items = await listed();
  expect(items).toMatchObject([
    { target: 'seeker', subject: seeker.publicCode, content: PROFILE.intro, reporterRole: 'recruiter' },
    { target: 'company', subject: 'Kumo Works', content: 'We pay in gold', reporterRole: 'seeker' },
    { target: 'message', subject: seeker.publicCode, content: 'You crook' },
    { target: 'message', subject: 'Kumo Works', content: 'Send us a fee', reason: 'Asks for money' },
  ]);
  for (const secret of ['private', PROFILE.fullName, PROFILE.email, seeker.id])
    expect(JSON.stringify(items)).not.toContain(secret);
  expect(JSON.stringify(await inboxes())).not.toMatch(/report/i);
  expect((await operator.call('GET', `/conversations/${demand.conversationId}/messages`)).status).toBe(403);
});

test('what a person cannot see cannot be reported, and answers as if it did not exist', async () => {
  const { seeker, recruiter, say } = await conversation();
  const message = await say(recruiter, 'Hello');
  const [hidden, outsider] = [await server.seeker({ visible: false }), await server.recruiter()];
  const [scout] = (await seeker.get('/scouts')).items;
  const draft = await recruiter.post('/events', eventAt(server.now()));
  const before = await listed();

  expect([
    await report(outsider, 'message', message.id),
    await report(hidden, 'message', message.id),
    await report(outsider, 'seeker', hidden.publicCode),
    await report(hidden, 'seeker', seeker.publicCode),
    await report(seeker, 'company', randomUUID()),
    await report(seeker, 'message', 'not an id'),
    await report(hidden, 'scout', scout.id),
    await report(seeker, 'event', draft.id),
  ]).toEqual(Array(8).fill(404));
  expect(await report(seeker, 'message', message.id, ' ')).toBe(400);
  expect(await listed()).toEqual(before);
});

test('after a block a seeker can still report a message, and the company cannot find the seeker', async () => {
  const { seeker, recruiter, say } = await conversation();
  const message = await say(recruiter, 'Answer me');
  await seeker.put(`/me/blocks/${recruiter.companyId}`);
  expect(await report(seeker, 'message', message.id)).toBe(204);
  expect(await report(recruiter, 'seeker', seeker.publicCode)).toBe(404);
});

test('a resolved report moves to the resolved list, and keeps its first time', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  await report(seeker, 'company', recruiter.companyId);
  const [{ id }] = await listed('resolved=false');
  const resolve = `/operator/reports/${id}/resolve`;
  expect((await recruiter.call('POST', resolve)).status).toBe(403);
  expect((await recruiter.call('GET', '/operator/reports')).status).toBe(403);

  await operator.post(resolve);
  const resolved = await listed('resolved=true');
  expect(resolved).toMatchObject([{ id, resolvedAt: expect.any(String) }]);
  expect((await listed('resolved=false')).map((item) => item.id)).not.toContain(id);
  server.clock.advance(HOUR);
  await operator.post(resolve);
  expect(await listed('resolved=true')).toEqual(resolved);
  expect((await operator.call('POST', `/operator/reports/${randomUUID()}/resolve`)).status).toBe(404);
});

test('a report keeps the text as it was, whatever its author edits afterwards', async () => {
  const { seeker, recruiter, scout } = await scoutedPair(server);
  const company = { name: 'Example Company', industry: 'software', area: 'tokyo' };
  const input = { ...eventAt(server.now()), title: 'Pay 50000 yen to be hired', place: 'Bring cash' };
  const event = await publishEvent(recruiter, input);
  await recruiter.put('/company', { ...company, description: 'A small fee', culture: 'No refunds' });
  await seeker.put('/me/profile', { ...PROFILE, intro: 'Buy my course', skills: ['Spam'] });
  await recruiter.post('/company/positions', { title: 'Mule', listed: true });
  await report(seeker, 'event', event.id);
  await report(seeker, 'scout', scout.id);
  await report(seeker, 'company', recruiter.companyId);
  await report(recruiter, 'seeker', seeker.publicCode);

  await recruiter.put(`/events/${event.id}`, { ...input, title: 'Open day', place: 'Our office' });
  await recruiter.put('/company', { ...company, name: 'Honest Work', description: '', culture: '' });
  await seeker.put('/me/profile', PROFILE);

  expect(await listed('limit=4')).toMatchObject([
    {
      content: 'Buy my course',
      details: 'Example University\nSpam',
      profile: { publicCode: seeker.publicCode },
    },
    { content: 'A small fee', details: 'Example Company\nNo refunds\nMule', subject: 'Honest Work' },
    { target: 'scout', content: `${scout.position}\n${scout.message}`, company: { id: recruiter.companyId } },
    { content: 'Pay 50000 yen to be hired\nMeet the team.', details: 'Bring cash', event: { id: event.id } },
  ]);
});

test('a report counts and lists the earlier ones on its own subject', async () => {
  const { seeker, recruiter, scout } = await scoutedPair(server);
  await report(seeker, 'company', recruiter.companyId, 'First');
  await report(seeker, 'company', (await server.recruiter()).companyId, 'Another company');
  await report(recruiter, 'seeker', seeker.publicCode, 'The seeker');
  await report(seeker, 'scout', scout.id, 'Second');

  const onCompany = await listed(`companyId=${recruiter.companyId}`);
  expect(onCompany).toMatchObject([
    { reason: 'Second', earlierReports: 1 },
    { reason: 'First', earlierReports: 0 },
  ]);
  expect(await listed(`earlierThan=${onCompany[0].id}`)).toMatchObject([{ reason: 'First' }]);
  expect(await listed(`publicCode=${seeker.publicCode}`)).toMatchObject([{ reason: 'The seeker' }]);
});

test('the reporter alone is told the outcome, once', async () => {
  const { seeker, recruiter, scout } = await scoutedPair(server);
  const outcomes = async (account) =>
    (await noticesOf(account)).map(({ title }) => title).filter((title) => title.includes('report'));
  const resolveLatest = async (body?) =>
    operator.post(`/operator/reports/${(await listed())[0].id}/resolve`, body);

  await report(seeker, 'scout', scout.id);
  await resolveLatest({ reason: 'Low pay is allowed' });
  await resolveLatest({ outcome: 'actionTaken' });
  await report(recruiter, 'seeker', seeker.publicCode);
  await operator.post(`/operator/seekers/${seeker.publicCode}/suspend`, { reason: 'Spam' });
  await resolveLatest();

  expect(await outcomes(seeker)).toEqual([
    'You reported a scout from Example Company. The operators found that it breaks no rule.\nReason: Low pay is allowed',
  ]);
  expect(await outcomes(recruiter)).toEqual([
    'You reported a profile. The operators have taken action. Thank you.',
  ]);
});

test('an open report outlives its author’s purge, and a purged seeker’s words and name go from every report', async () => {
  const { seeker, recruiter, say } = await conversation();
  await seeker.put('/me/profile', { ...PROFILE, fullName: 'Orrin Vexley' });
  await report(seeker, 'company', recruiter.companyId, 'Settled long ago');
  await operator.post(`/operator/reports/${(await listed())[0].id}/resolve`);
  await report(seeker, 'message', (await say(recruiter, 'Pay up, Orrin Vexley')).id, 'My own words');
  await report(recruiter, 'message', (await say(seeker, 'You crook')).id, 'Orrin was rude');
  await report(recruiter, 'seeker', seeker.publicCode, 'A false profile');

  await seeker.post('/me/deletion');
  await operator.post(`/operator/deletions/${seeker.id}/purge`);

  const left = await listed('limit=3');
  expect(left).toMatchObject([
    { subject: null, content: '', details: '', reason: 'A false profile' },
    { subject: null, content: '', reason: '[deleted] was rude' },
    { subject: 'Kumo Works', content: 'Pay up, [deleted]', reason: '', reporterRole: null, resolvedAt: null },
  ]);
  expect(await listed(`companyId=${recruiter.companyId}`)).toHaveLength(1);
  await operator.post(`/operator/reports/${left[2].id}/resolve`);
});

test('a repeated report is filed once, and an account has only so many open ones', async () => {
  const [seeker, { companyId }] = [await server.seeker(), await server.recruiter()];
  const input = { target: 'company', targetId: companyId, reason: 'Spam', clientId: 'one' };
  await Promise.all([seeker.post('/reports', input), seeker.post('/reports', input)]);
  expect(await listed(`companyId=${companyId}`)).toHaveLength(1);

  const row = {
    reporterId: seeker.id,
    target: 'company',
    companyId,
    reason: 'Spam',
    createdAt: server.now(),
  };
  await server.db.insert(reports).values(Array(LIMITS.openReports - 1).fill(row));
  expect(await report(seeker, 'company', companyId)).toBe(429);
  await operator.post(`/operator/reports/${(await listed())[0].id}/resolve`);
  expect(await report(seeker, 'company', companyId)).toBe(204);
});
