import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings } from '../platform/config/settings';
import { startTestServer } from '../testing/server';
import { greeting } from './launch';

let server;
beforeAll(async () => {
  server = await startTestServer({ sampleData: true });
});
afterAll(() => server.close());

test('a name is one account, however it is typed', async () => {
  const idOf = async (name) => (await (await server.account(name)).get('/me')).id;
  expect(await idOf(' ＡＤＡ ')).toBe(await idOf('ada'));
  expect(await idOf('grace')).not.toBe(await idOf('ada'));
});

test('the sample has scouts in every state, and every list of the OpenAPI document answers', async () => {
  const clients = {
    seeker: await server.account('sample-seeker-1'),
    recruiter: await server.account('sample-recruiter-1'),
    operator: await server.operator(),
  };
  const { scouts } = await clients.recruiter.get('/company/dashboard');
  expect(Object.values(scouts)).toEqual([1, 1, 1, 1, 1, 1]);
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

test('a page opened at localhost moves to the address where sign-in works', async () => {
  const request = get(`${server.url}/app/inbox`, { headers: { host: 'localhost' } });
  const [response] = await once(request, 'response');
  expect(response.resume().headers.location).toBe(`${server.url}/app/inbox`);
});

test('the demo warns when it can be reached from elsewhere, and only then', () => {
  const warns = (environment, url) => greeting(readSettings(environment), url).includes('any account');
  expect(warns({}, 'http://127.0.0.1:4000')).toBe(false);
  expect(warns({ HOST: '::1' }, 'http://[::1]:4000')).toBe(false);
  expect(warns({ HOST: '0.0.0.0' }, 'http://127.0.0.1:4000')).toBe(true);
  expect(warns({}, 'https://tunnel.example')).toBe(true);
});
