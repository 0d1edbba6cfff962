import { describeChanges, TOPICS } from '@job-scouting/contract/changes';
import { eq, inArray } from 'drizzle-orm';
import type { Server } from 'socket.io';
import { sessions, users } from '../../db/accounts';
import type { Context } from '../context';
import { connectedAs } from './socket-calls';
import { rooms } from './announcements';
import { emitInWaves } from './waves';

const SWEEP_BATCH = 1000;

/** Catches a sign-out, or a change of company, whose announcement this process missed. */
export async function dropStaleSockets(context: Context, io: Server): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  for (let start = 0; start < sockets.length; start += SWEEP_BATCH) {
    const batch = sockets.slice(start, start + SWEEP_BATCH);
    const sessionIds = batch.flatMap((socket) => connectedAs.get(socket)?.sessionId ?? []);
    const live = await context.db
      .select({ id: sessions.id, companyId: users.companyId })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(inArray(sessions.id, sessionIds));
    const companyOf = new Map(live.map(({ id, companyId }) => [id, companyId]));
    for (const socket of batch) {
      const companyId = companyOf.get(connectedAs.get(socket)?.sessionId ?? '');
      const joined = [...socket.rooms].find((room) => room.startsWith(rooms.company(''))) ?? null;
      if (companyId === undefined) socket.disconnect(true);
      // Looks like a lost link, so the client connects again, into the right rooms.
      else if (joined !== (companyId && rooms.company(companyId))) socket.conn.close();
    }
  }
}

/** After announcements may have been lost. */
export async function resyncClients(context: Context, io: Server): Promise<void> {
  emitInWaves(io, 'changed', describeChanges(...TOPICS));
  await dropStaleSockets(context, io);
}
