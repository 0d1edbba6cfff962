import { WEEK } from '@job-scouting/contract/favorites';
import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cardViews } from '../db/card-views';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.stop();
});
afterAll(() => server.close());

const view = (company, { publicCode }) => company.call('POST', `/seekers/${publicCode}/view`);
const storedViews = (seeker) => server.db.$count(cardViews, eq(cardViews.seekerId, seeker.id));

test('each company counts once in a week and once in all, and none is named', async () => {
  const seeker = await server.seeker();
  const [keen, passing] = [await server.recruiter(), await server.recruiter()];
  await view(keen, seeker);
  await view(passing, seeker);
  await view(passing, await server.seeker());
  server.clock.advance(DAY);
  await view(keen, seeker);
  server.clock.advance(WEEK);
  await keen.put(`/favorites/${seeker.publicCode}`);
  server.clock.advance(2 * WEEK);
  await view(keen, seeker);
  await view(keen, seeker);
  await keen.post(`/scouts/${(await sendScout(keen, seeker)).id}/withdraw`);
  await sendScout(keen, seeker);

  const week = (ago, companiesViewed, favorites, scouts) => ({
    startsAt: shift(server.now(), -ago * WEEK),
    companiesViewed,
    favorites,
    scouts,
  });
  expect(await seeker.get('/me/reach')).toEqual({
    companiesViewed: 2,
    favorites: 1,
    scouts: 1,
    weeks: [week(4, 2, 0, 0), week(3, 0, 1, 0), week(2, 0, 0, 0), week(1, 1, 0, 1)],
  });
});

test('a view sends the seeker nothing, and needs a card that the company can open', async () => {
  const [seeker, hidden] = [await server.seeker(), await server.seeker({ visible: false })];
  const company = await server.recruiter();
  const socket = await openSocket(server.url, seeker);
  expect((await view(company, seeker)).status).toBe(204);
  expect(await socket.heard('changed')).toEqual([]);
  expect(await view(company, hidden)).toEqual(await view(company, { publicCode: 'ZZZZZZZZ' }));
  expect(await storedViews(hidden)).toBe(0);
});

test('a view is kept for 28 days, or until the seeker is purged', async () => {
  const [seeker, leaver, company] = [await server.seeker(), await server.seeker(), await server.recruiter()];
  await view(company, seeker);
  await view(company, leaver);
  await leaver.post('/me/deletion');
  await (await server.operator()).post(`/operator/deletions/${leaver.id}/purge`);
  expect(await storedViews(leaver)).toBe(0);

  server.clock.advance(28 * DAY - HOUR);
  await server.runJobs();
  expect((await seeker.get('/me/reach')).companiesViewed).toBe(1);
  server.clock.advance(HOUR);
  expect((await seeker.get('/me/reach')).companiesViewed).toBe(0);
  await server.runJobs();
  expect(await storedViews(seeker)).toBe(0);
});
