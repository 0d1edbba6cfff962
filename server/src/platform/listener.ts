import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sqlState } from './database';
import { fault, StartupError } from './errors';
import type { Settings } from './settings';

const starting: RequestListener = (_request, response) => {
  const { status, body } = fault('UNAVAILABLE', 'The service is starting. Try again in a moment.');
  response
    .writeHead(status, { 'content-type': 'application/json', 'retry-after': '1' })
    .end(JSON.stringify(body));
};

const originOf = (host: string, port: number) =>
  new URL(`http://${host.includes(':') ? `[${host}]` : host}:${port}`).origin;

/** Takes the port before anything else starts, so a busy one fails at once and the address is known. */
export async function listen({ HOST, PORT, PUBLIC_URL }: Settings) {
  let listener = starting;
  const server = createServer((request, response) => listener(request, response));
  await once(server.listen(PORT, HOST), 'listening').catch((error: unknown) => {
    throw new StartupError(
      sqlState(error) === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${sqlState(error)}`,
    );
  });
  const { port } = server.address() as AddressInfo;
  const localUrl = originOf(HOST === '0.0.0.0' || HOST === '::' ? '127.0.0.1' : HOST, port);
  return {
    server,
    localUrl,
    publicUrl: PUBLIC_URL ?? localUrl,
    open: (ready: RequestListener) => void (listener = ready),
  };
}
