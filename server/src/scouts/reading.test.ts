import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { openedChat, scoutedPair, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('both lists filter by state, and page from the latest scout or message', async () => {
  const { seeker, recruiter, scout, path, thread, companySocket } = await openedChat(server);
  await seeker.post(`${path}/accept`);
  const ids = { accepted: scout.id };
  for (const [client, move] of [
    [seeker, 'decline'],
    [recruiter, 'withdraw'],
    [seeker, 'read'],
  ]) {
    const { id, status } = await client.post(`/scouts/${(await sendScout(recruiter, seeker)).id}/${move}`);
    ids[status] = id;
  }
  await companySocket.succeed('message:send', { ...thread, text: 'Back on top' });

  for (const client of [seeker, recruiter]) {
    const listed = async (query) => (await client.get(`/scouts?${query}`)).items.map(({ id }) => id);
    for (const [status, id] of Object.entries(ids)) expect(await listed(`status=${status}`)).toEqual([id]);
    expect(await listed('status=sent&status=expired')).toEqual([]);
    expect(await listed('status=declined&status=read')).toEqual([ids.read, ids.declined]);
    expect((await client.call('GET', '/scouts?status=lost')).status).toBe(400);

    const { items, nextCursor } = await client.get('/scouts?limit=3');
    expect(items.map(({ id }) => id)).toEqual([ids.accepted, ids.read, ids.withdrawn]);
    expect(items.map(({ lastMessage }) => lastMessage?.text)).toEqual(['Back on top', undefined, undefined]);
    expect(await listed(`cursor=${nextCursor}`)).toEqual([ids.declined]);
  }
  expect((await (await server.recruiter()).get('/scouts')).items).toEqual([]);
});

test('an acceptance lifts its scout above those sent since', async () => {
  const { seeker, recruiter, scout, path } = await scoutedPair(server);
  const later = await sendScout(recruiter, await server.seeker());
  await seeker.post(`${path}/accept`);
  expect((await recruiter.get('/scouts')).items.map(({ id }) => id)).toEqual([scout.id, later.id]);
});

test("a hidden seeker's old scout shows the code alone, though another company holds an open one", async () => {
  const { seeker, recruiter, path } = await scoutedPair(server);
  await seeker.post(`${path}/decline`);
  await sendScout(await server.recruiter(), seeker);
  await seeker.post('/me/profile/hide', { visible: false });
  for (const client of [seeker, recruiter])
    expect((await client.get(path)).seeker).toMatchObject({ publicCode: seeker.publicCode, skills: [] });
});

test('unread counts agree in the list, the detail, the badge and the dashboard, for every colleague', async () => {
  const { seeker, recruiter, path, thread, seekerSocket, companySocket } = await openedChat(server);
  const colleague = await addColleague(server, recruiter);
  const colleagueSocket = await openSocket(server.url, colleague);
  const other = await server.seeker();
  const { id, conversationId } = await sendScout(recruiter, other);
  await other.post(`/scouts/${id}/read`);
  await (await openSocket(server.url, other)).succeed('message:send', { conversationId, text: 'Elsewhere' });
  await companySocket.succeed('message:send', { ...thread, text: 'Hello' });
  for (const text of ['One', 'Two', 'Three']) await seekerSocket.succeed('message:send', { ...thread, text });

  async function expectUnread(here) {
    for (const client of [recruiter, colleague]) {
      expect((await client.get('/scouts')).items).toMatchObject([
        { unreadCount: here, lastMessage: { seq: 4, from: 'seeker', text: 'Three' } },
        { unreadCount: 1, lastMessage: { seq: 1, text: 'Elsewhere' } },
      ]);
      expect((await client.get(path)).unreadCount).toBe(here);
      expect((await client.get('/me/counts')).unreadMessages).toBe(here + 1);
      expect(await client.get('/company/dashboard')).toMatchObject({
        unreadChats: here ? 2 : 1,
        unreadMessages: here + 1,
      });
    }
  }
  await expectUnread(3);
  await colleagueSocket.succeed('message:read', { ...thread, seq: 2 });
  await expectUnread(2);

  await companySocket.heard('changed').then(companySocket.forget);
  await colleagueSocket.succeed('message:read', thread);
  await companySocket.waitFor('changed', ({ topics }) => topics.includes('scouts'));
  await expectUnread(0);
  expect((await seeker.get('/scouts')).items).toMatchObject([{ unreadCount: 1 }]);
  expect((await seeker.get('/me/counts')).unreadMessages).toBe(1);
});
