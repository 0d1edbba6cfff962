import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { SECOND } from '@job-scouting/contract/time';
import { errorCode, fault, StartupError, type ApiError } from '../errors';
import { readSettingFile, settingGroup, type Settings } from '../config/settings';

const CLOSING_GRACE = 10 * SECOND;
const IDLE_SWEEP = 50;
/** Longer than proxies keep an idle connection, so that they never reuse one as it closes. */
const KEEP_ALIVE = 72 * SECOND;
/** Past Node's own 511, a busy server's new connections are dropped, and tried again only seconds later. */
const BACKLOG = 4096;

/** Answers a request that does not get as far as the routes. */
export function turnAway(response: ServerResponse, { status, body, retryAfterSeconds }: ApiError): void {
  if (retryAfterSeconds) response.setHeader('retry-after', retryAfterSeconds);
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

const starting: RequestListener = (_request, response) =>
  turnAway(response, fault('UNAVAILABLE', 'The service is starting. Try again in a moment.', 1));

function serverFor(settings: Settings, listener: RequestListener): Server {
  const files = settingGroup(settings, 'TLS_CERT_FILE', 'TLS_KEY_FILE');
  if (!files) return createServer(listener);
  const [cert, key] = [readSettingFile(files, 'TLS_CERT_FILE'), readSettingFile(files, 'TLS_KEY_FILE')];
  try {
    return createTlsServer({ cert, key, handshakeTimeout: CLOSING_GRACE }, listener);
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate and its key (${errorCode(error)})`,
    );
  }
}

/** Returns what a closing server calls, so that it waits for requests in flight and for nothing else. */
function drainerOf(server: Server, connected: 'connection' | 'secureConnection'): () => void {
  const sockets = new Set<Socket>();
  server.on(connected, (socket: Socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  return () => {
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      // Browsers open spare connections, which Node does not count as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, IDLE_SWEEP);
    const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), CLOSING_GRACE);
    server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  };
}

/** Takes the port before anything else starts, so a busy one fails at once and the address is known. */
export async function listen(settings: Settings) {
  const { HOST, PORT, PUBLIC_URL, TLS_CERT_FILE } = settings;
  let listener = starting;
  let isClosing = false;
  const server = serverFor(settings, (request, response) => {
    if (isClosing) response.setHeader('connection', 'close');
    listener(request, response);
  });
  server.keepAliveTimeout = KEEP_ALIVE;
  const drain = drainerOf(server, TLS_CERT_FILE ? 'secureConnection' : 'connection');
  await once(server.listen(PORT, HOST, BACKLOG), 'listening').catch((error: unknown) => {
    throw new StartupError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${errorCode(error)}`,
    );
  });

  const { port } = server.address() as AddressInfo;
  const host = HOST === '0.0.0.0' || HOST === '::' ? '127.0.0.1' : HOST;
  const scheme = TLS_CERT_FILE ? 'https' : 'http';
  const localUrl = new URL(`${scheme}://${host.includes(':') ? `[${host}]` : host}:${port}`).origin;
  return {
    server,
    localUrl,
    publicUrl: PUBLIC_URL ?? localUrl,
    open: (ready: RequestListener) => void (listener = ready),
    drain: () => {
      isClosing = true;
      drain();
    },
  };
}
