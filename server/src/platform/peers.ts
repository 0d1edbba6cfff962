import { randomUUID } from 'node:crypto';
import { setTimeout as rest } from 'node:timers/promises';
import { SECOND } from '@job-scouting/contract/time';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Server } from 'socket.io';
import type { Announcement } from './announcements';
import { loggable } from './errors';
import { watchPeers, type Stamp } from './missed-news';
import { createPool } from './postgres';

const BEAT = 2 * SECOND;
/** Announcements made in this time share one NOTIFY. */
const GATHERING_TIME = 10;

/**
 * The adapter's two connections, apart from the pool that requests use. Given a real pool, it keeps a slot
 * for every listener that drops, can end up listening twice, and publishes out of order.
 */
function adapterConnections(config: pg.PoolConfig) {
  const publisher = createPool({ ...config, max: 1 });
  let listener: pg.Client | undefined;
  // The adapter reconnects on `end`, which is not wanted for a connection that is being retired.
  const retireListener = () => void listener?.removeAllListeners('end').end();

  async function connect() {
    if (publisher.ending) throw new Error('The server is closing');
    retireListener();
    const client = (listener = new pg.Client(config).on('error', () => undefined));
    await client.connect();
    return Object.assign(client, { release: retireListener });
  }

  return {
    pool: { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool,
    /** The adapter does not say when it has published, but one connection answers in order. */
    published: () => publisher.query('select 1').catch(() => undefined),
    close: () => publisher.end().finally(retireListener),
  };
}

interface Reactions {
  deliver: (announcements: Announcement[]) => void;
  /** This process's clients may have missed something. */
  resync: () => void;
}

/** The link to the other server processes on the same PostgreSQL. */
export function linkPeers(io: Server, pool: pg.Pool, log: FastifyBaseLogger, { deliver, resync }: Reactions) {
  const connections = adapterConnections(pool.options);
  const errorHandler = (error: Error) => log.warn({ error: loggable(error) }, 'socket adapter failed');
  io.adapter(createAdapter(connections.pool, { payloadThreshold: 7000, errorHandler }));

  const from = randomUUID();
  const peers = watchPeers();
  const waiting: Announcement[] = [];
  let sent = 0;
  let publishing: Promise<void> | undefined;

  function send(kind: Stamp['kind'], announcements: Announcement[] = []) {
    if (kind === 'batch') sent++;
    io.serverSideEmit('news', { from, sent, kind } satisfies Stamp, announcements);
  }

  async function publishWaiting() {
    while (waiting.length > 0) {
      send('batch', waiting.splice(0));
      await Promise.all([connections.published(), rest(GATHERING_TIME)]);
    }
    publishing = undefined;
  }

  io.on('news', (stamp: Stamp, announcements: Announcement[]) => {
    peers.hear(stamp);
    deliver(announcements);
  });
  // Not `fetchSockets`, which would send each socket's handshake, and so its token, through the database.
  io.on('anyone-in', (room: string, answer: (anyone: boolean) => void) =>
    answer(io.sockets.adapter.rooms.has(room)),
  );

  const beats = setInterval(() => {
    send('beat');
    if (!peers.missedAny()) return;
    log.warn('announcements may have been lost, so clients must reconnect');
    resync();
  }, BEAT).unref();

  return {
    announce(announcements: Announcement[]) {
      for (const announcement of announcements) waiting.push(announcement);
      publishing ??= publishWaiting();
    },
    /** A process that does not answer counts as having nobody there. */
    isAnyoneIn: (room: string) =>
      new Promise<boolean>((resolve) =>
        io.serverSideEmit('anyone-in', room, (_timeout: unknown, answers: boolean[]) =>
          resolve(answers.includes(true)),
        ),
      ),
    async leave() {
      clearInterval(beats);
      await publishing;
      send('goodbye');
      await io.sockets.adapter.close();
      await connections.published();
      await connections.close();
    },
  };
}
