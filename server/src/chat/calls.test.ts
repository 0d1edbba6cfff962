import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sessions } from '../db/accounts';
import { addColleague } from '../testing/companies';
import { noticesOf, openedChat, scoutedPair } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const chatNotices = async (client) => (await noticesOf(client)).filter(({ target }) => target === 'chat');

test('a burst makes one notice, which reading settles, and the next burst makes one more', async () => {
  const { seeker, recruiter, scout, thread, seekerSocket, companySocket } = await openedChat(server);
  const colleague = await addColleague(server, recruiter);
  const notice = { title: `New message from ${seeker.publicCode}`, targetId: scout.id };

  for (const bursts of [1, 2]) {
    await Promise.all(
      ['a', 'b', 'c', 'd'].map((text) => seekerSocket.succeed('message:send', { ...thread, text })),
    );
    for (const client of [recruiter, colleague])
      expect(await chatNotices(client)).toMatchObject([{ ...notice, read: false }]);
    await seekerSocket.succeed('message:send', { ...thread, text: 'e' });
    await companySocket.succeed('message:read', thread);

    for (const client of [recruiter, colleague])
      expect(await chatNotices(client)).toMatchObject([{ ...notice, read: true }]);
    expect(await companySocket.heard('inbox:new')).toMatchObject(Array(bursts).fill(notice));
  }
  expect(await chatNotices(seeker)).toEqual([]);
});

test('only someone with the thread open gets its messages live, and only the others get a notice', async () => {
  const { seeker, thread, seekerSocket, companySocket } = await openedChat(server);
  const otherDevice = await openSocket(server.url, seeker);
  for (const socket of [seekerSocket, companySocket]) await socket.succeed('conversation:join', thread);
  for (const text of ['One', 'Two']) await companySocket.succeed('message:send', { ...thread, text });
  expect(await chatNotices(seeker)).toEqual([]);
  expect(await otherDevice.heard('message:new')).toEqual([]);
  expect(await otherDevice.heard('changed')).toContainEqual(expect.objectContaining({ topics: ['scouts'] }));

  await seekerSocket.succeed('conversation:leave', thread);
  await companySocket.succeed('message:send', { ...thread, text: 'Three' });
  expect(await otherDevice.waitFor('inbox:new')).toMatchObject({ title: 'New message from Example Company' });
  expect(await seekerSocket.heard('message:new')).toMatchObject([{ text: 'One' }, { text: 'Two' }]);
});

test('only the two parties can join, read or write', async () => {
  const { seeker, thread, history, seekerSocket, companySocket } = await openedChat(server);
  const others = await scoutedPair(server);
  await companySocket.succeed('message:send', { ...thread, text: 'Private' });

  for (const [outsider, code] of [
    [others.seeker, 'NOT_FOUND'],
    [others.recruiter, 'NOT_FOUND'],
    [await server.operator(), 'FORBIDDEN'],
    [await server.account(), 'FORBIDDEN'],
  ]) {
    const socket = await openSocket(server.url, outsider);
    for (const event of ['conversation:join', 'message:read', 'message:send']) {
      const refusal = await socket.call(event, { ...thread, text: 'Let me in' });
      expect(refusal).toMatchObject({ ok: false, code });
      expect(await socket.call(event, { conversationId: randomUUID(), text: 'Let me in' })).toEqual(refusal);
    }
    expect((await outsider.call('GET', history)).body.code).toBe(code);
    await seekerSocket.succeed('message:send', { ...thread, text: 'Private' });
    expect(await socket.heard('message:new')).toEqual([]);
  }
  const { items, readSeq } = await seeker.get(history);
  expect(items.map(({ text }) => text)).toEqual(Array(5).fill('Private'));
  expect(readSeq).toEqual({ seeker: 0, company: 0 });
  expect((await server.stranger.call('GET', history)).status).toBe(401);
  for (const token of [undefined, 'unknown'])
    await expect(openSocket(server.url, { token })).rejects.toThrow('UNAUTHENTICATED');
});

