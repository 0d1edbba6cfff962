import { afterAll, beforeAll, expect, test } from 'vitest';
import { openedChat } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const block = ({ seeker, recruiter }) => seeker.put(`/me/blocks/${recruiter.companyId}`);
const decline = ({ seeker, path }) => seeker.post(`${path}/decline`);
const requestDeletion = ({ seeker }) => seeker.post('/me/deletion');

/** A thread that the company watches, with one message that the seeker has not read. */
async function chatAfter(...steps) {
  const chat = await openedChat(server);
  await chat.companySocket.succeed('conversation:join', chat.thread);
  await chat.companySocket.succeed('message:send', { ...chat.thread, text: 'Hello?' });
  await chat.seekerSocket.waitFor('inbox:new', ({ target }) => target === 'chat');
  for (const step of steps) await step(chat);
  await chat.companySocket.heard('changed');
  chat.companySocket.forget();
  return chat;
}

test.each([
  ['a block', [block]],
  ['a decline and a block', [decline, block]],
  ['a decline and a deletion request', [decline, requestDeletion]],
])('after %s, reading the thread clears the badge and tells the company nothing', async (_, steps) => {
  const { seeker, recruiter, seekerSocket, companySocket, thread, history, path } = await chatAfter(...steps);
  expect(await seekerSocket.succeed('message:read', thread)).toMatchObject({ seq: 1 });

  expect((await seeker.get(path)).unreadCount).toBe(0);
  expect((await recruiter.get(history)).readSeq.seeker).toBe(0);
  expect([await companySocket.heard('message:read'), await companySocket.heard('changed')]).toEqual([[], []]);
});

test('after a decline alone, the company still sees that its message was read', async () => {
  const { seekerSocket, companySocket, thread } = await chatAfter(decline);
  await seekerSocket.succeed('message:read', thread);
  expect(await companySocket.heard('message:read')).toEqual([{ ...thread, by: 'seeker', seq: 1 }]);
});

test('a blocked company does not hear the seeker hide, block it again or ask for deletion', async () => {
  const chat = await chatAfter(block);
  await chat.seeker.put('/me/profile', { ...PROFILE, visible: false });
  for (const step of [block, requestDeletion]) await step(chat);
  expect(await chat.companySocket.heard('changed')).toEqual([]);
});
