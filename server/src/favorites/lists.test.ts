import { LIMITS } from '@job-scouting/contract/limits';
import { DAY } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { hostEvent, seedAdmirers, seedFavorites } from '../testing/companies';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const heart = ({ publicCode }) => `/favorites/${publicCode}`;

/** Every row of a list, seven at a time, with a change to it after the first page. */
async function walk(account, path, afterFirstPage) {
  let page = await account.get(`${path}?limit=7`);
  const items = page.items;
  await afterFirstPage(items);
  while (page.nextCursor) {
    page = await account.get(`${path}?limit=7&cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}

async function queriesForFirstPage(account, path) {
  const queries = vi.spyOn(server.db.session.logger, 'logQuery');
  const { items } = await account.get(path);
  const count = queries.mock.calls.length;
  queries.mockRestore();
  return { rows: items.length, count };
}

test("a seeker's card has the company, its latest scout and its next published event", async () => {
  const [seeker, company] = [await server.seeker(), await server.recruiter({ name: 'Example Works' })];
  const card = async () => (await seeker.get('/me/favorited-by')).items[0];
  await company.put(heart(seeker));
  await sendScout(company, await server.seeker());
  await hostEvent(await server.recruiter(), { inDays: 1 });
  expect(await card()).toEqual({
    company: {
      id: company.companyId,
      name: 'Example Works',
      industry: 'software',
      area: 'tokyo',
      logoUrl: null,
      verified: true,
      gone: false,
    },
    createdAt: (await company.get('/favorites')).items[0].createdAt,
    isNew: true,
    answer: null,
    hidden: false,
    positions: [],
    scout: null,
    nextEvent: null,
  });

  await company.post(`/scouts/${(await sendScout(company, seeker)).id}/withdraw`);
  const scout = await sendScout(company, seeker);
  await hostEvent(company, { title: 'Later', inDays: 20 });
  const next = await hostEvent(company, { title: 'Next', inDays: 5 });
  await hostEvent(company, { title: 'Draft', inDays: 2, publish: false });
  await company.post(`/events/${(await hostEvent(company, { title: 'Cancelled', inDays: 3 })).id}/cancel`);
  expect(await card()).toMatchObject({
    scout: { id: scout.id, status: 'sent', position: 'Backend engineer' },
    nextEvent: { id: next.id, title: 'Next', startsAt: next.startsAt },
  });

  server.clock.advance(LIMITS.scoutDays * DAY);
  expect(await card()).toMatchObject({ scout: { status: 'expired' }, nextEvent: { title: 'Later' } });
});

test("a company's row is the seeker's card: cut down while unverified, and named only after acceptance", async () => {
  const seeker = await server.seeker();
  const [company, unverified] = [await server.recruiter(), await server.recruiter({ verified: false })];
  const row = async (viewer) => (await viewer.get('/favorites')).items[0].seeker;
  for (const viewer of [company, unverified]) await viewer.put(heart(seeker));
  const anonymous = (await seeker.get('/me/card')).seeker;
  const scout = await sendScout(company, seeker);
  expect(await row(company)).toEqual(anonymous);

  await seeker.post(`/scouts/${scout.id}/accept`);
  expect(await row(company)).toMatchObject({ fullName: PROFILE.fullName });
  expect(await row(unverified)).toEqual({ ...anonymous, intro: '', schoolOrEmployer: '' });
});

test('"not yet scouted" keeps those whom this company has never scouted', async () => {
  const [company, rival] = [await server.recruiter(), await server.recruiter()];
  const [declined, open, scoutedByRival] = [
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
  ];
  for (const seeker of [declined, open, scoutedByRival]) await company.put(heart(seeker));
  await declined.post(`/scouts/${(await sendScout(company, declined)).id}/decline`);
  await sendScout(company, open);
  await sendScout(rival, scoutedByRival);

  const rows = async (query) =>
    (await company.get(`/favorites?${query}`)).items.map(({ seeker, scout }) => [
      seeker.publicCode,
      scout?.status,
    ]);
  const unscouted = [[scoutedByRival.publicCode, undefined]];
  const scouted = [
    [open.publicCode, 'sent'],
    [declined.publicCode, 'declined'],
  ];
  expect(await rows('scouted=false')).toEqual(unscouted);
  expect(await rows('scouted=true')).toEqual(scouted);
  expect(await rows('')).toEqual([...unscouted, ...scouted]);
});

test("a seeker's pages are newest first, and neither repeat nor skip while favorites come and go", async () => {
  const [seeker, newcomer] = [await server.seeker(), await server.recruiter()];
  await seedAdmirers(server, seeker.id, 21);
  const items = await walk(seeker, '/me/favorited-by', async (shown) => {
    await newcomer.put(heart(seeker));
    for (const { company } of shown.slice(-2)) await seeker.put(`/me/blocks/${company.id}`);
  });
  expect(items.map(({ company }) => company.name)).toEqual(
    Array.from({ length: 21 }, (_, place) => `Admirer ${21 - place}`),
  );
});

test("a company's pages neither repeat nor skip while favorites come and go", async () => {
  const [company, hidden, newcomer] = [
    await server.recruiter(),
    await server.seeker(),
    await server.seeker(),
  ];
  await seedFavorites(server, company.companyId, 10);
  await company.put(heart(hidden));
  await hidden.put('/me/profile', { ...PROFILE, visible: false });
  await seedFavorites(server, company.companyId, 10);
  const before = (await company.get('/favorites?limit=50')).items;
  expect(before).toHaveLength(20);

  const items = await walk(company, '/favorites', async (shown) => {
    await company.put(heart(newcomer));
    for (const { seeker } of shown.slice(-2)) await company.delete(heart(seeker));
  });
  expect(items).toEqual(before);
});

test('a first page takes the same number of queries with 10, 1,000 or 10,000 favorites', async () => {
  const [seeker, company] = [await server.seeker(), await server.recruiter()];
  const measure = async () => [
    await queriesForFirstPage(seeker, '/me/favorited-by'),
    await queriesForFirstPage(company, '/favorites'),
    await queriesForFirstPage(company, '/favorites?scouted=false'),
  ];
  await seedAdmirers(server, seeker.id, 10);
  await seedFavorites(server, company.companyId, 10);
  const few = await measure();
  for (const { rows, count } of few) expect([rows, count > 0]).toEqual([10, true]);

  await seedAdmirers(server, seeker.id, 990);
  await seedFavorites(server, company.companyId, 9990);
  expect(await measure()).toEqual(few.map(({ count }) => ({ rows: LIMITS.defaultPage, count })));
});
