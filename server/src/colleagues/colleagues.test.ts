import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { companies } from '../db/companies';
import { addFavorite } from '../favorites/favorites';
import { transact } from '../platform/context';
import { findActor } from '../platform/access/sessions';
import { sendScout as storeScout } from '../scouts/sending';
import { addColleague, createInvite, hostEvent } from '../testing/companies';
import { OFFER, sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { removeMember } from './membership';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const join = (account, invite) => account.call('POST', '/me/role', { role: 'recruiter', invite });
const refusalOfJoining = async (invite) => (await join(await server.account(), invite)).body.code;
const member = ({ id }) => `/company/members/${id}`;
const itemsOf = async (account, path) => (await account.get(path)).items;
const hears = (socket, topic) => socket.waitFor('changed', ({ topics }) => topics.includes(topic));

describe('an invite', () => {
  test('works as people type it, and brings the newcomer into the live lists', async () => {
    const [company, newcomer, seeker] = [
      await server.recruiter(),
      await server.account(),
      await server.seeker(),
    ];
    const [hostSocket, newSocket] = [
      await openSocket(server.url, company),
      await openSocket(server.url, newcomer),
    ];
    const invite = ` ${(await createInvite(company)).toLowerCase()} `;
    const joined = await newcomer.post('/me/role', { role: 'recruiter', name: 'Ren', invite });
    expect(joined.companyId).toBe(company.companyId);
    await hears(hostSocket, 'members');
    expect(await itemsOf(company, '/company/members')).toMatchObject([
      { id: joined.id, name: 'Ren', isMe: false },
      { id: company.id, isMe: true },
    ]);
    await company.put(`/favorites/${seeker.publicCode}`);
    await hears(newSocket, 'favorites');
  });

  test('lets in one of several people who use it at once, and leaves the others without a role', async () => {
    const invite = await createInvite(await server.recruiter());
    const people = await Promise.all(Array.from({ length: 5 }, () => server.account()));
    const replies = await Promise.all(people.map((person) => join(person, invite)));
    expect(replies.filter(({ body }) => body.code === 'INVITE_INVALID')).toHaveLength(4);
    const users = await Promise.all(people.map((person) => person.get('/me')));
    expect(users.map(({ role }) => role).filter(Boolean)).toEqual(['recruiter']);
  });

  test('is called used or expired only if it ever existed', async () => {
    const company = await server.recruiter();
    const [used, expired] = [await createInvite(company), await createInvite(company)];
    const answerTo = async (invite) => (await join(await server.account(), invite)).body;
    await answerTo(used);
    expect(await answerTo(`${expired.slice(0, -1)}A`)).toEqual({
      code: 'INVITE_INVALID',
      message: 'No invite has this code. Check it for a typing mistake.',
    });
    expect((await answerTo(used)).message).toMatch('used or has expired');
    server.clock.advance(LIMITS.inviteDays * DAY);
    expect((await answerTo(expired)).message).toMatch('used or has expired');
    server.clock.advance(-LIMITS.inviteDays * DAY);
  });

  test('is one of at most 100 that are open', async () => {
    const company = await server.recruiter();
    let invite;
    for (let made = 0; made < LIMITS.openInvites; made++) invite = await createInvite(company);
    expect((await company.call('POST', '/company/invites')).body.code).toBe('INVITE_LIMIT');
    await join(await server.account(), invite);
    expect((await company.call('POST', '/company/invites')).status).toBe(200);
  });

  test('is not used up by an account that cannot join', async () => {
    const invite = await createInvite(await server.recruiter());
    for (const account of [await server.seeker(), await server.recruiter()])
      expect((await join(account, invite)).body.code).toBe('ROLE_CHOSEN');
    expect((await join(await server.account(), invite)).status).toBe(200);
  });
});

describe('a removed colleague', () => {
  test('loses every list, chat, name, socket and invite, while their work stays with the company', async () => {
    const [company, seeker] = [await server.recruiter(), await server.seeker()];
    const colleague = await addColleague(server, company);
    await colleague.put(`/favorites/${seeker.publicCode}`);
    const { id, conversationId } = await sendScout(colleague, seeker);
    await seeker.post(`/scouts/${id}/accept`);
    const invite = await createInvite(colleague);
    const devices = [colleague, await server.account(colleague.loginHint)];
    const sockets = await Promise.all(devices.map((device) => openSocket(server.url, device)));
    await sockets[0].succeed('conversation:join', { conversationId });
    const lists = ['/favorites', '/scouts', '/seekers', '/company/members', '/company/dashboard'];
    const details = [
      `/scouts/${id}`,
      `/seekers/${seeker.publicCode}`,
      `/conversations/${conversationId}/messages`,
    ];
    const answersTo = async (account) =>
      new Set(
        await Promise.all(
          [...lists, ...details].map(async (path) => (await account.call('GET', path)).status),
        ),
      );
    expect(await answersTo(colleague)).toEqual(new Set([200]));
    expect(await itemsOf(colleague, '/inbox')).not.toEqual([]);

    await company.delete(member(colleague));
    for (const socket of sockets) expect(await socket.dropped).toBe('io server disconnect');
    for (const device of devices) expect(await answersTo(device)).toEqual(new Set([401]));
    await expect(openSocket(server.url, colleague)).rejects.toThrow('UNAUTHENTICATED');

    const returning = await server.account(colleague.loginHint);
    expect(await answersTo(returning)).toEqual(new Set([403]));
    expect(await itemsOf(returning, '/inbox')).toEqual([]);
    expect((await join(returning, invite)).body.code).toBe('INVITE_INVALID');

    await returning.post('/me/role', {
      role: 'recruiter',
      company: { name: 'Next Job', industry: 'software', area: 'tokyo' },
    });
    expect((await returning.call('GET', `/seekers/${seeker.publicCode}`)).text).not.toContain(
      PROFILE.fullName,
    );
    const socket = await openSocket(server.url, returning);
    expect((await socket.call('conversation:join', { conversationId })).code).toBe('NOT_FOUND');

    expect(await itemsOf(company, '/company/members')).toMatchObject([{ id: company.id }]);
    expect(await itemsOf(company, '/favorites')).toMatchObject([
      { seeker: { fullName: PROFILE.fullName }, scout: { id } },
    ]);
  });

  test('keeps no invite that they asked for at the moment of removal', async () => {
    const company = await server.recruiter();
    const colleague = await addColleague(server, company);
    const ask = () => colleague.call('POST', '/company/invites');
    const replies = await Promise.all([
      company.call('DELETE', member(colleague)),
      ...Array.from({ length: 30 }, ask),
    ]);
    const returning = await server.account(colleague.loginHint);
    for (const { body } of replies.filter(({ status }) => status === 200)) await join(returning, body.invite);
    expect(await itemsOf(company, '/company/members')).toMatchObject([{ id: company.id }]);
  });
});

test('of two colleagues who remove each other at once, one stays', async () => {
  const first = await server.recruiter();
  const second = await addColleague(server, first);
  const replies = await Promise.all([
    first.call('DELETE', member(second)),
    second.call('DELETE', member(first)),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 401]);
});

test('a colleague who has asked for deletion is marked so', async () => {
  const company = await server.recruiter();
  await (await addColleague(server, company)).post('/me/deletion');
  expect(await itemsOf(company, '/company/members')).toMatchObject([
    { deletionRequested: true },
    { deletionRequested: false },
  ]);
});

test("a suspended company's recruiters can neither leave it, free each other, found another nor join one", async () => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter);
  const [ownInvite, otherInvite] = [
    await createInvite(recruiter),
    await createInvite(await server.recruiter()),
  ];
  const admitted = await findActor(server.context, recruiter.token);
  await (
    await server.operator()
  ).post(`/operator/companies/${recruiter.companyId}/suspend`, { reason: 'Asks for fees' });

  const company = { name: 'Fresh Start', industry: 'software', area: 'tokyo' };
  const replies = [
    await recruiter.call('DELETE', member(recruiter)),
    await recruiter.call('DELETE', member(colleague)),
    await recruiter.call('POST', '/me/role', { role: 'recruiter', company }),
    await join(recruiter, otherInvite),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill('SUSPENDED'));
  const leavingMeanwhile = transact(server.context, (tx) => removeMember(tx, admitted, recruiter.id));
  await expect(leavingMeanwhile).rejects.toThrow('SUSPENDED');
  expect(await refusalOfJoining(ownInvite)).toBe('INVITE_INVALID');
});

