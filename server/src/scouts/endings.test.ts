import { DAY, MINUTE } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { companies } from '../db/companies';
import { runBackfill } from '../platform/database/backfills';
import { noticesOf, openedChat, scoutedPair, sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { closeOrphanedThreads } from './endings';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.stop();
});
afterAll(() => server.close());

async function acceptedChat() {
  const chat = await openedChat(server);
  await chat.seeker.post(`${chat.path}/accept`);
  return chat;
}
const moderate = async (path) =>
  (await server.operator()).post(`/operator/${path}`, { reason: 'Breaks the terms' });
const nameSeenBy = async ({ recruiter, path }) => (await recruiter.get(path)).seeker.fullName;
const latestNotice = async (client) => (await noticesOf(client)).at(-1).title;

test.for([
  ['declined', 'seeker', 'a decline', ({ seeker, path }) => seeker.post(`${path}/decline`)],
  ['withdrawn', 'company', 'a withdrawal', ({ recruiter, path }) => recruiter.post(`${path}/withdraw`)],
  ['expired', null, 'time', () => (server.clock.advance(14 * DAY - MINUTE), server.runJobs())],
  ['finished', 'seeker', 'the seeker', ({ seeker, path }) => seeker.post(`${path}/end`)],
  ['finished', 'company', 'the company', ({ recruiter, path }) => recruiter.post(`${path}/end`)],
  ['ended', 'seeker', 'a block', ({ seeker, recruiter }) => seeker.put(`/me/blocks/${recruiter.companyId}`)],
  ['ended', 'seeker', "the seeker's deletion", ({ seeker }) => seeker.post('/me/deletion')],
  [
    'companyGone',
    'company',
    'the last one leaving',
    ({ recruiter }) => recruiter.delete(`/company/members/${recruiter.id}`),
  ],
  ['companyGone', 'company', "the last one's deletion", ({ recruiter }) => recruiter.post('/me/deletion')],
  [
    'companyGone',
    'company',
    'a suspension',
    ({ recruiter }) => moderate(`companies/${recruiter.companyId}/suspend`),
  ],
])('a thread says %s, by %s and when, after %s', async ([reason, closedBy, , close]) => {
  const chat = ['declined', 'withdrawn', 'expired'].includes(reason)
    ? await openedChat(server)
    : await acceptedChat();
  server.clock.advance(MINUTE);
  await close(chat);
  const closedAt = server.now();
  server.clock.advance(MINUTE);

  expect(await chat.seeker.get(chat.path)).toMatchObject({ closeReason: reason, closedBy, closedAt });
  expect(await chat.seekerSocket.heard('conversation:closed')).toEqual([{ ...chat.thread, reason }]);
  const late = await chat.seekerSocket.call('message:send', {
    ...chat.thread,
    text: 'When is my interview?',
  });
  expect(late.code).toBe('CONVERSATION_CLOSED');
});

