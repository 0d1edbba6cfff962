import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings } from '../platform/config/settings';
import { startTestServer } from '../testing/server';
import { greeting } from './launch';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a name is one account, however it is typed', async () => {
  const idOf = async (name) => (await (await server.account(name)).get('/me')).id;
  expect(await idOf(' ＡＤＡ ')).toBe(await idOf('ada'));
  expect(await idOf('grace')).not.toBe(await idOf('ada'));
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
