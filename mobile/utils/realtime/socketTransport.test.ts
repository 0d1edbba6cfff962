import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { NO_ANSWER } from './transport';

// Jest would otherwise pick the builds for React Native, whose WebSocket it only imitates.
jest.mock('socket.io-client', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('socket.io-client'),
);
jest.mock('socket.io', () => process.getBuiltinModule('node:module').createRequire(__filename)('socket.io'));
const { createSocketTransport } = jest.requireActual('./socketTransport');

const ref = { conversationId: 'conversation' };
const next = (transport, name) => new Promise((resolve) => transport.on(name, resolve));
let server, transport;

/** A real Socket.IO server on loopback, which refuses its first handshakes with `refusals`. */
async function connect(refusals = []) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const seen = { handshakes: [], calls: [] };
  server = new Server(http);
  server.use((socket, proceed) => {
    seen.handshakes.push(socket.handshake);
    socket.onAny((name) => seen.calls.push(name));
    socket.on('conversation:join', (_, acknowledge) => acknowledge({ ok: true }));
    socket.on('message:read', () => socket.disconnect());
    proceed(refusals.length > 0 ? new Error(refusals.shift()) : undefined);
  });
  transport = createSocketTransport(`http://127.0.0.1:${http.address().port}`, 'secret');
  return seen;
}

afterEach(async () => {
  transport.close();
  await server.close();
});

test('a phone sends its token as a bearer header, and tries again after a passing refusal', async () => {
  const { handshakes } = await connect(['UNAVAILABLE']);
  expect(await next(transport, 'connection')).toEqual({ connected: true });
  expect(handshakes.map(({ headers }) => headers.authorization)).toEqual(['Bearer secret', 'Bearer secret']);
});

test('it returns after the server cuts it off, and replays nothing', async () => {
  const { calls } = await connect();
  await next(transport, 'connection');
  expect(await transport.call('message:read', ref)).toBe(NO_ANSWER);
  expect(await transport.call('conversation:leave', ref)).toBe(NO_ANSWER);

  await next(transport, 'connection');
  expect(await transport.call('conversation:join', ref)).toEqual({ ok: true });
  expect(calls).toEqual(['message:read', 'conversation:join']);
});

test('a refused token is reported', async () => {
  await connect(['UNAUTHENTICATED']);
  await next(transport, 'unauthenticated');
  expect(transport.connected).toBe(false);
});
