import { DAY, HOUR, SECOND, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { noticesOf, OFFER, scoutedPair, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.stop();
});
afterAll(() => server.close());

test('the company sees the reason for a decline, which is from the list and cannot be changed', async () => {
  const { seeker, recruiter, path } = await scoutedPair(server);
  expect((await seeker.call('POST', `${path}/decline`, { reason: 'I am Hana' })).status).toBe(400);
  for (const reason of ['timing', 'pay']) await seeker.post(`${path}/decline`, { reason });
  expect(await recruiter.get(path)).toMatchObject({ status: 'declined', declineReason: 'timing' });
});

describe('two declines', () => {
  async function declinedTwice(daysApart) {
    const { seeker, recruiter, scout } = await scoutedPair(server);
    const decline = ({ id }) => seeker.post(`/scouts/${id}/decline`);
    const { respondedAt } = await decline(scout);
    server.clock.advance(daysApart * DAY);
    await decline(await sendScout(recruiter, seeker));
    return {
      seeker,
      recruiter,
      decline,
      until: shift(respondedAt, 90 * DAY),
      tryToScout: async () =>
        (await recruiter.call('POST', '/scouts', { ...OFFER, publicCode: seeker.publicCode })).body,
      waitOnCard: async () => (await recruiter.get(`/seekers/${seeker.publicCode}`)).scout.waitUntil,
    };
  }

  test('make that company wait until the first is 90 days old, and its card says so', async () => {
    const { seeker, until, tryToScout, waitOnCard } = await declinedTwice(30);
    expect((await sendScout(await server.recruiter(), seeker)).status).toBe('sent');
    server.clock.set(shift(until, -1));
    expect(await waitOnCard()).toBe(until);
    expect(await tryToScout()).toEqual({
      code: 'SCOUT_WAIT',
      until,
      message: expect.stringContaining(until.slice(0, 10)),
    });

    server.clock.set(until);
    expect(await waitOnCard()).toBeNull();
    expect((await tryToScout()).status).toBe('sent');
  });

  test('are lifted for one scout by an "interested" that comes after them', async () => {
    const { seeker, recruiter, decline, tryToScout, waitOnCard } = await declinedTwice(1);
    await recruiter.put(`/favorites/${seeker.publicCode}`);
    for (const close of [({ id }) => recruiter.post(`/scouts/${id}/withdraw`), decline]) {
      server.clock.advance(SECOND);
      await seeker.put(`/me/favorited-by/${recruiter.companyId}`, { answer: 'interested' });
      expect(await waitOnCard()).toBeNull();
      await close(await tryToScout());
      expect((await tryToScout()).code).toBe('SCOUT_WAIT');
    }
  });
});

describe('a scout that is withdrawn unopened', () => {
  test('leaves no unread notice, not even of its messages', async () => {
    const { seeker, recruiter, scout, path } = await scoutedPair(server);
    const socket = await openSocket(server.url, recruiter);
    await socket.succeed('message:send', { conversationId: scout.conversationId, text: 'Hello' });
    expect(await noticesOf(seeker)).toHaveLength(2);
    await recruiter.post(`${path}/withdraw`);
    server.clock.advance(HOUR);
    await server.runJobs();
    expect(await noticesOf(seeker)).toMatchObject([{ read: true }, { read: true }]);
    expect((await seeker.get(path)).unreadCount).toBe(0);
  });

  test("for the third time in a day stops the pushes of that company's next ones", async () => {
    const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
    const [socket, companySocket] = [
      await openSocket(server.url, seeker),
      await openSocket(server.url, recruiter),
    ];
    const pushes = async () => (await socket.heard('inbox:new')).length;
    const withdraw = ({ id }) => recruiter.post(`/scouts/${id}/withdraw`);
    for (let round = 0; round < 5; round++) await withdraw(await sendScout(recruiter, seeker));
    const last = await sendScout(recruiter, seeker);
    await companySocket.succeed('message:send', { conversationId: last.conversationId, text: 'Hello?' });
    expect((await noticesOf(seeker)).filter(({ read }) => !read)).toHaveLength(2);
    expect(await pushes()).toBe(3);

    await withdraw(last);
    server.clock.advance(DAY);
    await sendScout(recruiter, seeker);
    expect(await pushes()).toBe(4);
  });
});
