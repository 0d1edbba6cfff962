import { LIMITS } from '@job-scouting/contract/limits';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seekerNotes } from '../db/hiring';
import { addColleague } from '../testing/companies';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => (server = await startTestServer({ environment: { RATE_LIMITS: 'off' } })));
afterAll(() => server.close());

async function pair() {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const path = `/seekers/${seeker.publicCode}/notes`;
  const texts = async (reader = recruiter) => (await reader.get(path)).items.map(({ text }) => text);
  return { seeker, recruiter, path, texts };
}

async function purge(account) {
  await account.post('/me/deletion');
  await (await server.operator()).post(`/operator/deletions/${account.id}/purge`);
}

test('colleagues read a note, its author alone changes it, and nobody else learns of it', async () => {
  const { seeker, recruiter, path, texts } = await pair();
  const author = await addColleague(server, recruiter, 'Noor');
  const outsider = await server.recruiter();
  const socket = await openSocket(server.url, seeker);
  const note = await author.post(path, { text: ' Strong on queues 👍 ', clientId: 'once' });
  expect(note).toMatchObject({
    text: 'Strong on queues 👍',
    author: { id: author.id, name: 'Noor' },
    editedAt: null,
  });
  expect(await author.post(path, { text: note.text, clientId: 'once' })).toEqual(note);
  expect((await recruiter.get(path)).items).toEqual([note]);
  expect(await texts(outsider)).toEqual([]);
  expect((await seeker.call('GET', path)).status).toBe(403);

  for (const [client, status] of [
    [recruiter, 403],
    [outsider, 404],
  ]) {
    expect((await client.call('PUT', `/notes/${note.id}`, { text: 'Mine now' })).status).toBe(status);
    expect((await client.call('DELETE', `/notes/${note.id}`)).status).toBe(status);
  }
  await author.put(`/notes/${note.id}`, { text: 'Strong on Go' });
  expect((await recruiter.get(path)).items).toEqual([
    { ...note, text: 'Strong on Go', editedAt: expect.any(String) },
  ]);
  await author.delete(`/notes/${note.id}`);
  expect(await texts()).toEqual([]);
  expect(await socket.heard('changed')).toEqual([]);
});

test('notes are out of reach while the card is, and are erased with the seeker', async () => {
  const { seeker, recruiter, path, texts } = await pair();
  const { id } = await recruiter.post(path, { text: 'Worth a scout' });
  await seeker.put('/me/profile', { ...PROFILE, visible: false });
  for (const [method, at] of [
    ['POST', path],
    ['PUT', `/notes/${id}`],
    ['DELETE', `/notes/${id}`],
  ])
    expect((await recruiter.call(method, at, { text: 'More' })).status).toBe(404);
  expect((await recruiter.call('GET', path)).text).toBe(
    (await recruiter.call('GET', '/seekers/BCDFGHJK/notes')).text,
  );

  await seeker.put('/me/profile', PROFILE);
  expect(await texts()).toEqual(['Worth a scout']);
  await purge(seeker);
  expect(await server.db.$count(seekerNotes, eq(seekerNotes.id, id))).toBe(0);
});

test('a note written or edited during a reveal goes out of reach with the name', async () => {
  const { seeker, recruiter, path, texts } = await pair();
  await recruiter.post(path, { text: 'Before' });
  const edited = await recruiter.post(path, { text: 'Who is this?' });
  const scout = await sendScout(recruiter, seeker);
  await seeker.post(`/scouts/${scout.id}/accept`);
  await recruiter.put(`/notes/${edited.id}`, { text: 'It is Test Seeker' });
  const written = { text: 'Call Test Seeker', clientId: 'during' };
  await recruiter.post(path, written);
  expect(await texts()).toHaveLength(3);

  await seeker.post(`/scouts/${scout.id}/end`, { hideName: true });
  expect(await texts()).toEqual(['Before']);
  expect((await recruiter.call('PUT', `/notes/${edited.id}`, { text: 'Again' })).status).toBe(404);
  expect((await recruiter.call('POST', path, written)).status).toBe(404);
});

test('a note outlives its author, without their name', async () => {
  const { recruiter, path } = await pair();
  const author = await addColleague(server, recruiter, 'Noor');
  await author.post(path, { text: 'Kept' });
  await purge(author);
  expect((await recruiter.get(path)).items).toMatchObject([{ text: 'Kept', author: null }]);
});

test('a note has a length limit, and a seeker a limit of notes', async () => {
  const { seeker, recruiter, path } = await pair();
  for (const text of [' ', 'x'.repeat(LIMITS.note + 1)])
    expect((await recruiter.call('POST', path, { text })).status).toBe(400);
  const row = {
    companyId: recruiter.companyId,
    seekerId: seeker.id,
    text: 'x',
    duringReveal: false,
    createdAt: server.now(),
  };
  await server.db.insert(seekerNotes).values(Array(LIMITS.notesPerSeeker - 1).fill(row));
  const replies = await Promise.all([1, 2].map(() => recruiter.call('POST', path, { text: 'The last' })));
  expect(replies.map(({ body }) => body.code).sort()).toEqual(['NOTE_LIMIT', undefined]);
});