test('nobody outside the company can be removed', async () => {
  const company = await server.recruiter();
  for (const outsider of [await server.recruiter(), await server.seeker()]) {
    expect((await company.call('DELETE', member(outsider))).status).toBe(404);
    expect((await outsider.call('GET', '/me')).status).toBe(200);
  }
});

test.for([
  ['leaves', (recruiter) => recruiter.delete(member(recruiter))],
  ['asks for deletion', (recruiter) => recruiter.post('/me/deletion')],
])('when the last recruiter %s, the company is wound up', async ([how, depart]) => {
  const [first, seeker] = [await server.recruiter({ name: how }), await server.seeker()];
  const last = await addColleague(server, first);
  const invite = await createInvite(last);
  await first.put(`/favorites/${seeker.publicCode}`);
  const [scout, event] = [await sendScout(first, seeker), await hostEvent(first, { inDays: 60 })];
  await seeker.post(`/events/${event.id}/book`);
  const seen = async () => ({
    scout: (await seeker.get(`/scouts/${scout.id}`)).status,
    event: (await seeker.get(`/events/${event.id}`)).status,
    favorites: (await itemsOf(seeker, '/me/favorited-by')).length,
    listed: (await itemsOf(seeker, `/companies?q=${how}`)).length,
  });

  await depart(first);
  expect(await seen()).toEqual({ scout: 'sent', event: 'published', favorites: 1, listed: 1 });

  const socket = await openSocket(server.url, seeker);
  await depart(last);
  await hears(socket, 'favorites');
  expect(await seen()).toEqual({ scout: 'withdrawn', event: 'cancelled', favorites: 0, listed: 0 });
  expect(await refusalOfJoining(invite)).toBe('INVITE_INVALID');
});

