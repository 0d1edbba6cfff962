import { HOUR } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague, createInvite } from '../testing/companies';
import { eventAt, publishEvent } from '../testing/events';
import { plainPicture } from '../testing/pictures';
import { noticesOf, OFFER, openedChat, sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';

let server, operator;
beforeAll(async () => {
  server = await startTestServer({ environment: { CONTACT_EMAIL: 'appeals@example.com' } });
  operator = await server.operator();
});
afterAll(() => server.close());

const REASON = { reason: 'Asks for a fee' };
const NEW_COMPANY = { name: 'Fresh Start', industry: 'software', area: 'tokyo' };
const onCompany = ({ companyId }, verb) => operator.post(`/operator/companies/${companyId}/${verb}`, REASON);
const onSeeker = ({ publicCode }, verb) => operator.post(`/operator/seekers/${publicCode}/${verb}`, REASON);
const titles = async (account) => (await noticesOf(account)).map(({ title }) => title);
const topicsHeard = async (socket) => (await socket.heard('changed')).flatMap(({ topics }) => topics);
const textOf = async (account, path) => (await account.call('GET', path)).text;

async function outcome(account, method, path, body?) {
  const { status, body: reply } = await account.call(method, path, body);
  return status < 300 ? 'done' : reply.code;
}

/** A company with a name revealed to it, a favorite, an open scout, and events that run and are to come. */
async function busyCompany() {
  const chat = await openedChat(server);
  const { seeker, recruiter, path } = chat;
  await seeker.put('/me/photo', await plainPicture().jpeg().toBuffer());
  await seeker.post(`${path}/accept`);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.put(`/me/favorited-by/${recruiter.companyId}`, { answer: 'interested' });
  await recruiter.post(`/seekers/${seeker.publicCode}/notes`, { text: `Call ${PROFILE.fullName}` });
  const undecided = await server.seeker();
  const open = await sendScout(recruiter, undecided);
  const events = [];
  for (const startsIn of [HOUR, 48 * HOUR]) {
    const event = await publishEvent(recruiter, eventAt(server.now(), startsIn));
    await seeker.post(`/events/${event.id}/book`);
    events.push(event);
  }
  server.clock.advance(1.5 * HOUR);
  return { ...chat, undecided, open, events };
}

test('a suspended company is unlisted, and its scouts, chats and events end at once', async () => {
  const { seeker, recruiter, undecided, open, events, thread, seekerSocket, companySocket } =
    await busyCompany();
  await topicsHeard(companySocket).then(companySocket.forget);

  await onCompany(recruiter, 'suspend');
  await onCompany(recruiter, 'suspend');

  expect((await undecided.get(`/scouts/${open.id}`)).status).toBe('withdrawn');
  for (const { id } of events) expect((await seeker.get(`/events/${id}`)).status).toBe('cancelled');
  expect(await outcome(undecided, 'POST', `/events/${events[1].id}/book`)).toBe('EVENT_CANCELLED');
  for (const list of ['/companies?limit=50', '/events?limit=50', '/me/home', '/me/favorited-by'])
    expect(await textOf(seeker, list), list).not.toContain(recruiter.companyId);

  expect(await seekerSocket.heard('conversation:closed')).toMatchObject([
    { ...thread, reason: 'companyGone' },
  ]);
  expect(await topicsHeard(companySocket)).toEqual(
    expect.arrayContaining(['me', 'seekers', 'scouts', 'inbox']),
  );
  const hello = { ...thread, text: 'Hello?' };
  expect(await seekerSocket.call('message:send', hello)).toMatchObject({ code: 'CONVERSATION_CLOSED' });
  expect(await companySocket.call('message:send', hello)).toMatchObject({ code: 'SUSPENDED' });
  expect((await titles(recruiter)).filter((title) => title.includes('suspended'))).toEqual([
    'Your company is suspended.\nReason: Asks for a fee\nTo appeal, write to appeals@example.com',
  ]);
  expect((await titles(seeker)).join()).not.toContain(REASON.reason);
});

test('a suspended company gets no seeker by any read, and restoring brings back no name', async () => {
  const { seeker, recruiter, undecided, open, events, path, history } = await busyCompany();
  await recruiter.put(`/passes/${undecided.publicCode}`);
  const card = `/seekers/${seeker.publicCode}`;
  const reads = [
    '/seekers',
    '/favorites',
    '/passes',
    '/scouts',
    path,
    '/company/dashboard',
    '/company/candidates.csv',
  ];

  await onCompany(recruiter, 'suspend');

  const traces = new RegExp(
    [seeker.publicCode, undecided.publicCode, PROFILE.fullName, PROFILE.intro].join('|'),
  );
  for (const read of reads) expect(await textOf(recruiter, read), read).not.toMatch(traces);
  for (const read of [card, `${card}/photo`, `${card}/notes`])
    expect(await outcome(recruiter, 'GET', read), read).toBe('NOT_FOUND');
  expect(await recruiter.get('/seekers')).toMatchObject({ items: [], total: 0 });

  await onCompany(recruiter, 'restore');

  for (const read of [...reads, card, `${card}/notes`])
    expect(await textOf(recruiter, read), read).not.toContain(PROFILE.fullName);
  expect(await recruiter.get(card)).toMatchObject({ seeker: { intro: PROFILE.intro }, favorite: true });
  expect((await seeker.get('/me/disclosures')).items).toMatchObject([{ revokedAt: expect.any(String) }]);
  expect((await seeker.get(history)).closed).toBe(true);
  expect((await undecided.get(`/scouts/${open.id}`)).status).toBe('withdrawn');
  expect((await seeker.get(`/events/${events[1].id}`)).status).toBe('cancelled');
  expect(await seeker.get(`/companies/${recruiter.companyId}`)).toMatchObject({
    verified: true,
    gone: false,
  });
  expect((await sendScout(recruiter, seeker)).seeker).not.toHaveProperty('fullName');
});

test('its recruiters can read, export and ask for deletion, but neither write nor get away', async () => {
  const [recruiter, seeker] = [await server.recruiter(), await server.seeker()];
  const colleague = await addColleague(server, recruiter);
  const invite = await createInvite(recruiter);
  const elsewhere = await createInvite(await server.recruiter());
  await onCompany(recruiter, 'suspend');

  for (const [method, path, body] of [
    ['POST', '/scouts', { ...OFFER, publicCode: seeker.publicCode }],
    ['POST', '/events', eventAt(server.now())],
    ['PUT', '/company', NEW_COMPANY],
    ['POST', '/company/invites'],
    ['DELETE', `/company/members/${colleague.id}`],
    ['DELETE', `/company/members/${recruiter.id}`],
    ['POST', '/me/role', { role: 'recruiter', company: NEW_COMPANY }],
    ['POST', '/me/role', { role: 'recruiter', invite: elsewhere }],
  ])
    expect(await outcome(colleague, method, path, body), path).toBe('SUSPENDED');
  const newcomer = await server.account();
  expect(await outcome(newcomer, 'POST', '/me/role', { role: 'recruiter', invite })).toBe('INVITE_INVALID');
  expect(await (await server.account(colleague.loginHint)).get('/me')).toMatchObject({ suspended: true });

  for (const account of [recruiter, colleague]) {
    expect(await outcome(account, 'GET', '/me/export')).toBe('done');
    await account.post('/me/deletion');
    await account.post('/auth/sign-out');
  }
  expect(await onCompany(recruiter, 'restore')).toMatchObject({ suspendedAt: null, listed: false });
});

test('nothing that was on its way during a suspension outlives it', async () => {
  for (let round = 0; round < 4; round++) {
    const [recruiter, scouted, other] = [
      await server.recruiter(),
      await server.seeker(),
      await server.seeker(),
    ];
    const scout = await sendScout(recruiter, scouted);
    const draft = await recruiter.post('/events', eventAt(server.now()));
    const calls = [
      () => recruiter.call('POST', '/scouts', { ...OFFER, publicCode: other.publicCode }),
      () => recruiter.call('POST', `/events/${draft.id}/publish`),
      () => scouted.call('POST', `/scouts/${scout.id}/accept`),
    ].toSpliced(round, 0, () => onCompany(recruiter, 'suspend'));
    await Promise.all(calls.map((call) => call()));

    await onCompany(recruiter, 'restore');
    const { items } = await recruiter.get('/scouts');
    expect(items.filter(({ closeReason, seeker }) => !closeReason || seeker.fullName)).toEqual([]);
    expect((await recruiter.get(`/events/${draft.id}`)).status).not.toBe('published');
  }
});

test('a suspended seeker is hidden and silent, on a socket that was open too, until restored', async () => {
  const { seeker, recruiter, path, thread, seekerSocket } = await openedChat(server);
  const stranger = await server.recruiter();
  const event = await publishEvent(recruiter, eventAt(server.now()));
  const isFound = async () => (await textOf(stranger, '/seekers?limit=50')).includes(seeker.publicCode);
  const say = () => seekerSocket.call('message:send', { ...thread, text: 'Hello' });

  await onSeeker(seeker, 'suspend');

  expect(await isFound()).toBe(false);
  expect(await outcome(stranger, 'GET', `/seekers/${seeker.publicCode}`)).toBe('NOT_FOUND');
  expect(await say()).toMatchObject({ code: 'SUSPENDED' });
  expect(await topicsHeard(seekerSocket)).toContain('me');
  for (const write of [`${path}/accept`, `/events/${event.id}/book`])
    expect(await outcome(seeker, 'POST', write), write).toBe('SUSPENDED');
  expect(await outcome(seeker, 'PUT', '/me/profile', { ...PROFILE, intro: 'More spam' })).toBe('SUSPENDED');
  expect((await titles(seeker)).at(-1)).toMatch(/suspended.*Asks for a fee.*appeals@example.com/s);

  await onSeeker(seeker, 'restore');

  expect(await isFound()).toBe(true);
  expect(await say()).toMatchObject({ ok: true });
  expect((await titles(seeker)).at(-1)).toContain('The suspension is over');
});

test('a suspended seeker can still hide, block, take a name back, export and leave', async () => {
  const { seeker, recruiter, path } = await openedChat(server);
  const other = await server.recruiter();
  await seeker.post(`${path}/accept`);
  await onSeeker(seeker, 'suspend');

  await seeker.put('/me/profile', { ...PROFILE, visible: false });
  await seeker.call('PUT', '/me/profile', { ...PROFILE, visible: false, intro: 'More spam' });
  await seeker.post('/me/hidden-from', { name: 'Kumo Works' });
  await seeker.post(`${path}/end`, { hideName: true });
  await seeker.put(`/me/blocks/${other.companyId}`);
  expect(await textOf(recruiter, path)).not.toContain(PROFILE.fullName);
  expect(await textOf(seeker, '/me/export')).toContain(PROFILE.fullName);

  expect(await onSeeker(seeker, 'restore')).toMatchObject({ visible: false, intro: PROFILE.intro });
  await onSeeker(seeker, 'suspend');
  await seeker.post('/me/deletion');
  expect(await onSeeker(seeker, 'restore')).toMatchObject({ suspended: false, deletionRequested: true });
});
