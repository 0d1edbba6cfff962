import { LIMITS } from '@job-scouting/contract/limits';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkedNames, hidings, hidingTexts } from '../db/hiding';
import { runBackfill } from '../platform/database/backfills';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { checkedNamesBackfill, hidingsBackfill } from './backfills';

let server, operator, unverified;
beforeAll(async () => {
  server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  operator = await server.operator();
  unverified = await server.recruiter({ name: 'Newcomer', verified: false });
});
afterAll(() => server.close());

const finds = async (company, { publicCode }) =>
  (await company.call('GET', `/seekers/${publicCode}`)).status === 200;
const verify = ({ companyId }, body) =>
  operator.call('POST', `/operator/companies/${companyId}/verify`, body);
const rename = (company, name) => company.put('/company', { name, industry: 'software', area: 'tokyo' });
const reasons = async (seeker) =>
  (await seeker.get('/me/hidden-from')).companies.map(
    ({ company, because }) => `${company.name}: ${because}`,
  );

test.each([
  ['Tester at LARKFIELD ROBOTICS INTERNATIONAL since 2020', 'Larkfield Robotics International, Inc.'],
  ['Wrenmoor', 'Wrenmoor Optics'],
  ['Ox', 'Ox & Plough Ltd'],
  ['株式会社タヌキ精密電機工業 営業部', 'たぬき精密電機工業(株)'],
  ['Engineer at Kumo', 'Kumo Company'],
  ['Gruenhold', 'Grünhold Logistik'],
  ['山猫', '東京山猫商事'],
])('"%s" hides from %s, whichever came first', async (schoolOrEmployer, name) => {
  const earlier = await server.seeker({ schoolOrEmployer });
  const employer = await server.recruiter({ name });
  const [later, bystander] = [await server.seeker({ schoolOrEmployer }), await server.seeker()];

  const { items } = await employer.get('/seekers?limit=50');
  const isListed = ({ publicCode }) => items.some(({ seeker }) => seeker.publicCode === publicCode);
  expect([earlier, later, bystander].map(isListed)).toEqual([false, false, true]);
  expect(await reasons(earlier)).toEqual([`${name}: employer`]);
  const named = await bystander.post('/me/profile/check', { schoolOrEmployer });
  expect(named.employers).toMatchObject([{ name }]);
});

test('the switch undoes it, and a save that leaves the switch out keeps it', async () => {
  const employer = await server.recruiter({ name: 'Pellam Tools' });
  const profile = { ...PROFILE, schoolOrEmployer: 'Pellam Tools' };
  const seeker = await server.seeker({ ...profile, hideFromEmployer: false, photoAfterAccept: true });
  expect(await seeker.put('/me/profile', profile)).toMatchObject({
    hideFromEmployer: false,
    photoAfterAccept: true,
  });
  expect([await finds(employer, seeker), await finds(unverified, seeker)]).toEqual([true, true]);
});

test('a checked name outlasts a rename, and a claimed name tests nothing', async () => {
  const employer = await server.recruiter({ name: 'Quillon Bank' });
  const employee = await server.seeker({ schoolOrEmployer: 'Quillon Bank' });
  const elsewhere = await server.seeker({ schoolOrEmployer: 'Unregistered Mills' });

  await rename(employer, 'Unregistered Mills');
  expect([await finds(employer, employee), await finds(employer, elsewhere)]).toEqual([false, true]);
  await rename(employer, 'Sable Finance');
  await verify(employer);
  expect(await finds(employer, employee)).toBe(false);
  expect(await reasons(employee)).toEqual(['Sable Finance: employer']);
});

test('a name hides from a company that registers later, before and after its verification', async () => {
  const seeker = await server.seeker();
  const entry = await seeker.post('/me/hidden-from', { name: ' Tarnwell ' });
  expect(await seeker.post('/me/hidden-from', { name: 'ＴＡＲＮＷＥＬＬ Inc.' })).toEqual(entry);
  expect(await seeker.get('/me/hidden-from')).toEqual({
    names: [{ id: entry.id, name: 'Tarnwell' }],
    companies: [],
    everyUnverified: true,
    keepingCard: [],
  });

  const company = await server.recruiter({ name: 'Tarnwell Foods', verified: false });
  expect(await finds(company, seeker)).toBe(false);
  await verify(company);
  expect([await finds(company, seeker), await reasons(seeker)]).toEqual([false, ['Tarnwell Foods: name']]);

  const other = await server.seeker();
  expect((await other.call('DELETE', `/me/hidden-from/${entry.id}`)).status).toBe(404);
  await seeker.delete(`/me/hidden-from/${entry.id}`);
  expect([await finds(company, seeker), await finds(unverified, seeker)]).toEqual([true, true]);
});

test("a blocked company's second account finds nothing, and is verified only as a namesake", async () => {
  const [seeker, blocked] = [await server.seeker(), await server.recruiter({ name: 'Ulmer Freight' })];
  await seeker.put(`/me/blocks/${blocked.companyId}`);
  const twin = await server.recruiter({ name: 'ULMER FREIGHT Ltd', verified: false });
  expect(await finds(twin, seeker)).toBe(false);

  expect(await verify(twin)).toMatchObject({ status: 409, body: { code: 'NAME_TAKEN' } });
  expect((await verify(twin, { namesake: true })).status).toBe(200);
  expect([await finds(twin, seeker), await reasons(seeker)]).toEqual([
    false,
    ['ULMER FREIGHT Ltd: namesake'],
  ]);

  await seeker.delete(`/me/blocks/${blocked.companyId}`);
  expect(await finds(twin, seeker)).toBe(true);
});

