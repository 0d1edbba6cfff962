import { AxiosError } from 'axios';
import { http } from '@/utils/http';

class Failure {
  constructor(
    readonly status?: number,
    readonly data?: object,
  ) {}
}

export const page = (items, nextCursor = null) => ({ items, nextCursor });

/** An error reply, such as `refuse(409, 'FULL', 'Full')`. */
export const refuse = (status, code, message = code, rest = {}) =>
  new Failure(status, { code, message, ...rest });

export const NO_REPLY = new Failure();

/**
 * Answers the app's calls from a table such as `{ 'GET /events': page([]) }`. A reply can be a function of
 * `{ body, params, headers }`. Change `replies` or `down` at any time; `calls` records what was asked.
 */
export function fakeServer(replies) {
  const server = {
    replies,
    down: false,
    calls: [],
    callsTo: (route) => server.calls.filter((call) => call.route === route),
  };
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params, headers: config.headers };
    server.calls.push(call);
    const known = route in server.replies ? server.replies[route] : refuse(404, 'NOT_FOUND');
    const reply = server.down ? NO_REPLY : typeof known === 'function' ? await known(call) : known;
    if (!(reply instanceof Failure)) return { status: 200, data: reply ?? '', headers: {}, config };
    throw new AxiosError(
      route,
      undefined,
      config,
      undefined,
      reply.status && { ...reply, headers: {}, config },
    );
  };
  return server;
}
