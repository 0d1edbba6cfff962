import { DAY } from '@job-scouting/contract/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { openedChat, scoutedPair } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer({ environment: { RATE_LIMITS: 'off' } })));
afterAll(() => server.close());

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const bySeq = (messages) => [...messages].sort((a, b) => a.seq - b.seq);
const forSeeker = ({ author, ...message }) => message;

describe('sending', () => {
  test('the recruiter may write first, and the seeker once the scout is opened', async () => {
    const { seeker, recruiter, scout, path } = await scoutedPair(server);
    const { conversationId } = scout;
    const [ours, theirs] = [await openSocket(server.url, seeker), await openSocket(server.url, recruiter)];
    const reply = { conversationId, text: '  <b>こんにちは</b>\n👩‍💻 ', clientId: 'reply' };
    await theirs.succeed('message:send', { conversationId, text: 'Hello' });
    expect(await ours.call('message:send', reply)).toMatchObject({ ok: false, code: 'SCOUT_NOT_OPENED' });

    await seeker.post(`${path}/read`);
    const { message } = await ours.succeed('message:send', reply);
    expect(message).toEqual({
      id: expect.any(String),
      conversationId,
      seq: 2,
      clientId: 'reply',
      from: 'seeker',
      sender: null,
      text: reply.text.trim(),
      createdAt: expect.stringMatching(/^\d{4}-.*T.*\.\d{3}Z$/),
    });
    expect((await seeker.get(`/conversations/${conversationId}/messages`)).items).toEqual([
      expect.objectContaining({ seq: 1, from: 'company', clientId: null }),
      message,
    ]);
  });

  test('simultaneous senders get every seq once, each in the order that they sent', async () => {
    const { seeker, recruiter, path, thread, history, seekerSocket, companySocket } =
      await openedChat(server);
    const others = [seeker, await addColleague(server, recruiter)].map((client) =>
      openSocket(server.url, client),
    );
    const sockets = [seekerSocket, companySocket, ...(await Promise.all(others))];
    await seekerSocket.succeed('conversation:join', thread);
    const sendTwelve = (socket) =>
      Promise.all(
        range(1, 12).map(
          async (n) => (await socket.succeed('message:send', { ...thread, text: `${n}` })).message,
        ),
      );
    const acknowledged = await Promise.all(sockets.map(sendTwelve));

    const { items } = await seeker.get(`${history}?limit=50`);
    expect(items.map(({ seq }) => seq)).toEqual(range(1, 48));
    expect(bySeq(acknowledged.flat().map(forSeeker))).toEqual(items);
    for (const sent of acknowledged) expect(bySeq(sent)).toEqual(sent);
    expect(bySeq(await seekerSocket.heard('message:new'))).toEqual(items);
    for (const client of [seeker, recruiter]) expect((await client.get(path)).unreadCount).toBe(24);
  });

  test('the order holds when the clock goes back', async () => {
    const { seeker, thread, history, seekerSocket } = await openedChat(server);
    await seekerSocket.succeed('message:send', { ...thread, text: 'First' });
    server.clock.advance(-DAY);
    await seekerSocket.succeed('message:send', { ...thread, text: 'Second' });
    server.clock.advance(DAY);
    expect((await seeker.get(history)).items).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  test('a retry returns the stored message: at the same moment, later, and after the close', async () => {
    const { seeker, recruiter, path, thread, history, seekerSocket, companySocket } =
      await openedChat(server);
    await companySocket.succeed('conversation:join', thread);
    const input = { ...thread, text: 'Once', clientId: 'same' };
    const devices = await Promise.all(range(1, 5).map(() => openSocket(server.url, seeker)));
    const [first, ...repeats] = await Promise.all(
      devices.map((device) => device.succeed('message:send', input)),
    );
    repeats.push(await seekerSocket.call('message:send', { ...input, text: 'Changed' }));
    // The other side's clientIds are its own.
    const { message: theirs } = await companySocket.succeed('message:send', input);
    await seeker.post(`${path}/decline`);
    repeats.push(await seekerSocket.call('message:send', input));

    expect(repeats).toEqual(Array(6).fill(first));
    expect([first.message.seq, theirs.seq]).toEqual([1, 2]);
    expect((await seeker.get(history)).items).toEqual([first.message, forSeeker(theirs)]);
    expect(await companySocket.heard('message:new')).toMatchObject([first.message, theirs]);
    expect((await recruiter.get(path)).unreadCount).toBe(1);
  });
});

describe('read state', () => {
  test('it rises for one side only when that side says so, and never past the last message', async () => {
    const { seeker, path, thread, history, seekerSocket, companySocket } = await openedChat(server);
    const read = async (seq) => (await seekerSocket.succeed('message:read', { ...thread, seq })).seq;
    const state = async () => [(await seeker.get(history)).readSeq, (await seeker.get(path)).unreadCount];
    const write = (socket) => socket.succeed('message:send', { ...thread, text: 'Hello' });
    for (const socket of [seekerSocket, companySocket]) await socket.succeed('conversation:join', thread);
    expect(await read(5)).toBe(0);
    for (const socket of [companySocket, companySocket, seekerSocket, companySocket]) await write(socket);
    expect(await state()).toEqual([{ seeker: 0, company: 0 }, 3]);

    expect([await read(2), await read(1), await read(2)]).toEqual([2, 2, 2]);
    expect(await state()).toEqual([{ seeker: 2, company: 0 }, 1]);
    expect(await read(Number.MAX_SAFE_INTEGER)).toBe(4);
    await write(companySocket);
    expect(await state()).toEqual([{ seeker: 4, company: 0 }, 1]);

    await seeker.post(`${path}/decline`);
    expect(await read(undefined)).toBe(5);
    expect(await state()).toEqual([{ seeker: 5, company: 0 }, 0]);
    for (const socket of [seekerSocket, companySocket])
      expect(await socket.heard('message:read')).toEqual(
        [2, 4, 5].map((seq) => ({ ...thread, by: 'seeker', seq })),
      );
  });

  test('the unread count stays true while reading races with sending', async () => {
    const { seeker, path, thread, history, seekerSocket, companySocket } = await openedChat(server);
    await Promise.all([
      ...range(1, 30).map(() => companySocket.succeed('message:send', { ...thread, text: 'Hello' })),
      ...range(1, 15).map(() => seekerSocket.succeed('message:read', thread)),
    ]);
    expect((await seeker.get(path)).unreadCount).toBe(30 - (await seeker.get(history)).readSeq.seeker);
  });
});

describe('closing', () => {
  const CLOSES = {
    declined: ({ seeker, path }) => seeker.post(`${path}/decline`),
    withdrawn: ({ recruiter, path }) => recruiter.post(`${path}/withdraw`),
    ended: ({ seeker, recruiter }) => seeker.put(`/me/blocks/${recruiter.companyId}`),
    expired: () => (server.clock.advance(14 * DAY), server.runJobs()),
  };

  test.each(Object.keys(CLOSES))(
    '%s: both hear it, nobody can write, and the history stays',
    async (reason) => {
      const chat = await openedChat(server);
      // Joined, so that no notice is being written: the job leaves a locked scout for its next run.
      await chat.seekerSocket.succeed('conversation:join', chat.thread);
      const { message } = await chat.companySocket.succeed('message:send', {
        ...chat.thread,
        text: 'Before',
      });
      await CLOSES[reason](chat);

      for (const socket of [chat.seekerSocket, chat.companySocket]) {
        expect(await socket.heard('conversation:closed')).toEqual([{ ...chat.thread, reason }]);
        await socket.succeed('conversation:join', chat.thread);
        expect(await socket.call('message:send', { ...chat.thread, text: 'After' })).toEqual({
          ok: false,
          code: 'CONVERSATION_CLOSED',
          message: 'Conversation closed',
        });
      }
      for (const client of [chat.seeker, chat.recruiter])
        expect(await client.get(chat.history)).toMatchObject({
          items: [forSeeker(message)],
          closed: true,
          closeReason: reason,
        });
    },
  );

  test('the 14th day closes an unanswered thread without the job, and leaves an accepted one open', async () => {
    const [unanswered, accepted] = [await openedChat(server), await openedChat(server)];
    await accepted.seeker.post(`${accepted.path}/accept`);
    server.clock.advance(14 * DAY);
    const write = ({ companySocket, thread }) =>
      companySocket.call('message:send', { ...thread, text: 'Hello' });
    expect(await write(unanswered)).toMatchObject({ code: 'CONVERSATION_CLOSED' });
    expect(await write(accepted)).toMatchObject({ ok: true });
    expect((await unanswered.seeker.get(unanswered.history)).closed).toBe(true);
    expect((await accepted.seeker.get(accepted.history)).closed).toBe(false);
  });

  test.each(['declined', 'withdrawn', 'ended'])(
    'no message lands once it is %s, in a race',
    async (reason) => {
      const chat = await openedChat(server);
      const sockets = await Promise.all(
        range(1, 6).map((n) => openSocket(server.url, n % 2 ? chat.seeker : chat.recruiter)),
      );
      async function writeUntilRefused(socket) {
        for (const stored = []; ;) {
          const result = await socket.call('message:send', { ...chat.thread, text: 'Racing' });
          if (!result.ok) return { stored, code: result.code };
          stored.push(result.message.seq);
        }
      }
      await chat.seekerSocket.succeed('conversation:join', chat.thread);
      const writers = Promise.all(sockets.map(writeUntilRefused));
      await chat.seekerSocket.waitFor('message:new');
      const reply = await CLOSES[reason](chat);
      // A move's reply is read in the closing transaction itself. A block has no reply.
      const lastAtClose = (reply ?? (await chat.seeker.get(chat.path))).lastMessage.seq;

      const results = await writers;
      expect(results.map(({ code }) => code)).toEqual(Array(6).fill('CONVERSATION_CLOSED'));
      expect(results.flatMap(({ stored }) => stored).sort((a, b) => a - b)).toEqual(range(1, lastAtClose));
      expect((await chat.seeker.get(chat.history)).items.at(-1).seq).toBe(lastAtClose);
    },
  );
});

test('history comes in pages: the latest, those before a seq, and those after one', async () => {
  const { seeker, thread, history, companySocket } = await openedChat(server);
  const page = async (query) => {
    const { items, hasMore } = await seeker.get(`${history}?${query}`);
    return [items.map(({ seq }) => seq), hasMore];
  };
  expect(await page('')).toEqual([[], false]);
  await Promise.all(
    range(1, 45).map((n) => companySocket.succeed('message:send', { ...thread, text: `${n}` })),
  );

  expect(await page('')).toEqual([range(26, 45), true]);
  expect(await page('before=26')).toEqual([range(6, 25), true]);
  expect(await page('before=6&limit=5')).toEqual([range(1, 5), false]);
  expect(await page('after=0')).toEqual([range(1, 20), true]);
  expect(await page('after=25')).toEqual([range(26, 45), false]);
  expect(await page('after=10&before=14')).toEqual([range(11, 13), false]);
  expect(await page(`after=${2 ** 40}`)).toEqual([[], false]);
  for (const query of ['after=-1', 'before=soon', 'limit=0', 'limit=51'])
    expect((await seeker.call('GET', `${history}?${query}`)).status).toBe(400);
});