test("a blocked company cannot take a friend's name to see whose cards the friend loses", async () => {
  const [seeker, blocked] = [await server.seeker(), await server.recruiter({ name: 'Vantry Media' })];
  const friend = await server.recruiter({ name: 'Yarrow Print' });
  await seeker.put(`/me/blocks/${blocked.companyId}`);
  await rename(blocked, 'Yarrow Print');
  await seeker.put(`/me/blocks/${unverified.companyId}`);
  expect(await finds(friend, seeker)).toBe(true);

  await verify(blocked, { namesake: true });
  expect(await finds(friend, seeker)).toBe(false);
});

test('a block and a deletion look the same, also from an unverified account', async () => {
  const company = await server.recruiter({ name: 'Zeller Glass' });
  async function viewAfter(end) {
    const seeker = await server.seeker();
    const { id } = await sendScout(company, seeker);
    await end(seeker);
    const { status, closeReason, seeker: card } = await company.get(`/scouts/${id}`);
    const looks = [`/seekers/${seeker.publicCode}`, `/seekers?q=${seeker.publicCode}`].flatMap((path) =>
      [company, unverified].map((viewer) => viewer.call('GET', path)),
    );
    return [status, closeReason, card, ...(await Promise.all(looks))];
  }
  expect(await viewAfter((seeker) => seeker.put(`/me/blocks/${company.companyId}`))).toEqual(
    await viewAfter((seeker) => seeker.post('/me/deletion')),
  );
});

test('"Where do you work now?" is answered once, with a name or with nowhere', async () => {
  const [employed, student] = [await server.seeker(), await server.seeker()];
  expect((await student.get('/me/profile')).workplaceAnswered).toBe(false);
  await employed.post('/me/workplace', { name: 'Ashgrove Dairy' });
  await student.post('/me/workplace', { name: null });
  expect((await student.get('/me/profile')).workplaceAnswered).toBe(true);
  expect((await employed.get('/me/hidden-from')).names).toMatchObject([{ name: 'Ashgrove Dairy' }]);
  expect([await finds(unverified, employed), await finds(unverified, student)]).toEqual([false, true]);
});

test('an intro that names a listed company is offered it, until the seeker hides from it', async () => {
  await server.recruiter({ name: 'Brackwater Labs Inc.', verified: false });
  const seeker = await server.seeker();
  const offered = async (intro) => (await seeker.post('/me/profile/check', { intro })).namedInIntro;
  const intro = 'Six years at BRACKWATER LABS, mostly on billing.';
  expect(await offered(intro)).toMatchObject([{ name: 'Brackwater Labs Inc.' }]);
  expect(await offered('I studied brackwater fish in labs.')).toEqual([]);
  await seeker.post('/me/hidden-from', { name: 'Brackwater Labs Inc.' });
  expect(await offered(intro)).toEqual([]);
});

test('names have a limit, and a blank one is refused', async () => {
  const seeker = await server.seeker();
  const add = async (name) => (await seeker.call('POST', '/me/hidden-from', { name })).body.fields;
  expect(await add(' \u200b')).toEqual({ name: 'This is required' });
  for (let count = 0; count < LIMITS.hiddenNames; count++) expect(await add(`Firm ${count}`)).toBeUndefined();
  expect((await add('One more')).name).toContain(`at most ${LIMITS.hiddenNames} names`);
});

test('saves that race with a verification are all hidden', async () => {
  const seekers = await Promise.all(Array.from({ length: 6 }, () => server.seeker()));
  const company = await server.recruiter({ name: 'Racer', verified: false });
  for (const name of ['Corvale One', 'Corvale Two', 'Corvale Three', 'Corvale Four']) {
    await rename(company, name);
    const saves = seekers.map((seeker) => seeker.put('/me/profile', { ...PROFILE, schoolOrEmployer: name }));
    await Promise.all([verify(company), ...saves]);
    expect(await Promise.all(seekers.map((seeker) => finds(company, seeker)))).not.toContain(true);
  }
});

test('profiles, blocks and verified companies from before the rule follow it after the upgrade', async () => {
  const [employer, twin] = [
    await server.recruiter({ name: 'Dunmere' }),
    await server.recruiter({ name: 'Dunmere' }),
  ];
  const [employee, blocker, lister, bystander] = await Promise.all(
    [{ schoolOrEmployer: 'Dunmere' }, {}, {}, {}].map(server.seeker),
  );
  await blocker.put(`/me/blocks/${employer.companyId}`);
  const entry = await lister.post('/me/hidden-from', { name: 'Dunmere' });
  await server.db.delete(hidingTexts).where(eq(hidingTexts.because, 'employer'));
  for (const table of [checkedNames, hidings]) await server.db.delete(table);
  const found = () =>
    Promise.all([employee, blocker, lister, bystander].map((seeker) => finds(twin, seeker)));
  expect(await found()).toEqual([true, true, true, true]);

  for (const backfill of [checkedNamesBackfill, hidingsBackfill])
    await runBackfill(server.context, { ...backfill, version: () => 'next' });
  expect(await found()).toEqual([false, false, false, true]);
  expect((await lister.get('/me/hidden-from')).names).toEqual([entry]);
});
