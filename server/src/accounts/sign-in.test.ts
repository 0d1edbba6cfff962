import { MINUTE } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { clientFor } from '../testing/client';
import { readTables } from '../testing/database';
import { QUIRKS } from '../testing/providers/quirks';
import { PHONE_RETURN, PUBLIC_URL, startWithProviders } from '../testing/providers/server';

let server;
beforeAll(async () => {
  server = await startWithProviders();
});
afterEach(() => void Object.assign(server.providers, { down: undefined, forged: {} }));
afterAll(() => server.close());

const FAILED = { error: 'failed', state: 'app-state' };
const trade = (code, verifier) => server.stranger.call('POST', '/auth/social', { code, verifier });
const resultOf = async (answer) => (await server.deliver(await answer)).result;

test('the four providers are offered, and nothing of the demo', async () => {
  const { items } = await server.stranger.get('/auth/providers');
  expect(items).toEqual([
    { id: 'google', name: 'Google' },
    { id: 'apple', name: 'Apple' },
    { id: 'line', name: 'LINE' },
    { id: 'linkedin', name: 'LinkedIn' },
  ]);
  expect((await server.start('demo')).status).toBe(404);
  const discovery = await server.stranger.call('GET', '/demo-provider/.well-known/openid-configuration');
  expect(discovery.status).toBe(404);
});

describe.each(Object.keys(QUIRKS))('%s', (id) => {
  const approach = () => server.approach(id, { person: 'ada' });

  test('being down sends the person back to the app, and is not remembered', async () => {
    server.providers.down = /./;
    expect((await server.start(id)).result).toEqual(FAILED);
    server.providers.down = /token/i;
    expect(await resultOf(approach())).toEqual(FAILED);
    server.providers.down = undefined;
    expect(await resultOf(approach())).toHaveProperty('code');
  });

  test('signs a person up, and later in to the same account', async () => {
    const answer = await approach();
    expect(answer.method).toBe(id === 'apple' ? 'POST' : 'GET');
    const { location, result } = await server.deliver(answer, { origin: QUIRKS[id].issuer });
    expect(location).toBe(`${PHONE_RETURN}?code=${result.code}&state=app-state`);
    const { user } = (await trade(result.code, answer.verifier)).body;
    // The other providers' "ada" has chosen a role, and is somebody else.
    expect(user.role).toBeNull();

    const again = await server.signIn(id, 'ada');
    expect((await again.post('/me/role', { role: 'seeker' })).id).toBe(user.id);
    expect(await again.get('/me/profile')).toMatchObject({ fullName: '', email: '', completeness: 0 });
    expect((await (await server.signIn(id, 'grace')).get('/me')).id).not.toBe(user.id);
  });

  test('a cancelled sign-in says so', async () => {
    const result = await resultOf(server.approach(id, { cancel: 'yes' }));
    expect(result).toEqual({ error: 'cancelled', state: 'app-state' });
  });

  test("the provider's code works once, even in a new sign-in", async () => {
    const [answer, later] = [await approach(), await approach()];
    expect(await resultOf(answer)).toHaveProperty('code');
    expect((await server.deliver(answer)).status).toBe(400);
    later.fields.code = answer.fields.code;
    expect(await resultOf(later)).toEqual(FAILED);
  });

  test.each([{ iss: 'https://other.example' }, { aud: 'another-client' }, { exp: 1 }, { nonce: 'other' }])(
    'an ID token with %o is refused',
    async (claims) => {
      server.providers.forged = claims;
      expect(await resultOf(approach())).toEqual(FAILED);
    },
  );
});

// LinkedIn has neither PKCE nor a nonce to tell by.
test.each(['google', 'apple', 'line'])("an unused %s code is no good in another's sign-in", async (id) => {
  const [mine, theirs] = [
    await server.approach(id, { person: 'a' }),
    await server.approach(id, { person: 'b' }),
  ];
  theirs.fields.code = mine.fields.code;
  expect(await resultOf(theirs)).toEqual(FAILED);
});

test("an answer is not taken at another provider's address, or with a made-up state", async () => {
  const answer = await server.approach('google', { person: 'ada' });
  expect((await server.deliver({ ...answer, url: `${PUBLIC_URL}/auth/line/callback` })).status).toBe(400);
  const madeUp = { ...answer, fields: { ...answer.fields, state: 'made-up' } };
  expect((await server.deliver(madeUp)).status).toBe(400);
  const inBrowser = await server.deliver(madeUp, { accept: 'text/html' });
  expect(inBrowser.location).toBe(`${PUBLIC_URL}/app/signed-in?error=failed&state=`);
});

