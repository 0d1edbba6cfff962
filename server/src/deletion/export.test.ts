import { DAY, shift } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague, hostEvent } from '../testing/companies';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

const IDENTITY = { fullName: 'Orrin Vexley', email: 'ov77@example.com', phone: '090-8642-9753' };

let server, seeker, recruiter, scout;
beforeAll(async () => {
  server = await startTestServer();
  seeker = await server.seeker({ ...IDENTITY, intro: 'Unicycle "polo" captain 🎪' });
  recruiter = await addColleague(server, await server.recruiter({ name: 'Kumo Works' }), 'Ilse Quarnby');
  const watcher = await server.recruiter({ name: 'Lurkwell' });
  const card = `/seekers/${seeker.publicCode}`;

  await seeker.put('/me/photo', await plainPicture().jpeg().toBuffer());
  await seeker.post('/me/hidden-from', { name: 'Parent Holdings' });
  await watcher.post(`${card}/view`);
  await watcher.put(`/passes/${seeker.publicCode}`);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.put(`/me/favorited-by/${recruiter.companyId}`, { answer: 'interested' });
  await recruiter.put('/me/signature', { name: 'Talent team', title: 'Recruiting' });
  scout = await sendScout(recruiter, seeker, { message: `Hello ${seeker.publicCode}` });
  await seeker.post(`/scouts/${scout.id}/accept`);
  const thread = { conversationId: scout.conversationId };
  await (
    await openSocket(server.url, seeker)
  ).succeed('message:send', { ...thread, text: 'About my unicycle' });
  await (await openSocket(server.url, recruiter)).succeed('message:send', { ...thread, text: 'Dear Orrin' });
  await recruiter.put(`/scouts/${scout.id}/hiring`, { stage: 'notHired', ownerId: recruiter.id });
  await recruiter.post(`${card}/notes`, { text: 'Wobbles a lot' });
  await recruiter.post(`/scouts/${scout.id}/interviews`, {
    slots: [shift(server.now(), 3 * DAY)],
    minutes: 30,
    place: 'Room 4',
  });
  await seeker.post(`/events/${(await hostEvent(recruiter)).id}/book`);
  await seeker.post('/reports', { target: 'scout', targetId: scout.id, reason: 'Too eager' });
  await recruiter.post('/reports', { target: 'seeker', targetId: seeker.publicCode, reason: 'Vexley fibs' });
});
afterAll(() => server.close());

test('a seeker gets one file with their own data', async () => {
  const response = await fetch(`${server.url}/me/export`, {
    headers: { authorization: `Bearer ${seeker.token}` },
  });
  expect(response.headers.get('content-disposition')).toMatch(
    /^attachment; filename="my-data-[\d-]+\.json"$/,
  );
  const file = await response.json();
  const company = 'Kumo Works';
  expect(file).toMatchObject({
    account: { id: seeker.id, role: 'seeker' },
    identity: IDENTITY,
    profile: { publicCode: seeker.publicCode, intro: 'Unicycle "polo" captain 🎪' },
    hiddenFrom: expect.arrayContaining([{ text: 'Parent Holdings', because: 'name' }]),
    disclosures: [{ company, revokedAt: null }],
    favoritedBy: [{ company }],
    favoriteAnswers: [{ company, answer: 'interested' }],
    cardViews: [{ companies: 1 }],
    scouts: [{ id: scout.id, company, signedBy: 'Talent team', status: 'accepted' }],
    messages: [
      { scoutId: scout.id, from: 'seeker', text: 'About my unicycle' },
      { scoutId: scout.id, from: 'company', signedBy: 'Talent team', text: 'Dear Orrin' },
    ],
    interviews: [{ scoutId: scout.id, place: 'Room 4' }],
    bookings: [{ event: 'Open day', status: 'booked' }],
    reports: [{ target: 'scout', reason: 'Too eager' }],
    inbox: expect.arrayContaining([expect.objectContaining({ title: 'Kumo Works favorited you' })]),
    sessions: [{ lastUsedAt: expect.any(String) }],
  });
  const photo = Buffer.from(file.profile.photo.split(',')[1], 'base64');
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'webp' });
});

test('it holds no stage, owner, note, pass, viewer or report on them', async () => {
  const { text } = await seeker.call('GET', '/me/export');
  for (const secret of ['notHired', recruiter.id, 'Quarnby', 'Wobbles', 'Lurkwell', 'fibs', seeker.token])
    expect(text).not.toContain(secret);
});

test('a recruiter’s holds their account, and nothing of any seeker', async () => {
  const { text, body } = await recruiter.call('GET', '/me/export');
  expect(body).toMatchObject({
    account: { recruiterName: 'Ilse Quarnby', company: 'Kumo Works' },
    signatures: [{ name: 'Talent team', title: 'Recruiting' }],
    reports: [{ target: 'seeker', reason: null }],
  });
  expect(text).not.toMatch(
    new RegExp(`orrin|vexley|ov77|unicycle|wobbles|${seeker.publicCode}|${seeker.id}`, 'i'),
  );
});

test('an account with no role has one too', async () => {
  expect(await (await server.account()).get('/me/export')).toMatchObject({
    account: { role: null },
    inbox: [],
  });
});

test('a long chat comes whole and in order, also while a deletion is pending', async () => {
  await server.db.execute(sql`
    insert into messages (conversation_id, seq, sender, text, created_at)
    select ${scout.conversationId}::uuid, seq, 'seeker', 'More', now() from generate_series(3, 300) seq`);
  await seeker.post('/me/deletion');
  const { messages, account } = await seeker.get('/me/export');
  expect(account.deletionRequestedAt).not.toBeNull();
  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
});
