import { once } from 'node:events';
import { get } from 'node:http';
import { DAY } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { fetchSignInCode } from './testing/client';
import { PROFILE, startTestServer } from './testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ sampleData: true });
});
afterAll(() => server.close());

const offer = (seeker) => ({ publicCode: seeker.publicCode, position: 'Engineer', message: 'Hello' });
const refusalOf = async (reply) => (await reply).body.code;
const codesOf = (page) => page.items.map((item) => item.seeker.publicCode);

function connect({ token }) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  return socket;
}

test('a sign-in code needs its verifier and works once, and signing out revokes the token', async () => {
  const first = await fetchSignInCode(server.url, 'once');
  expect((await server.stranger.call('POST', '/auth/social', { ...first, verifier: 'wrong' })).status).toBe(
    400,
  );
  const second = await fetchSignInCode(server.url, 'once');
  expect((await server.stranger.post('/auth/social', second)).user.role).toBeNull();
  expect((await server.stranger.call('POST', '/auth/social', second)).status).toBe(400);
  const account = await server.account();
  await account.post('/auth/sign-out');
  expect((await account.call('GET', '/me')).status).toBe(401);
});

test('the sample has scouts in every state, and every list of the OpenAPI document answers', async () => {
  const clients = {
    seeker: await server.account('sample-seeker-1'),
    recruiter: await server.account('sample-recruiter-1'),
    operator: await server.operator(),
  };
  expect(Object.values((await clients.recruiter.get('/company/dashboard')).scouts)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
  expect(await clients.seeker.get('/me/counts')).toMatchObject({
    scouts: 6,
    newScouts: 1,
    favorites: 3,
    bookings: 2,
  });
  const { paths } = await server.stranger.get('/openapi.json');
  const lists = Object.entries(paths).filter(([path, { get }]) => get && !path.includes('{'));
  expect(lists.length).toBeGreaterThan(25);
  for (const [path, { get }] of lists) {
    const client = clients[get['x-access']] ?? clients.seeker;
    const { nextCursor } = await client.get(`${path}?limit=1`);
    if (nextCursor) await client.get(`${path}?limit=1&cursor=${nextCursor}`);
  }
});

test('a name reaches one company on acceptance, and a block takes it back for good', async () => {
  const seeker = await server.seeker({
    fullName: 'Quilla Zenfeld',
    email: 'qz@example.com',
    skills: ['Épée Fencing'],
  });
  const [company, other, unverified] = [
    await server.recruiter(),
    await server.recruiter(),
    await server.recruiter({ verified: false }),
  ];
  const card = async (viewer) => (await viewer.call('GET', `/seekers/${seeker.publicCode}`)).body.seeker;
  const anonymous = (await seeker.get('/me/card')).seeker;
  expect(Object.keys(anonymous)).toEqual([
    'publicCode',
    'photoUrl',
    'gradYear',
    'jobTypes',
    'areas',
    'skills',
    'intro',
    'schoolOrEmployer',
  ]);
  expect(codesOf(await company.get('/seekers?skill=ＥＰＥＥfencing&area=tokyo&area=osaka'))).toEqual([
    seeker.publicCode,
  ]);
  expect((await company.get('/skills?q=epee')).items).toEqual(['Épée Fencing']);
  expect(await card(unverified)).toEqual({ ...anonymous, intro: '', schoolOrEmployer: '' });
  expect(await refusalOf(unverified.call('POST', '/scouts', offer(seeker)))).toBe('COMPANY_UNVERIFIED');

  const scout = await company.post('/scouts', offer(seeker));
  expect(scout.seeker).toEqual(anonymous);
  await seeker.post(`/scouts/${scout.id}/accept`);
  expect(await card(company)).toEqual({
    ...anonymous,
    fullName: 'Quilla Zenfeld',
    email: 'qz@example.com',
    phone: null,
  });
  expect(await card(other)).toEqual(anonymous);
  expect((await company.call('GET', '/inbox')).text + server.log.join()).not.toMatch(/Zenfeld|qz@/);

  await seeker.put(`/me/blocks/${company.companyId}`);
  expect(await card(company)).toBeUndefined();
  expect(await company.get(`/scouts/${scout.id}`)).toMatchObject({ seeker: null, closeReason: 'ended' });
  await seeker.delete(`/me/blocks/${company.companyId}`);
  expect(await card(company)).toEqual(anonymous);
});

test('a photo comes back upright and bare, and only to those who get it on the card', async () => {
  const seeker = await server.seeker();
  const sideways = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await seeker.put('/me/photo', sideways);
  const fetchAs = ({ token }) => fetch(photoUrl, { headers: { authorization: `Bearer ${token}` } });
  const stored = await sharp(await (await fetchAs(await server.recruiter())).arrayBuffer()).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([20, 40, undefined]);
  expect((await fetchAs(await server.recruiter({ verified: false }))).status).toBe(404);
  expect((await fetchAs(await server.seeker())).status).toBe(404);
  expect(await refusalOf(seeker.call('PUT', '/me/photo', Buffer.from('not a picture')))).toBe('VALIDATION');
});

test('identifying text is refused until acknowledged', async () => {
  const seeker = await server.seeker();
  const profile = { ...PROFILE, intro: 'Call 080-2345-6789' };
  expect((await seeker.call('PUT', '/me/profile', profile)).body.findings).toMatchObject([
    { field: 'intro', kind: 'phone' },
  ]);
  expect((await seeker.put('/me/profile', { ...profile, acknowledged: true })).intro).toBe(profile.intro);
});

test('simultaneous favorites make one favorite and one notice, and simultaneous scouts one scout', async () => {
  const [seeker, company] = [await server.seeker(), await server.recruiter()];
  const many = (send) => Promise.all(Array.from({ length: 20 }, send));
  await many(() => company.put(`/favorites/${seeker.publicCode}`));
  expect((await seeker.get('/me/favorited-by')).items).toMatchObject([
    { company: { id: company.companyId }, isNew: true },
  ]);
  expect((await seeker.get('/inbox')).items).toHaveLength(1);
  const replies = await many(() => company.call('POST', '/scouts', offer(seeker)));
  expect(replies.filter(({ body }) => body.code === 'SCOUT_OPEN')).toHaveLength(19);
  await company.delete(`/favorites/${seeker.publicCode}`);
  expect((await seeker.get('/me/favorited-by')).items).toEqual([]);
});

test('chat keeps order, never doubles a retry, tracks reading and closes on a decline', async () => {
  const [seeker, company] = [await server.seeker(), await server.recruiter()];
  const { id, conversationId } = await company.post('/scouts', offer(seeker));
  const [mine, theirs, outsider] = [seeker, company, await server.seeker()].map(connect);
  const send = (socket, clientId) =>
    socket.emitWithAck('message:send', { conversationId, text: 'Hi', clientId });
  expect((await send(outsider, 'a')).code).toBe('NOT_FOUND');
  expect((await send(mine, 'a')).code).toBe('SCOUT_NOT_OPENED');
  const sent = await Promise.all(['a', 'b', 'a', 'c'].map((clientId) => send(theirs, clientId)));
  expect(sent.map(({ message }) => message.seq)).toEqual([1, 2, 1, 3]);
  await mine.emitWithAck('message:read', { conversationId, seq: 2 });
  expect((await seeker.post(`/scouts/${id}/decline`)).unreadCount).toBe(1);
  expect((await send(theirs, 'd')).code).toBe('CONVERSATION_CLOSED');
  expect(await company.get(`/conversations/${conversationId}/messages?after=1`)).toMatchObject({
    items: [{ seq: 2 }, { seq: 3 }],
    closed: true,
    readSeq: { seeker: 2, company: 0 },
  });
});

test('seekers racing for two seats get exactly two, and a cancelled seat is free again', async () => {
  const company = await server.recruiter();
  const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
  const { id } = await company.post('/events', {
    title: 'Tour',
    kind: 'event',
    mode: 'inPerson',
    place: 'Hall',
    startsAt: inDays(2),
    endsAt: inDays(3),
    capacity: 2,
    description: '',
  });
  await company.post(`/events/${id}/publish`);
  const seekers = await Promise.all(Array.from({ length: 6 }, () => server.seeker()));
  const codes = await Promise.all(
    seekers.map((seeker) => refusalOf(seeker.call('POST', `/events/${id}/book`))),
  );
  expect(codes.filter((code) => code === 'FULL')).toHaveLength(4);
  expect((await seekers[codes.indexOf(undefined)].delete(`/events/${id}/book`)).event.seatsLeft).toBe(1);
});

test('a removed colleague loses access, and an invite works once', async () => {
  const company = await server.recruiter();
  const { invite } = await company.post('/company/invites');
  const [colleague, latecomer] = [await server.account(), await server.account()];
  const { id } = await colleague.post('/me/role', { role: 'recruiter', invite: ` ${invite.toLowerCase()} ` });
  expect(await refusalOf(latecomer.call('POST', '/me/role', { role: 'recruiter', invite }))).toBe(
    'INVITE_INVALID',
  );
  await company.delete(`/company/members/${id}`);
  expect((await colleague.call('GET', '/scouts')).status).toBe(401);
});

test('the purge job leaves nothing of a seeker in any table', async () => {
  const seeker = await server.seeker({
    fullName: 'Orrin Vexley',
    email: 'ov77@example.com',
    intro: 'Unicycle-polo captain',
  });
  const company = await server.recruiter();
  const { id, conversationId } = await company.post('/scouts', offer(seeker));
  await seeker.post(`/scouts/${id}/accept`);
  await connect(seeker).emitWithAck('message:send', { conversationId, text: 'About unicycle-polo' });
  await connect(company).emitWithAck('message:send', {
    conversationId,
    text: 'Mr Vexley, is OV77@example.com right?',
  });
  await seeker.post('/me/deletion');
  expect(codesOf(await company.get('/seekers'))).not.toContain(seeker.publicCode);
  expect(await refusalOf(seeker.call('PUT', '/me/profile', PROFILE))).toBe('DELETION_PENDING');

  const everything = async () => {
    const { rows } = await server.db.execute(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const tables = await Promise.all(
      rows.map(({ tablename }) => server.db.execute(sql`select * from ${sql.identifier(tablename)}`)),
    );
    return JSON.stringify(tables.map((table) => table.rows));
  };
  const traces = new RegExp(`vexley|ov77|unicycle|${seeker.id}`, 'i');
  expect(traces.test(await everything())).toBe(true);
  server.clock.advance(28 * DAY);
  await server.runJobs();
  expect(traces.test(await everything())).toBe(false);
  expect(server.log.filter((line) => line.includes('failed'))).toEqual([]);
});

test('a page opened at localhost moves to the address where sign-in works', async () => {
  const request = get(`${server.url}/app/inbox`, { headers: { host: 'localhost' } });
  const [response] = await once(request, 'response');
  expect(response.resume().headers.location).toBe(`${server.url}/app/inbox`);
});
