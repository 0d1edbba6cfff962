import { MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const save = (seeker, changes) => seeker.call('PUT', '/me/profile', { ...PROFILE, ...changes });
const companyIds = ({ items }) => items.map(({ company }) => company.id);

test('a new profile is empty and hidden, and a full one scores 100', async () => {
  const seeker = await server.account();
  await seeker.post('/me/role', { role: 'seeker' });
  const empty = { fullName: '', email: '', visible: false, completeness: 0 };
  expect(await seeker.get('/me/profile')).toMatchObject({
    ...empty,
    publicCode: expect.stringMatching(/^\w{8}$/),
  });

  expect((await save(seeker, { intro: '👩‍💻'.repeat(199) })).body.completeness).toBe(80);
  expect((await save(seeker, { intro: '👩‍💻'.repeat(200) })).body.completeness).toBe(90);
  expect((await seeker.put('/me/photo', await plainPicture().png().toBuffer())).completeness).toBe(100);
});

test('input is taken as people type it', async () => {
  const typed = { email: ' ｒｉｎ＠example.com', phone: '０９０ー１２３４ー５６７８', gradYear: '２０２７' };
  const { body } = await save(await server.seeker(), {
    ...typed,
    skills: [' SQL', 'ｓｑｌ', 'Café', 'cafe'],
  });
  expect(body).toMatchObject({
    email: 'rin@example.com',
    phone: '090-1234-5678',
    gradYear: 2027,
    skills: ['SQL', 'Café'],
  });
});

test.each([
  ['email', 'rin@'],
  ['phone', 'ask me'],
  ['gradYear', 27],
  ['intro', 'x'.repeat(1001)],
  ['areas', ['atlantis']],
  ['jobTypes', ['wizard']],
])('a bad %s is refused by name, and nothing is saved', async (field, value) => {
  const seeker = await server.seeker();
  const { status, body } = await save(seeker, { fullName: 'Changed', [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await seeker.get('/me/profile')).toMatchObject(PROFILE);
});

test('identifying text needs acknowledging once, and again when it or the name changes', async () => {
  const seeker = await server.seeker();
  const intro = 'Ask Rin Kato on 090-1234-5678';
  expect(await save(seeker, { intro })).toMatchObject({
    status: 409,
    body: {
      code: 'CONTACT_IN_PROFILE',
      findings: [{ field: 'intro', kind: 'phone', text: '090-1234-5678' }],
    },
  });
  expect(await seeker.get('/me/profile')).toMatchObject(PROFILE);
  expect((await save(seeker, { intro, acknowledged: true })).status).toBe(200);
  expect((await save(seeker, { intro, visible: false })).status).toBe(200);
  const { body } = await save(seeker, { intro, fullName: 'Rin Kato' });
  expect(body.findings.map(({ kind }) => kind)).toEqual(['name', 'phone']);
});

test("one's own card is what a verified company gets", async () => {
  const [seeker, company] = [await server.seeker(), await server.recruiter()];
  await seeker.put('/me/photo', await plainPicture().png().toBuffer());
  expect((await seeker.get('/me/card')).seeker).toEqual(
    (await company.get(`/seekers/${seeker.publicCode}`)).seeker,
  );
});

test('only a public change moves a card up the search', async () => {
  const skills = ['Ordering'];
  const [older, newer] = [await server.seeker({ skills }), await server.seeker({ skills })];
  const company = await server.recruiter();
  const first = async () => (await company.get('/seekers?skill=ordering')).items[0].seeker.publicCode;
  await save(older, { skills, visible: false });
  await save(older, { skills, fullName: 'Another Name', email: 'other@example.com', phone: '090-1234-5678' });
  expect(await first()).toBe(newer.publicCode);
  await save(older, { skills, gradYear: 2028 });
  expect(await first()).toBe(older.publicCode);
});

test('"Who knows my name" lists each accepted company, and keeps one that was blocked since', async () => {
  const [seeker, accepted, declined] = [
    await server.seeker(),
    await server.recruiter(),
    await server.recruiter(),
  ];
  await seeker.post(`/scouts/${(await sendScout(declined, seeker)).id}/decline`);
  const { respondedAt } = await seeker.post(`/scouts/${(await sendScout(accepted, seeker)).id}/accept`);
  const [known, ...others] = (await seeker.get('/me/disclosures')).items;
  expect([known.company.id, known.revokedAt, others]).toEqual([accepted.companyId, null, []]);
  expect(Math.abs(Date.parse(respondedAt) - Date.parse(known.revealedAt))).toBeLessThan(10 * MINUTE);

  await seeker.put(`/me/blocks/${accepted.companyId}`);
  expect((await seeker.get('/me/disclosures')).items).toEqual([
    { ...known, revokedAt: expect.any(String), revokeReason: 'block' },
  ]);
});

test('an employer blocked before turning visible hears nothing, and finds nobody', async () => {
  const [seeker, employer] = [await server.seeker({ visible: false }), await server.recruiter()];
  const socket = await openSocket(server.url, employer);
  const inbox = await employer.get('/inbox');
  const block = `/me/blocks/${employer.companyId}`;
  await Promise.all([seeker.put(block), seeker.put(block)]);
  await save(seeker, { visible: true });

  expect(companyIds(await seeker.get('/me/blocks'))).toEqual([employer.companyId]);
  expect([await socket.heard('changed'), await employer.get('/inbox')]).toEqual([[], inbox]);
  expect(await employer.call('GET', `/seekers/${seeker.publicCode}`)).toEqual(
    await employer.call('GET', '/seekers/NOSUCHID'),
  );
  expect((await seeker.call('PUT', `/me/blocks/${seeker.id}`)).status).toBe(404);

  await seeker.delete(block);
  expect(companyIds(await seeker.get('/me/blocks'))).toEqual([]);
});

test('a new e-mail is announced to the company that has it, and not to one that scouted or was blocked', async () => {
  const seeker = await server.seeker();
  const sockets = [];
  for (const state of ['accepted', 'scouted', 'blocked']) {
    const recruiter = await server.recruiter();
    const { id } = await sendScout(recruiter, seeker);
    if (state !== 'scouted') await seeker.post(`/scouts/${id}/accept`);
    if (state === 'blocked') await seeker.put(`/me/blocks/${recruiter.companyId}`);
    sockets.push(await openSocket(server.url, recruiter));
  }
  await save(seeker, { email: 'new@example.com' });
  expect(await Promise.all(sockets.map((socket) => socket.heard('changed')))).toEqual([
    [expect.objectContaining({ topics: ['seekers'] })],
    [],
    [],
  ]);
});