test('a favorite or a scout that was on its way as the last recruiter left is refused', async () => {
  const [recruiter, { publicCode }] = [await server.recruiter(), await server.seeker()];
  const admitted = await findActor(server.context, recruiter.token);
  await recruiter.delete(member(recruiter));
  for (const write of [
    (tx) => addFavorite(tx, admitted, publicCode),
    (tx) => storeScout(tx, admitted, { publicCode, ...OFFER }),
  ]) {
    await expect(transact(server.context, write)).rejects.toMatchObject({ status: 403 });
  }
});

test('the work e-mail goes with the last recruiter who leaves, and not before', async () => {
  const first = await server.recruiter();
  const last = await addColleague(server, first);
  await first.put('/company', { ...(await first.get('/company')), workEmail: 'ren@example.com' });
  const stored = () => server.db.$count(companies, eq(companies.workEmail, 'ren@example.com'));
  await first.delete(member(first));
  expect(await stored()).toBe(1);
  await last.delete(member(last));
  expect(await stored()).toBe(0);
});

test('an invite expires after seven days', async () => {
  const company = await server.recruiter();
  const [timely, late] = [await createInvite(company), await createInvite(company)];
  server.clock.advance(LIMITS.inviteDays * DAY - HOUR);
  expect(await refusalOfJoining(timely)).toBeUndefined();
  server.clock.advance(HOUR);
  expect(await refusalOfJoining(late)).toBe('INVITE_INVALID');
});
