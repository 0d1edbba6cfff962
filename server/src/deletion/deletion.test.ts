import { DAY } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { images } from '../db/images';
import { addColleague } from '../testing/companies';
import { eventAt, publishEvent } from '../testing/events';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { tablesWith } from '../testing/table-search';

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

const statusOf = async (account, method, path, body?) => (await account.call(method, path, body)).status;
const purge = ({ id }) => statusOf(operator, 'POST', `/operator/deletions/${id}/purge`);
const pending = async () => (await operator.get('/operator/deletions')).items;

async function say(account, { conversationId }, text) {
  return (await openSocket(server.url, account)).call('message:send', { conversationId, text });
}

const addPhoto = async (seeker) => seeker.put('/me/photo', await plainPicture().jpeg().toBuffer());

async function bookedEvent(recruiter, seeker) {
  const { id } = await publishEvent(recruiter, { ...eventAt(server.now(), 100 * DAY), capacity: 1 });
  await seeker.post(`/events/${id}/book`);
  return `/events/${id}`;
}

test('a seeker’s request at once hides them, declines open scouts, closes threads and frees seats', async () => {
  const seeker = await server.seeker();
  const [known, waiting] = [await server.recruiter(), await server.recruiter()];
  await addPhoto(seeker);
  const [accepted, open] = [await sendScout(known, seeker), await sendScout(waiting, seeker)];
  await seeker.post(`/scouts/${accepted.id}/accept`);
  await known.put(`/favorites/${seeker.publicCode}`);
  const event = await bookedEvent(known, seeker);
  const card = `/seekers/${seeker.publicCode}`;
  expect(await statusOf(known, 'GET', `${card}/photo`)).toBe(200);
  const socket = await openSocket(server.url, known);

  await seeker.post('/me/deletion');

  for (const recruiter of [known, waiting]) {
    expect(await statusOf(recruiter, 'GET', card)).toBe(404);
    expect(await statusOf(recruiter, 'GET', `${card}/photo`)).toBe(404);
    for (const list of ['/seekers', '/favorites', '/scouts'])
      expect((await recruiter.call('GET', list)).text).not.toContain(seeker.publicCode);
  }
  expect(await known.get(`/scouts/${accepted.id}`)).toMatchObject({ status: 'accepted', seeker: null });
  expect(await waiting.get(`/scouts/${open.id}`)).toMatchObject({ status: 'declined', seeker: null });
  expect(await socket.heard('conversation:closed')).toMatchObject([
    { conversationId: accepted.conversationId },
  ]);
  expect(await say(known, accepted, 'Still there?')).toMatchObject({ code: 'CONVERSATION_CLOSED' });
  expect((await known.get(event)).seatsLeft).toBe(1);
});

test('a pending account reads and signs out, changes nothing, and keeps its first date', async () => {
  const seeker = await server.seeker();
  const { companyId } = await server.recruiter();
  const { deletionRequestedAt } = await seeker.post('/me/deletion');

  for (const [method, path, body] of [
    ['PUT', '/me/profile', PROFILE],
    ['DELETE', '/me/photo'],
    ['PUT', `/me/blocks/${companyId}`],
    ['POST', '/reports', { target: 'company', targetId: companyId, reason: 'Spam' }],
  ]) {
    expect((await seeker.call(method, path, body)).body.code).toBe('DELETION_PENDING');
  }
  expect(await seeker.get('/me/profile')).toMatchObject({ fullName: PROFILE.fullName, visible: false });
  expect(await seeker.post('/me/deletion')).toMatchObject({ deletionRequestedAt });
  await seeker.post('/auth/sign-out');
  expect(await (await server.account(seeker.loginHint)).get('/me')).toMatchObject({ deletionRequestedAt });
  expect((await pending()).at(-1)).toEqual({
    userId: seeker.id,
    role: 'seeker',
    suspended: false,
    requestedAt: deletionRequestedAt,
    dueAt: new Date(Date.parse(deletionRequestedAt) + 30 * DAY).toISOString(),
  });
});

