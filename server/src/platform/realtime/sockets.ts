import type { Server as HttpServer } from 'node:http';
import { LIMITS } from '@job-scouting/contract/limits';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { rooms, type Announcement } from './announcements';
import { linkPeers } from './peers';
import { emitInWaves } from './waves';

/** Above the stated limit, so that an oversized event gets an error rather than a dropped connection. */
const LARGEST_FRAME = 8 * LIMITS.bodyBytes;

export function createRealtime(
  httpServer: HttpServer,
  pool: Pool | undefined,
  log: FastifyBaseLogger,
  resync: () => Promise<void>,
) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: LARGEST_FRAME });

  function deliver(announcements: Announcement[]) {
    for (const announcement of announcements) {
      // With no room, Socket.IO would address everyone.
      if (announcement.to.length === 0) continue;
      const sockets = io.local.to(announcement.to);
      if (announcement.action === 'join') sockets.socketsJoin(announcement.room);
      else if (announcement.action === 'disconnect') sockets.disconnectSockets(true);
      else if (announcement.to.includes(rooms.everyone))
        emitInWaves(io, announcement.event, announcement.payload);
      else sockets.emit(announcement.event, announcement.payload);
    }
  }

  const peers = pool && linkPeers(io, pool, log, { deliver, resync });

  return {
    io,
    /** Local sockets hear at once, and other processes a moment later. */
    announce: (...announcements: Announcement[]) => {
      if (announcements.length === 0) return;
      deliver(announcements);
      peers?.announce(announcements);
    },
    isAnyoneIn: async (room: string) =>
      io.sockets.adapter.rooms.has(room) || ((await peers?.isAnyoneIn(room)) ?? false),
    /** Closes the HTTP server too. The other processes still hear of whatever commits meanwhile. */
    close: async (finishWork: () => Promise<void>) => {
      io.engine.close();
      await new Promise((resolve) => httpServer.close(resolve));
      await finishWork();
      await peers?.leave();
    },
  };
}

export type Realtime = ReturnType<typeof createRealtime>;