describe('End conversation', () => {
  test('needs an accepted scout of your own', async () => {
    const { seeker, recruiter, path } = await scoutedPair(server);
    const refusalOf = async (client) => (await client.call('POST', `${path}/end`)).body.code;
    expect(await refusalOf(recruiter)).toBe('SCOUT_NOT_ACCEPTED');
    await seeker.post(`${path}/decline`);
    expect(await refusalOf(seeker)).toBe('SCOUT_NOT_ACCEPTED');
    expect(await refusalOf(await server.recruiter())).toBe('NOT_FOUND');
  });

  test('tells the other side once, and leaves the name to the seeker, who can take it back later', async () => {
    const chat = await acceptedChat();
    const { seeker, recruiter, path, companySocket } = chat;
    const ended = await recruiter.post(`${path}/end`, { hideName: true });
    expect(ended).toMatchObject({ status: 'accepted', seeker: { fullName: PROFILE.fullName } });
    expect(await latestNotice(seeker)).toBe('Example Company ended the conversation');

    await companySocket.heard('changed');
    companySocket.forget();
    server.clock.advance(MINUTE);
    expect(await seeker.post(`${path}/end`, { hideName: true })).toMatchObject({
      closedBy: 'company',
      closedAt: ended.closedAt,
    });
    expect(await nameSeenBy(chat)).toBeUndefined();
    expect((await companySocket.heard('changed')).flatMap(({ topics }) => topics)).toContain('seekers');
    expect(await latestNotice(recruiter)).toBe(`${seeker.publicCode} accepted your scout`);
  });

  test('with the name taken back ends every accepted thread with that company, and a new scout starts anonymous', async () => {
    const chat = await acceptedChat();
    const { seeker, recruiter, path } = chat;
    const second = await sendScout(recruiter, seeker);
    await seeker.post(`/scouts/${second.id}/accept`);
    await seeker.post(`${path}/end`, { hideName: true });
    expect((await recruiter.get(`/scouts/${second.id}`)).closeReason).toBe('finished');

    const third = await sendScout(recruiter, seeker);
    expect(third.seeker).not.toHaveProperty('fullName');
    await seeker.post(`/scouts/${third.id}/accept`);
    expect(await nameSeenBy(chat)).toBe(PROFILE.fullName);
  });

  test('after a block tells the company nothing', async () => {
    const { seeker, recruiter, path, companySocket } = await acceptedChat();
    await seeker.put(`/me/blocks/${recruiter.companyId}`);
    await companySocket.heard('changed');
    companySocket.forget();
    await seeker.post(`${path}/end`, { hideName: true });
    expect(await companySocket.heard('changed')).toEqual([]);
  });

  test('is open to a suspended seeker only to take their name back', async () => {
    const chat = await acceptedChat();
    await moderate(`seekers/${chat.seeker.publicCode}/suspend`);
    expect((await chat.seekerSocket.call('message:send', { ...chat.thread, text: 'Hello' })).code).toBe(
      'SUSPENDED',
    );
    expect((await chat.seeker.call('POST', `${chat.path}/end`)).body.code).toBe('SUSPENDED');
    await chat.seeker.post(`${chat.path}/end`, { hideName: true });
    expect(await nameSeenBy(chat)).toBeUndefined();
  });
});

test('after accept, block and unblock, the card says that the thread is closed, and a new scout can go', async () => {
  const { seeker, recruiter } = await acceptedChat();
  for (const method of ['put', 'delete']) await seeker[method](`/me/blocks/${recruiter.companyId}`);
  expect((await recruiter.get(`/seekers/${seeker.publicCode}`)).scout).toMatchObject({
    status: 'accepted',
    closeReason: 'ended',
    waitUntil: null,
  });
  expect((await sendScout(recruiter, seeker)).closeReason).toBeNull();
});

test('the upgrade closes the threads of a company that had already gone, with a notice, and no others', async () => {
  const [orphaned, alive] = [await acceptedChat(), await acceptedChat()];
  await server.db
    .update(companies)
    .set({ listed: false })
    .where(eq(companies.id, orphaned.recruiter.companyId));
  await runBackfill(server.context, { ...closeOrphanedThreads, version: () => 'as if never run' });

  expect((await orphaned.seeker.get(orphaned.path)).closeReason).toBe('companyGone');
  expect(await latestNotice(orphaned.seeker)).toBe(
    'Example Company is no longer recruiting here, so your conversation is closed',
  );
  expect((await alive.seeker.get(alive.path)).closeReason).toBeNull();
});

test('the seeker hears of a rename, and the scout has the names given up since it was sent', async () => {
  const { seeker, recruiter, path, seekerSocket } = await acceptedChat();
  await seekerSocket.heard('changed');
  seekerSocket.forget();
  server.clock.advance(MINUTE);
  await recruiter.put('/company', { ...(await recruiter.get('/company')), name: 'Famous Bank' });

  expect((await seekerSocket.heard('changed')).flatMap(({ topics }) => topics)).toContain('scouts');
  expect(await seeker.get(path)).toMatchObject({
    company: { name: 'Famous Bank', verified: false },
    formerNames: [{ name: 'Example Company', renamedAt: server.now() }],
  });
  server.clock.advance(MINUTE);
  await moderate(`companies/${recruiter.companyId}/verify`);
  expect((await sendScout(recruiter, await server.seeker())).formerNames).toEqual([]);
});
