import type { ClientCalls } from '@job-scouting/contract/socket';
import type { Socket } from 'socket.io';
import type * as z from 'zod';
import { inOrderOfArrival, inTurn } from '../access/concurrency';
import { requireAccess, type Actor } from '../access/actors';
import { rooms } from './announcements';
import type { Context } from '../context';
import { toApiError } from '../http/error-replies';
import { fault, found, invalid } from '../errors';
import { parseInput } from '../http/input';
import { spend } from '../access/rate-limits';
import type { Realtime } from './sockets';
import { bearerToken, findActor, unauthenticated } from '../access/sessions';

export interface Caller {
  context: Context;
  actor: Actor;
  socket: Socket;
  realtime: Realtime;
}

export interface SocketCall {
  name: string;
  run: (caller: Caller, payload: unknown) => Promise<object>;
}

export function socketCall<Name extends keyof ClientCalls>(
  name: Name,
  schema: z.ZodType<ClientCalls[Name]['payload']>,
  handle: (caller: Caller, input: ClientCalls[Name]['payload']) => Promise<ClientCalls[Name]['reply']>,
): SocketCall {
  return {
    name,
    run: (caller, payload) => handle(caller, parseInput(schema, payload)),
  };
}

const MOST_WAITING_CALLS = 500;
const MOST_SOCKETS = 50;

/** Kept beside the socket, not in `socket.data`, which the adapter sends between processes. */
export const connectedAs = new WeakMap<Socket, Actor>();

function tokenOf({ handshake }: Socket): string | undefined {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : bearerToken(handshake.headers.authorization);
}

export function serveSocketCalls(context: Context, realtime: Realtime, calls: SocketCall[]): void {
  const failure = (error: unknown) => ({ ok: false, ...toApiError(context, error).body });

  async function identify(socket: Socket): Promise<Actor> {
    const actor = await findActor(context, tokenOf(socket));
    if (!actor) throw unauthenticated();
    connectedAs.set(socket, actor);
    return actor;
  }

  async function answer(socket: Socket, name: unknown, payload: unknown) {
    await spend(context, 'socketCalls', found(connectedAs.get(socket)).userId);
    const call = calls.find((known) => known.name === name);
    if (!call) throw invalid({ event: 'There is no such event' });
    // Checked again for every call, so a revocation holds even if its announcement was lost.
    const actor = await identify(socket);
    requireAccess(actor, 'party');
    return { ok: true, ...(await call.run({ context, actor, socket, realtime }, payload)) };
  }

  async function admit(socket: Socket) {
    const { userId } = await identify(socket);
    await spend(context, 'requests', userId);
    const open = realtime.io.sockets.adapter.rooms.get(rooms.user(userId))?.size ?? 0;
    if (context.settings.RATE_LIMITS && open >= MOST_SOCKETS)
      throw fault('RATE_LIMITED', `An account may have ${MOST_SOCKETS} connections open. Close some.`);
  }

  realtime.io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const { body } = toApiError(context, error);
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  realtime.io.on('connection', (socket) => {
    const actor = connectedAs.get(socket);
    if (!actor) return;
    void socket.join([rooms.session(actor.sessionId), rooms.user(actor.userId)]);
    if (actor.companyId) void socket.join(rooms.company(actor.companyId));

    // One at a time, so messages sent without waiting are stored in the order sent.
    let queue = Promise.resolve();
    let waiting = 0;
    socket.onAny((name: unknown, ...sent: unknown[]) => {
      const last = sent.at(-1);
      const acknowledge = (result: object) => void (typeof last === 'function' && last(result));
      if (context.settings.RATE_LIMITS && waiting >= MOST_WAITING_CALLS) {
        const limit = `At most ${MOST_WAITING_CALLS} events may wait for an answer. Slow down.`;
        return acknowledge(failure(fault('RATE_LIMITED', limit)));
      }
      waiting++;
      const arrivedAt = performance.now();
      const run = () => inOrderOfArrival(context, arrivedAt, () => answer(socket, name, sent[0]));
      queue = queue.then(async () => {
        acknowledge(await inTurn(context, actor.userId, run).catch(failure));
        waiting--;
      });
    });
  });
}
