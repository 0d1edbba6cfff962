import type { Server as HttpServer } from 'node:http';
import { LIMITS } from '@job-scouting/contract/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { Announcement } from './announcements';
import { loggable } from './errors';

/** Above the stated limit, so that an oversized event gets an error rather than a dropped connection. */
const LARGEST_FRAME = 8 * LIMITS.bodyBytes;

export function createRealtime(httpServer: HttpServer, pool: Pool | undefined, log: FastifyBaseLogger) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: LARGEST_FRAME });

  function deliver(announcements: Announcement[]) {
    for (const announcement of announcements) {
      // With no room, Socket.IO would address everyone.
      if (announcement.to.length === 0) continue;
      const sockets = io.local.to(announcement.to);
      if (announcement.action === 'emit') sockets.emit(announcement.event, announcement.payload);
      else if (announcement.action === 'join') sockets.socketsJoin(announcement.room);
      else sockets.disconnectSockets(true);
    }
  }

  if (pool) {
    const errorHandler = (error: Error) => log.warn({ error: loggable(error) }, 'socket adapter failed');
    io.adapter(createAdapter(pool, { payloadThreshold: 7000, errorHandler }));
    io.on('announce', deliver);
  }

  return {
    io,
    /** Local sockets hear at once and in order; other processes get the whole batch in one NOTIFY. */
    announce: (...announcements: Announcement[]) => {
      if (announcements.length === 0) return;
      deliver(announcements);
      if (pool) io.serverSideEmit('announce', announcements);
    },
    /** A process that does not answer counts as having nobody there. */
    isAnyoneIn: async (room: string) =>
      io.sockets.adapter.rooms.has(room) ||
      io
        .in(room)
        .fetchSockets()
        .then(
          (sockets) => sockets.length > 0,
          () => false,
        ),
  };
}

export type Realtime = ReturnType<typeof createRealtime>;
