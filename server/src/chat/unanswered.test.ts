import { describeChanges, one } from '@job-scouting/contract/changes';
import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { noticesOf, openedChat } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.stop();
});
afterAll(() => server.close());

const MOST = LIMITS.unansweredMessagesPerDay;

test('a side has 30 unanswered messages a day between all its people, and a reply or an acceptance renews them', async () => {
  const { seeker, recruiter, path, thread, seekerSocket, companySocket } = await openedChat(server);
  const team = [companySocket, await openSocket(server.url, await addColleague(server, recruiter))];
  async function flood(sockets) {
    const sending = Array.from({ length: MOST + 6 }, (_, n) =>
      sockets[n % sockets.length].call('message:send', { ...thread, text: 'Hello?' }),
    );
    return (await Promise.all(sending)).flatMap(({ code }) => code ?? []);
  }
  const sixRefused = Array(6).fill('RATE_LIMITED');

  expect(await flood(team)).toEqual(sixRefused);
  server.clock.advance(DAY);
  expect(await flood(team)).toEqual(sixRefused);
  await seeker.post(`${path}/accept`);
  expect(await flood(team)).toEqual(sixRefused);
  expect(await flood([seekerSocket])).toEqual(sixRefused);

  const first = { ...thread, text: 'Sorry', clientId: 'first' };
  const { message } = await companySocket.succeed('message:send', first);
  expect(await flood(team)).toHaveLength(7);
  expect(await companySocket.call('message:send', first)).toEqual({ ok: true, message });
});

test('a message that stays unread ends in one notice, though its receiver counted as present', async () => {
  const { seeker, thread, seekerSocket, companySocket } = await openedChat(server);
  const write = () => companySocket.succeed('message:send', { ...thread, text: 'Hello' });
  async function unreadNoticesAfter(time) {
    server.clock.advance(time);
    await server.runJobs();
    return (await noticesOf(seeker)).filter(({ read }) => !read).map(({ title }) => title);
  }
  await seekerSocket.succeed('conversation:join', thread);
  await write();
  expect(await unreadNoticesAfter(0)).toEqual([]);
  await seekerSocket.succeed('message:read', thread);
  expect(await unreadNoticesAfter(MINUTE)).toEqual([]);

  await Promise.all([write(), write()]);
  await seekerSocket.succeed('message:read', { ...thread, seq: 2 });
  for (const time of [MINUTE, MINUTE])
    expect(await unreadNoticesAfter(time)).toEqual(['New message from Example Company']);
  expect(await seekerSocket.heard('inbox:new')).toHaveLength(1);
});

test("a message names its scout and brings the unread count, and a read mark brings its own side's count alone", async () => {
  const { scout, thread, seekerSocket, companySocket } = await openedChat(server);
  const unread = (unreadBefore, unreadCount) => ({
    patch: 'chat',
    scoutId: scout.id,
    unreadBefore,
    unreadCount,
  });
  await companySocket.succeed('conversation:join', thread).then(companySocket.forget);
  await seekerSocket.succeed('message:send', { ...thread, text: 'Hello' });
  await companySocket.succeed('message:read', thread);

  const latestMessage = one('messages', scout.id);
  expect(await seekerSocket.heard('changed')).toEqual([describeChanges(latestMessage)]);
  expect(await companySocket.heard('changed')).toEqual([
    describeChanges(latestMessage, unread(0, 1)),
    describeChanges(unread(1, 0)),
  ]);
});
