import { maxHeaderSize } from 'node:http';
import type { Socket } from 'node:net';
import { LIMITS } from '@job-scouting/contract/limits';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { ApiError, errorCode, fault, invalid, isDatabaseDown, loggable, notFound } from '../errors';

export function toApiError(context: Pick<Context, 'log'>, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseDown(error)) {
    context.log.warn({ code: errorCode(error) }, 'database unavailable');
    return fault('UNAVAILABLE', 'The service is not available right now. Try again in a moment.', 2);
  }
  context.log.error({ error: loggable(error) }, 'call failed');
  return fault('INTERNAL', 'Something went wrong on our side. Try again.');
}

/** What Fastify itself refuses, before a route sees the request. */
function requestFault(error: unknown, bodyLimit: number): ApiError | undefined {
  if (!(error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500)) return undefined;
  if (error.statusCode === 413) {
    const limit = bodyLimit > LIMITS.bodyBytes ? `${bodyLimit / 1024 ** 2} MB` : `${bodyLimit / 1024} KB`;
    return fault('TOO_LARGE', `This is larger than the limit of ${limit}.`);
  }
  if (error.statusCode === 403 || error.statusCode === 404) return notFound();
  return invalid({ body: 'Send valid JSON, with the content type application/json' });
}

/** What Node's own parser refuses. There is no response object yet, only the connection. */
export function refuseUnreadable(error: unknown, socket: Socket): void {
  if (!socket.writable) return;
  const { body } = invalid(
    errorCode(error) === 'HPE_HEADER_OVERFLOW'
      ? {
          url: `The address and headers are over the limit of ${maxHeaderSize / 1024} KB. Use fewer or shorter filters.`,
        }
      : { request: 'Send one whole, valid HTTP request' },
  );
  const json = JSON.stringify(body);
  const head = [
    'HTTP/1.1 400 Bad Request',
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(json)}`,
  ];
  socket.end([...head, '', json].join('\r\n'), () => socket.destroy());
}

export function replyToErrors(app: FastifyInstance): void {
  app.setErrorHandler((error, request, reply) => {
    const { status, body, retryAfterSeconds } =
      requestFault(error, request.routeOptions.bodyLimit) ?? toApiError(request, error);
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return reply.code(status).type('application/json').send(JSON.stringify(body));
  });
  app.setNotFoundHandler(() => {
    throw notFound();
  });
}
