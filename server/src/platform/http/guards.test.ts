import { once } from 'node:events';
import { request } from 'node:http';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rateWindows } from '../../db/shared-state';
import { startTestServer } from '../../testing/server';

const PUBLIC_URL = 'https://jobs.example';
const PARTNER = 'https://partner.example';
const FOREIGN = 'https://other.example';
const SECURE = { 'x-forwarded-proto': 'https' };

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: {
      PUBLIC_URL,
      TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
      CORS_ORIGINS: `${PARTNER}/`,
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/1',
    },
  });
});
afterAll(() => server.close());

async function call(path, headers, { url = server.url, method = 'GET' } = {}) {
  const [response] = await once(request(url + path, { method, headers }).end(), 'response');
  return response.resume();
}

/** With no token, a socket that gets past the guards is told to sign in. */
async function reachesSocket(transport, extraHeaders) {
  const socket = io(server.url, {
    transports: [transport],
    extraHeaders,
    reconnection: false,
    forceNew: true,
  });
  const [error] = await once(socket, 'connect_error');
  socket.close();
  return error.message === 'UNAUTHENTICATED';
}

describe('behind a proxy', () => {
  test('plain http is refused, but for the health check', async () => {
    for (const path of ['/catalog', '/app/', '/auth/providers']) {
      expect((await call(path, {})).statusCode).toBe(403);
      expect((await call(path, { 'x-forwarded-proto': 'http' })).statusCode).toBe(403);
    }
    expect((await call('/catalog', SECURE)).statusCode).toBe(200);
    expect((await call('/health', {})).statusCode).toBe(200);
  });

  test('only a named proxy is believed', async () => {
    const elsewhere = await startTestServer({ environment: { PUBLIC_URL, TRUSTED_PROXIES: '10.0.0.0/8' } });
    const { statusCode } = await call('/catalog', SECURE, elsewhere).finally(elsewhere.close);
    expect(statusCode).toBe(403);
  });

  test('rates count by the address that the proxies saw, not one that the client claims', async () => {
    // Enough calls for the process to share its count.
    for (let claimed = 0; claimed < 100; claimed++) {
      const chain = `198.51.100.${claimed}, 203.0.113.7, 10.1.1.1`;
      await call('/catalog', { ...SECURE, 'x-forwarded-for': chain });
    }
    expect(await server.db.select().from(rateWindows)).toMatchObject([
      { key: 'anonymous:203.0.113.7 /catalog' },
    ]);
  });
});

describe('headers', () => {
  test.each(['/catalog', '/me', '/nowhere', '/app/', '/office/', '/socket.io/?EIO=4&transport=polling'])(
    '%s has HSTS, and can be neither sniffed nor framed',
    async (path) => {
      expect((await call(path, SECURE)).headers).toMatchObject({
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringContaining("default-src 'none'; frame-ancestors 'none'"),
      });
    },
  );

  test('the app may reach its socket, Sentry and the camera, and the back office only its server', async () => {
    const [app, office] = [(await call('/app/', SECURE)).headers, (await call('/office/', SECURE)).headers];
    const hostsIn = (headers) => headers['content-security-policy'].match(/\w+:\/\/[^ ;]+|\*/g);
    expect(hostsIn(app)).toEqual(['wss://jobs.example', 'https://crashes.example']);
    expect(hostsIn(office)).toBeNull();
    expect(app['permissions-policy']).toContain('camera=(self)');
    expect(office['permissions-policy']).toContain('camera=()');
    expect([app['referrer-policy'], office['referrer-policy']]).toEqual(['no-referrer', 'no-referrer']);
  });
});

describe('another origin', () => {
  test('reads replies only if it is listed', async () => {
    const allowed = async (origin, method) =>
      (await call('/me', { ...SECURE, origin }, { method })).headers['access-control-allow-origin'];
    for (const method of ['OPTIONS', 'GET']) {
      expect(await allowed(PARTNER, method)).toBe(PARTNER);
      for (const origin of [FOREIGN, `${PARTNER}.other.example`, 'null'])
        expect(await allowed(origin, method)).toBeUndefined();
    }
    const preflight = await call('/me', { ...SECURE, origin: PARTNER }, { method: 'OPTIONS' });
    expect(preflight.statusCode).toBe(204);
    expect(preflight.headers['access-control-allow-headers']).toContain('authorization');
  });

  test.each(['websocket', 'polling'])(
    'opens a %s socket only if it is listed, and over https',
    async (transport) => {
      expect(await reachesSocket(transport, SECURE)).toBe(true);
      for (const origin of [PUBLIC_URL, PARTNER, server.url])
        expect(await reachesSocket(transport, { ...SECURE, origin })).toBe(true);
      expect(await reachesSocket(transport, { ...SECURE, origin: FOREIGN })).toBe(false);
      expect(await reachesSocket(transport, {})).toBe(false);
    },
  );
});