test('a purge leaves nothing of a seeker in any table, and signing in again starts empty', async () => {
  const seeker = await server.seeker({
    fullName: 'Orrin Vexley',
    email: 'ov77@example.com',
    phone: '090-8642-9753',
    schoolOrEmployer: 'Unicycle College',
    skills: ['Unicycling'],
    intro: 'Unicycle-polo captain',
  });
  const recruiter = await server.recruiter();
  const photos = await server.db.$count(images);
  await addPhoto(seeker);
  await seeker.post('/push-tokens', { token: 'unicycle-phone', platform: 'ios' });
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await bookedEvent(recruiter, seeker);
  const first = await sendScout(recruiter, seeker, { message: `Hello ${seeker.publicCode}` });
  await seeker.post(`/scouts/${first.id}/accept`);
  const { message } = await say(seeker, first, 'About my unicycle');
  await say(
    recruiter,
    first,
    'hi orrin, is OV77@example.com right, and +81 90 8642 9753? Ours is hr@kumo.example',
  );
  await sendScout(recruiter, seeker, { message: 'Dear Mr Vexley, another post' });
  await recruiter.post('/reports', { target: 'message', targetId: message.id, reason: 'Orrin was rude' });
  await recruiter.post('/reports', { target: 'seeker', targetId: seeker.publicCode, reason: 'Vexley lies' });
  await seeker.post('/reports', { target: 'company', targetId: recruiter.companyId, reason: 'No unicycles' });
  await seeker.post('/me/deletion');
  const socket = await openSocket(server.url, seeker);

  const traces = `orrin|vexley|ov77|8642[ -]9753|unicycl|${seeker.publicCode}|demo:${seeker.loginHint}\\M`;
  expect(await tablesWith(server, traces)).toEqual(
    expect.arrayContaining([
      'identities',
      'inbox_messages',
      'messages',
      'profiles',
      'reports',
      'scouts',
      'users',
    ]),
  );
  expect(await purge(seeker)).toBe(204);
  expect(await tablesWith(server, traces)).toEqual([]);
  expect(await server.db.$count(images)).toBe(photos);
  expect(server.log.join()).not.toMatch(/orrin|vexley|ov77|unicycl/i);

  expect((await recruiter.get(`/conversations/${first.conversationId}/messages`)).items).toMatchObject([
    { from: 'seeker', text: '' },
    { from: 'company', text: 'hi [deleted], is [deleted] right, and [deleted]? Ours is hr@kumo.example' },
  ]);
  expect((await recruiter.call('GET', '/inbox')).text).toContain('Deleted user accepted your scout');

  await socket.dropped;
  expect(await statusOf(seeker, 'GET', '/me')).toBe(401);
  const again = await server.account(seeker.loginHint);
  expect(await again.get('/me')).toMatchObject({ role: null, deletionRequestedAt: null });
  expect((await again.post('/me/role', { role: 'seeker' })).id).not.toBe(seeker.id);
  expect(await again.get('/me/profile')).toMatchObject({ fullName: '', completeness: 0 });
  expect((await again.get('/scouts')).items).toEqual([]);
});

test('a purge strikes a name and contacts that were revealed and then changed or blanked', async () => {
  const seeker = await server.seeker({ fullName: 'Never Shown' });
  const save = (fullName, email) => seeker.put('/me/profile', { ...PROFILE, fullName, email });
  await save('Tamsin Yarrowby', 'ty41@example.com');
  expect(await tablesWith(server, 'never shown')).toEqual([]);
  const recruiter = await server.recruiter();
  const sent = await sendScout(recruiter, seeker);
  await seeker.post(`/scouts/${sent.id}/accept`);
  await save('Tamsin Keldgrove', 'tk42@example.com');
  await say(recruiter, sent, 'Ms Yarrowby or Ms Keldgrove? ty41@example.com or tk42@example.com?');
  await save('', '');

  await seeker.post('/me/deletion');
  await purge(seeker);
  expect(await tablesWith(server, 'tamsin|yarrowby|keldgrove|ty41@|tk42@')).toEqual([]);
  expect((await recruiter.get(`/scouts/${sent.id}`)).lastMessage.text).toBe(
    'Ms [deleted] or Ms [deleted]? [deleted] or [deleted]?',
  );
});

test('a deleted recruiter’s scouts, messages and favorites stay with the company', async () => {
  const [seeker, staying] = [await server.seeker(), await server.recruiter()];
  const leaving = await addColleague(server, staying, 'Ilse Quarnby');
  const sent = await sendScout(leaving, seeker);
  await say(leaving, sent, 'We can talk on Monday');
  await leaving.put(`/favorites/${seeker.publicCode}`);
  const { invite } = await leaving.post('/company/invites');

  await leaving.post('/me/deletion');
  expect(await say(leaving, sent, 'Goodbye')).toMatchObject({ code: 'DELETION_PENDING' });
  const invited = await (await server.account()).call('POST', '/me/role', { role: 'recruiter', invite });
  expect(invited.body.code).toBe('INVITE_INVALID');
  expect(await tablesWith(server, 'quarnby')).toEqual(['users']);
  await purge(leaving);

  expect(await tablesWith(server, 'quarnby')).toEqual([]);
  expect(await staying.get(`/scouts/${sent.id}`)).toMatchObject({ status: 'sent' });
  expect((await staying.get('/favorites')).items).toHaveLength(1);
  expect((await seeker.get(`/conversations/${sent.conversationId}/messages`)).items).toMatchObject([
    { text: 'We can talk on Monday' },
  ]);
});

