import { DAY, MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { providerGrants } from '../db/accounts';
import { startWithProviders } from '../testing/providers/server';
import { revokeGrants } from './grants';
import { grantOperator } from './operators';

let server, operator;
beforeAll(async () => {
  server = await startWithProviders();
  operator = await server.signIn('google', 'staff');
  await grantOperator(server.db, (await operator.get('/me')).id);
});
beforeEach(async () => {
  Object.assign(server.providers, { down: undefined, revoked: [] });
  await server.db.delete(providerGrants);
});
afterAll(() => server.close());

const grants = () => server.db.select().from(providerGrants);
const leave = async (id, person) => (await server.signIn(id, person)).post('/me/deletion');

async function revokedAfter(milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJobs();
  return server.providers.revoked;
}

test("Google's and LinkedIn's tokens are not kept", async () => {
  await server.signIn('google', 'ada');
  await server.signIn('linkedin', 'ada');
  expect(await grants()).toEqual([]);
});

describe.each(['apple', 'line'])('%s', (id) => {
  test('hears once of a deletion request, and not of those who stay', async () => {
    await server.signIn(id, 'stays');
    await server.signIn(id, 'leaves');
    await leave(id, 'leaves');
    expect(await revokedAfter(0)).toEqual([`${id}:leaves`]);
    expect(await revokedAfter(DAY)).toEqual([`${id}:leaves`]);
    expect(await grants()).toHaveLength(1);
  });

  test('hears again if the person signs in while the deletion is pending', async () => {
    await leave(id, 'returns');
    await server.runJobs();
    await server.signIn(id, 'returns');
    expect(await revokedAfter(0)).toEqual([`${id}:returns`, `${id}:returns`]);
  });

  test('being down holds up no purge, and it hears when it is back', async () => {
    const user = await leave(id, 'unlucky');
    server.providers.down = /revoke|deauthorize/;
    await operator.post(`/operator/deletions/${user.id}/purge`);
    expect(await revokedAfter(0)).toEqual([]);
    expect(await revokedAfter(10 * MINUTE)).toEqual([]);
    expect(JSON.stringify(await grants())).not.toMatch(new RegExp(`${user.id}|unlucky`));

    server.providers.down = undefined;
    expect(await revokedAfter(MINUTE)).toEqual([]);
    expect(await revokedAfter(9 * MINUTE)).toEqual([`${id}:unlucky`]);
    expect(await grants()).toEqual([]);
  });
});

test('a token that LINE has let expire is given up, with a warning', async () => {
  await leave('line', 'long-ago');
  server.providers.refreshTokens.clear();
  expect(await revokedAfter(0)).toEqual([]);
  expect(await grants()).toEqual([]);
  expect(server.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'revocation failed', provider: 'line', isFinal: true }),
  );
});

test('runs at the same moment revoke each grant once', async () => {
  for (const person of ['a', 'b', 'c', 'd']) await leave('apple', person);
  const tokens = [];
  const apple = { id: 'apple', revoke: async (token) => void tokens.push(token) };
  await Promise.all([0, 1, 2].map(() => revokeGrants(server.context, [apple])));
  const owners = tokens.map((token) => server.providers.refreshTokens.get(token));
  expect(owners.sort()).toEqual(['apple:a', 'apple:b', 'apple:c', 'apple:d']);
});