test("a link from someone else's sign-in does not sign this device in to their account", async () => {
  const { verifier } = await server.start('apple');
  const { code } = await resultOf(server.approach('apple', { person: 'someone-else' }));
  expect((await trade(code, verifier)).status).toBe(400);
});

test("the app's code works once, and a wrong verifier uses it up", async () => {
  const [first, second] = await Promise.all([0, 1].map(() => server.approach('google', { person: 'ada' })));
  const [spoiled, raced] = [await resultOf(first), await resultOf(second)];
  expect((await trade(spoiled.code, 'wrong')).body.fields).toHaveProperty('code');
  expect((await trade(spoiled.code, first.verifier)).status).toBe(400);
  const replies = await Promise.all([0, 1, 2].map(() => trade(raced.code, second.verifier)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test("the app's code lasts a minute, and a trip to the provider fifteen", async () => {
  const [quick, slow] = await Promise.all([0, 1].map(() => server.approach('line', { person: 'ada' })));
  const { code } = await resultOf(quick);
  server.clock.advance(MINUTE);
  expect((await trade(code, quick.verifier)).status).toBe(400);
  server.clock.advance(14 * MINUTE);
  expect(await resultOf(slow)).toEqual(FAILED);
});

test.each([
  'https://other.example/app/signed-in',
  'http://jobs.example/app/signed-in',
  `${PUBLIC_URL}.other.example/app/signed-in`,
  `${PUBLIC_URL}@other.example/app/signed-in`,
  `${PUBLIC_URL}/app/signed-in/../qr`,
  `${PUBLIC_URL}/app/signed-in?next=elsewhere`,
  'other.app://signed-in',
])('sign-in will not return to %s', async (redirectUri) => {
  const { status, location, text } = await server.start('google', redirectUri);
  expect([status, location]).toEqual([400, '']);
  expect(JSON.parse(text).fields).toHaveProperty('redirectUri');
});

test('no table and no log line holds what a provider said, a code or a token', async () => {
  const answer = await server.approach('apple', { person: 'subject-4711' });
  const { code } = await resultOf(answer);
  const dump = async () =>
    JSON.stringify(await readTables(async (text) => (await server.db.execute(sql.raw(text))).rows));
  const whileWaiting = await dump();
  const { token } = (await trade(code, answer.verifier)).body;
  const log = server.log.join('');
  const kept = whileWaiting + (await dump()) + log;

  const secrets = [
    code,
    token,
    answer.verifier,
    answer.fields.code,
    ...server.providers.refreshTokens.keys(),
  ];
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
  expect(kept).not.toMatch(/quarrie|-secret-/i);
  expect(log).not.toMatch(/subject-4711|app-state|127\.0\.0\.1/);
  expect(server.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'sign-in failed', provider: 'line', answer: 'invalid_grant' }),
  );
});

test('a trade whose reply was lost can be repeated by its client alone, and leaves one session', async () => {
  const answer = await server.approach('apple', { person: 'resumed' });
  const { code } = await resultOf(answer);
  const tradeAs = (clientId) =>
    server.stranger.call('POST', '/auth/social', { code, verifier: answer.verifier, clientId });
  const statusWith = async ({ body }) => (await clientFor(server.url, body.token).call('GET', '/me')).status;

  const [lost, repeated] = [await tradeAs('phone'), await tradeAs('phone')];
  expect(repeated.body.user).toEqual(lost.body.user);
  expect((await tradeAs(undefined)).status).toBe(400);
  expect((await tradeAs('phone')).status).toBe(400);
  expect([await statusWith(lost), await statusWith(repeated)]).toEqual([401, 200]);
});

test('a second try turns off LINE’s automatic login, and nothing at other providers', async () => {
  const pageOf = async (id, more?) =>
    new URL((await server.start(id, PHONE_RETURN, more)).location).searchParams;
  expect((await pageOf('line', { retry: 'true' })).get('disable_auto_login')).toBe('true');
  expect((await pageOf('line')).has('disable_auto_login')).toBe(false);
  expect((await pageOf('google', { retry: 'true' })).has('disable_auto_login')).toBe(false);
});