test('signing out drops the sockets of that token at once, and of no other', async () => {
  const { seeker, thread, seekerSocket } = await openedChat(server);
  const secondTab = await openSocket(server.url, seeker);
  const otherDevice = await openSocket(server.url, await server.account(seeker.loginHint));
  await seeker.post('/auth/sign-out');

  for (const socket of [seekerSocket, secondTab]) expect(await socket.dropped).toBe('io server disconnect');
  await expect(openSocket(server.url, seeker)).rejects.toThrow('UNAUTHENTICATED');
  expect(await otherDevice.call('message:send', { ...thread, text: 'Still here' })).toMatchObject({
    ok: true,
  });
});

test('a removed colleague loses the thread at once, also after signing in again', async () => {
  const { recruiter, thread } = await openedChat(server);
  const colleague = await addColleague(server, recruiter);
  const socket = await openSocket(server.url, colleague);
  await socket.succeed('conversation:join', thread);
  await recruiter.delete(`/company/members/${colleague.id}`);

  expect(await socket.dropped).toBe('io server disconnect');
  const again = await openSocket(server.url, await server.account(colleague.loginHint));
  expect(await again.call('conversation:join', thread)).toMatchObject({ ok: false, code: 'FORBIDDEN' });
});

test('empty, oversized and malformed events get an error, and the connection stays up', async () => {
  const { seeker, thread, history, seekerSocket } = await openedChat(server);
  const texts = ['', ' \n\u3000', '\u200b', 'x'.repeat(2001), 'x'.repeat(1_000_000), 'a\0b', 7, null, {}];
  for (const text of texts) {
    expect(await seekerSocket.call('message:send', { ...thread, text })).toMatchObject({
      ok: false,
      code: 'VALIDATION',
      fields: { text: expect.any(String) },
    });
  }
  const shapeless = [undefined, null, 'hello', 7, [], {}, Buffer.from('hello'), { conversationId: 'nope' }];
  const malformed = [
    ...['conversation:join', 'conversation:leave', 'message:send', 'message:read'].flatMap((event) =>
      shapeless.map((payload) => [event, payload]),
    ),
    ...[-1, 1.5, 'last', 1e30].map((seq) => ['message:read', { ...thread, seq }]),
    ['message:send', { ...thread, text: 'Hello', clientId: 'x'.repeat(101) }],
    ['message:unsend', thread],
  ];
  for (const [event, payload] of malformed) {
    expect(await seekerSocket.call(event, payload)).toMatchObject({ ok: false, code: 'VALIDATION' });
    seekerSocket.raw.emit(event, payload);
  }

  const text = '👩‍💻'.repeat(2000);
  await seekerSocket.succeed('message:send', { ...thread, text });
  expect((await seeker.get(history)).items).toMatchObject([{ seq: 1, text }]);
});

test('a socket that missed its revocation, or whose account is being deleted, sends nothing', async () => {
  const { seeker, recruiter, thread, seekerSocket, companySocket } = await openedChat(server);
  const colleague = await addColleague(server, recruiter);
  const send = (socket) => socket.call('message:send', { ...thread, text: 'Hello' });

  await server.db.delete(sessions).where(eq(sessions.userId, seeker.id));
  expect(await send(seekerSocket)).toMatchObject({ ok: false, code: 'UNAUTHENTICATED' });
  await recruiter.post('/me/deletion');
  expect(await send(companySocket)).toMatchObject({ ok: false, code: 'DELETION_PENDING' });
  expect((await colleague.get(`/conversations/${thread.conversationId}/messages`)).items).toEqual([]);
});

test('a clientId too long for its index is refused', async () => {
  const { seekerSocket, thread } = await openedChat(server);
  const clientId = 'e'.padEnd(1500, '\u1dc0');
  const answer = await seekerSocket.call('message:send', { ...thread, text: 'Hello', clientId });
  expect(answer).toMatchObject({ code: 'VALIDATION', fields: { clientId: 'Use a shorter id' } });
});
