import { DAY } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { noticesOf, openedChat, scoutedPair, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const unread = async (client) =>
  (await noticesOf(client)).filter(({ read }) => !read).map(({ type }) => type);

test('a scout that is left to expire has one unread notice at a time', async () => {
  const { seeker } = await scoutedPair(server);
  for (const [days, type] of [
    [0, 'scoutSent'],
    [13, 'scoutExpiring'],
    [1, 'scoutExpired'],
  ]) {
    server.clock.advance(days * DAY);
    await server.runJobs();
    expect(await unread(seeker)).toEqual([type]);
  }
});

test("a block leaves no unread notice of that company's scout, and another's stays", async () => {
  const { seeker, recruiter } = await scoutedPair(server);
  await sendScout(await server.recruiter({ name: 'Another Firm' }), seeker);
  await seeker.put(`/me/blocks/${recruiter.companyId}`);
  expect(await noticesOf(seeker)).toMatchObject([{ read: true }, { read: false }]);
});

test('opening a thread marks the news of its state read for that recruiter, but not an unread message', async () => {
  const { seeker, recruiter, path, thread, seekerSocket, companySocket } = await openedChat(server);
  const colleague = await addColleague(server, recruiter);
  await seeker.post(`${path}/accept`);
  await seekerSocket.succeed('message:send', { ...thread, text: 'Hello' });
  await companySocket.waitFor('inbox:new', ({ type }) => type === 'newMessage');
  expect(await unread(recruiter)).toEqual(['companyVerified', 'scoutOpened', 'scoutAccepted', 'newMessage']);

  await companySocket.succeed('conversation:join', thread);
  expect(await unread(recruiter)).toEqual(['companyVerified', 'newMessage']);
  expect(await unread(colleague)).toEqual(['scoutAccepted']);
});

test("a scout answers the notice of that seeker's interest, for every colleague", async () => {
  const [recruiter, ...seekers] = [await server.recruiter(), await server.seeker(), await server.seeker()];
  const colleague = await addColleague(server, recruiter);
  for (const seeker of seekers) {
    await recruiter.put(`/favorites/${seeker.publicCode}`);
    await seeker.put(`/me/favorited-by/${recruiter.companyId}`, { answer: 'interested' });
  }
  await sendScout(recruiter, seekers[0]);
  expect(await noticesOf(colleague)).toMatchObject([{ read: true }, { read: false }]);
});
