import { randomUUID } from 'node:crypto';
import { DAY } from '@job-scouting/contract/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { companies } from '../db/companies';
import { fetchSignInCode } from '../testing/client';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { grantOperator, listOperators, revokeOperator } from './operators';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const SEEKER = { role: 'seeker' };
const RECRUITER = { role: 'recruiter', company: { name: 'Acme', industry: 'software', area: 'tokyo' } };
const choose = (account, choice) => account.call('POST', '/me/role', choice);
const statusOf = async (account, path) => (await account.call('GET', path)).status;

describe('a role', () => {
  test('opens its own calls and no others', async () => {
    const paths = ['/me', '/events', '/me/profile', '/seekers', '/operator/companies'];
    const statuses = (account) => Promise.all(paths.map((path) => statusOf(account, path)));
    expect(await statuses(server.stranger)).toEqual([401, 401, 401, 401, 401]);
    expect(await statuses(await server.account())).toEqual([200, 403, 403, 403, 403]);
    expect(await statuses(await server.seeker())).toEqual([200, 200, 200, 403, 403]);
    expect(await statuses(await server.recruiter())).toEqual([200, 200, 403, 200, 403]);
    expect(await statuses(await server.operator())).toEqual([200, 403, 403, 403, 200]);
  });

  test('is chosen once, even by simultaneous calls, which leave no spare company', async () => {
    const account = await server.account();
    const before = await server.db.$count(companies);
    const choices = [RECRUITER, SEEKER, RECRUITER, SEEKER, RECRUITER];
    const replies = await Promise.all(choices.map((choice) => choose(account, choice)));
    expect(replies.filter(({ body }) => body.code === 'ROLE_CHOSEN')).toHaveLength(4);
    const { role } = await account.get('/me');
    expect(await server.db.$count(companies)).toBe(before + (role === 'recruiter' ? 1 : 0));
  });

  test('stays open after a refused choice, and is never the operator', async () => {
    const account = await server.account();
    const refused = [
      { role: 'operator' },
      { role: 'recruiter' },
      { ...RECRUITER, invite: 'BOTH' },
      { ...RECRUITER, company: { ...RECRUITER.company, industry: 'unheard-of' } },
    ];
    for (const choice of refused) expect((await choose(account, choice)).status).toBe(400);
    await account.post('/me/role', { ...RECRUITER, company: { ...RECRUITER.company, verified: true } });
    expect(await account.get('/company')).toMatchObject({ name: 'Acme', verified: false });
  });
});

describe('an operator', () => {
  test('is made from an id as it was pasted, and is signed out when unmade', async () => {
    const staff = await server.account();
    const { id } = await staff.get('/me');
    await grantOperator(server.db, ` ${id.toUpperCase()}\n`);
    await grantOperator(server.db, id);
    expect(await statusOf(staff, '/operator/companies')).toBe(200);
    expect((await choose(staff, SEEKER)).body.code).toBe('ROLE_CHOSEN');
    expect(await listOperators(server.db)).toMatchObject([{ authId: 'demo:operator' }, { id }]);

    await revokeOperator(server.db, id);
    expect(await statusOf(staff, '/me')).toBe(401);
    expect(await statusOf(await server.account(staff.loginHint), '/operator/companies')).toBe(403);
  });

  test('is not made of a seeker, a leaver or nobody', async () => {
    const seeker = await server.seeker();
    const leaver = await (await server.account()).post('/me/deletion');
    await expect(grantOperator(server.db, seeker.id)).rejects.toThrow('is a seeker');
    await expect(revokeOperator(server.db, seeker.id)).rejects.toThrow('not an operator');
    await expect(grantOperator(server.db, leaver.id)).rejects.toThrow('being deleted');
    await expect(grantOperator(server.db, randomUUID())).rejects.toThrow('No account has the id');
    await expect(grantOperator(server.db, 'ada@example.com')).rejects.toThrow('No account has the id');
  });
});

describe('a token', () => {
  test('ends with its socket on signing out, while the other device stays in', async () => {
    const phone = await server.seeker();
    const tablet = await server.account(phone.loginHint);
    const socket = await openSocket(server.url, phone);
    await phone.post('/auth/sign-out');
    expect(await socket.dropped).toBe('io server disconnect');
    expect([await statusOf(phone, '/me'), await statusOf(tablet, '/me')]).toEqual([401, 200]);
  });

  test('ends after 90 days without use', async () => {
    const [used, idle] = [await server.account(), await server.account()];
    server.clock.advance(89 * DAY);
    await used.get('/me');
    server.clock.advance(DAY);
    expect([await statusOf(used, '/me'), await statusOf(idle, '/me')]).toEqual([200, 401]);
  });
});

test('signing out everywhere ends each session and socket of that account, and nobody else’s', async () => {
  const [phone, other] = [await server.seeker(), await server.seeker()];
  const laptop = await server.account(phone.loginHint);
  const socket = await openSocket(server.url, laptop);
  await phone.post('/me/deletion');
  await phone.post('/auth/sign-out', { everywhere: true });
  await socket.dropped;
  expect(await Promise.all([phone, laptop, other].map((one) => statusOf(one, '/me')))).toEqual([
    401, 401, 200,
  ]);
});

test('every reply that holds the user tells of a suspension', async () => {
  const [seeker, recruiter, operator] = [
    await server.seeker(),
    await server.recruiter(),
    await server.operator(),
  ];
  expect((await choose(await server.account(), SEEKER)).body.suspended).toBe(false);
  await operator.post(`/operator/seekers/${seeker.publicCode}/suspend`, { reason: 'Spam' });
  await operator.post(`/operator/companies/${recruiter.companyId}/suspend`, { reason: 'Spam' });
  for (const account of [seeker, recruiter]) {
    const { user } = await server.stranger.post(
      '/auth/social',
      await fetchSignInCode(server.url, account.loginHint),
    );
    const users = [user, await account.get('/me'), await account.post('/me/deletion')];
    expect(users.map(({ suspended }) => suspended)).toEqual([true, true, true]);
    expect((await operator.get('/operator/deletions')).items.at(-1)).toMatchObject({
      userId: account.id,
      suspended: true,
    });
  }
});

test('a newcomer learns which companies have a name, however it is written', async () => {
  const claimed = await server.recruiter({ name: 'Lark & Finch', verified: false });
  const verified = await server.recruiter({ name: 'Lark and Finch, Inc.' });
  await server.recruiter({ name: 'Lark & Finch Foods' });
  await (await server.recruiter({ name: 'Lark & Finch' })).post('/me/deletion');
  const newcomer = await server.account();
  const find = async (name) => (await newcomer.get(`/namesakes?${new URLSearchParams({ name })}`)).items;
  expect(await find(' ＬＡＲＫ & finch Ltd')).toMatchObject([
    { id: verified.companyId },
    { id: claimed.companyId },
  ]);
  expect(await find('Lark')).toEqual([]);
});