test('the last recruiter’s request winds the company up, and the purge takes their work e-mail', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter({ name: 'Solo Works' })];
  const company = { name: 'Solo Works', industry: 'software', area: 'tokyo', workEmail: 'ilse@solo.example' };
  await recruiter.put('/company', company);
  const sent = await sendScout(recruiter, seeker);
  const event = await bookedEvent(recruiter, seeker);

  await recruiter.post('/me/deletion');
  expect((await seeker.get(`/scouts/${sent.id}`)).status).toBe('withdrawn');
  expect((await recruiter.get(event)).status).toBe('cancelled');
  expect((await seeker.call('GET', '/companies')).text).not.toContain('Solo Works');
  expect(await tablesWith(server, 'ilse@')).toEqual(['companies']);
  await purge(recruiter);
  expect(await tablesWith(server, 'ilse@')).toEqual([]);
});

test('only an operator purges, only on request, and only once', async () => {
  const seeker = await server.seeker();
  expect(await purge(seeker)).toBe(404);
  await seeker.post('/me/deletion');
  expect(await statusOf(seeker, 'POST', `/operator/deletions/${seeker.id}/purge`)).toBe(403);
  expect(await statusOf(seeker, 'GET', '/operator/deletions')).toBe(403);
  expect((await Promise.all([purge(seeker), purge(seeker), purge(seeker)])).sort()).toEqual([204, 404, 404]);
});

test('a scout, a favorite and a booking that race a request do not outlast it', async () => {
  const recruiter = await server.recruiter();
  const other = await server.seeker();
  const event = await bookedEvent(recruiter, other);
  await other.delete(`${event}/book`);
  for (let round = 0; round < 5; round++) {
    const { publicCode, ...seeker } = await server.seeker();
    const replies = await Promise.all([
      recruiter.call('POST', '/scouts', { publicCode, position: 'Engineer', message: 'Hello' }),
      seeker.call('POST', '/me/deletion'),
      recruiter.call('PUT', `/favorites/${publicCode}`),
      seeker.call('POST', `${event}/book`),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await seeker.get('/scouts')).items.filter(({ status }) => status !== 'declined')).toEqual([]);
    expect((await seeker.get('/me/favorited-by')).items).toEqual([]);
    expect((await recruiter.get(event)).seatsLeft).toBe(1);
  }
});

test('the job purges on day 28, whatever the role, and nobody who did not ask', async () => {
  const [seeker, staying, roleless] = [await server.seeker(), await server.seeker(), await server.account()];
  await seeker.post('/me/deletion');
  const { id } = await roleless.post('/me/deletion');
  const first = await operator.get('/operator/deletions?limit=1');
  const rest = await operator.get(`/operator/deletions?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toEqual(await pending());

  server.clock.advance(27 * DAY);
  await server.runJobs();
  expect((await pending()).map(({ userId }) => userId)).toEqual(expect.arrayContaining([seeker.id, id]));
  server.clock.advance(DAY);
  await server.runJobs();
  expect(await pending()).toEqual([]);
  expect(await tablesWith(server, `${seeker.id}|${id}`)).toEqual([]);
  expect((await staying.get('/me/profile')).fullName).toBe(PROFILE.fullName);
  expect(server.log.filter((line) => line.includes('failed'))).toEqual([]);
});

test('the job goes on past an account that it cannot purge, and tries that one again', async () => {
  const leavers = [await server.seeker(), await server.seeker(), await server.seeker()];
  for (const leaver of leavers) await leaver.post('/me/deletion');
  const { id } = leavers[0];
  await server.db.execute(sql`create table obstacle (user_id uuid references users)`);
  await server.db.execute(sql`insert into obstacle values (${id})`);

  server.clock.advance(28 * DAY);
  await server.runJobs();
  expect(await pending()).toMatchObject([{ userId: id }]);
  expect(server.log.filter((line) => line.includes('purge failed'))).toEqual([expect.stringContaining(id)]);
  await server.db.execute(sql`drop table obstacle`);
  await server.runJobs();
  expect(await pending()).toEqual([]);
});
