import { randomUUID } from 'node:crypto';
import type { Acknowledgement, ClientCalls, ServerPayloads } from '@job-scouting/contract/socket';
import { io } from 'socket.io-client';
import { caughtUp } from '../platform/afterwards';

type EventName = keyof ServerPayloads;

/**
 * A real socket that records what it hears. It rejects if the handshake is refused, never reconnects, and
 * goes with the server.
 */
export async function openSocket(url: string, { token }: { token?: string }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  const dropped = new Promise<string>((resolve) => socket.once('disconnect', resolve));
  // A server that dies in mid-handshake causes only `disconnect`.
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject).once('disconnect', reject),
  );

  async function call<Name extends keyof ClientCalls>(name: Name, payload: ClientCalls[Name]['payload']) {
    const result: unknown = await socket.emitWithAck(name as string, payload);
    // A message's notice follows its acknowledgement, and would land anywhere in the rest of a test.
    await caughtUp();
    return result as Acknowledgement<ClientCalls[Name]['reply']>;
  }

  const soFar = <Name extends EventName>(name: Name) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload as ServerPayloads[Name]);

  return {
    /** The Socket.IO client itself. */
    raw: socket,
    /** Resolves with the reason when the connection ends. */
    dropped,
    /** Resolves with the acknowledgement, a refusal included. */
    call,
    /** Like `call`, but a refusal throws. */
    async succeed<Name extends keyof ClientCalls>(name: Name, payload: ClientCalls[Name]['payload']) {
      const result = await call(name, payload);
      if (!result.ok) throw new Error(`${name} was refused: ${result.code} ${result.message}`);
      return result;
    },
    /** Every such event that this server process has sent so far. A round trip first lets them all arrive. */
    async heard<Name extends EventName>(name: Name) {
      await call('conversation:leave', { conversationId: randomUUID() });
      return soFar(name);
    },
    /** The first such event that matches, past or future. */
    async waitFor<Name extends EventName>(
      name: Name,
      matches: (payload: ServerPayloads[Name]) => boolean = () => true,
    ) {
      for (;;) {
        const match = soFar(name).find(matches);
        if (match) return match;
        await new Promise((resolve) => socket.once(name as string, resolve));
      }
    },
    /** Forgets the events heard so far. */
    forget: () => void events.splice(0),
    close: () => void socket.close(),
  };
}
