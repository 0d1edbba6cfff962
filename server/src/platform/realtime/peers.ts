import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout as rest } from 'node:timers/promises';
import { SECOND } from '@job-scouting/contract/time';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Server } from 'socket.io';
import type { Announcement } from './announcements';
import { loggable } from '../errors';
import { batched } from '../batched';
import { watchPeers, type Stamp } from './peer-monitor';
import { createPool } from '../database/postgres';

const BEAT = 2 * SECOND;
/** Questions about who is in a room wait this long, to share one NOTIFY. */
const BATCHING_TIME = 100;
const PUBLISHING_GAP = 40;

/**
 * The adapter's two connections, apart from the pool that requests use. Given a real pool, it keeps a slot
 * for every listener that drops, can end up listening twice, and publishes out of order.
 */
function adapterConnections(config: pg.PoolConfig) {
  const publisher = createPool({ ...config, max: 1 });
  let listener: pg.Client | undefined;
  // The adapter reconnects on `end`, which is not wanted for a connection that is being retired.
  const retireListener = () => void listener?.removeAllListeners('end').end();

  let latestQuery: Promise<unknown> = Promise.resolve();
  const query = (text: string, values?: unknown[]) => (latestQuery = publisher.query(text, values));

  /** The adapter does not say when it has published, and a large message takes it two queries. */
  async function published() {
    for (let awaited; awaited !== latestQuery; await setImmediate())
      await (awaited = latestQuery).catch(() => undefined);
  }

  async function connect() {
    if (publisher.ending) throw new Error('The server is closing');
    retireListener();
    const client = (listener = new pg.Client(config).on('error', () => undefined));
    await client.connect();
    return Object.assign(client, { release: retireListener });
  }

  return {
    pool: { connect, query } as unknown as pg.Pool,
    published,
    close: () => publisher.end().finally(retireListener),
  };
}

interface Reactions {
  deliver: (announcements: Announcement[]) => void;
  /** This process's clients may have missed something. */
  resync: () => Promise<void>;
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

  /** What is announced soon after one batch goes together in the next. */
  async function publishWaiting() {
    while (waiting.length > 0) {
      send('batch', waiting.splice(0));
      await Promise.all([connections.published(), rest(PUBLISHING_GAP)]);
    }
    publishing = undefined;
  }

  io.on('news', (stamp: Stamp, announcements: Announcement[]) => {
    peers.hear(stamp);
    deliver(announcements);
  });
  // Not `fetchSockets`, which would send each socket's handshake, and so its token, through the database.
  io.on('anyone-in', (rooms: string[], answer: (occupied: string[]) => void) =>
    answer(rooms.filter((room) => io.sockets.adapter.rooms.has(room))),
  );
  // A process that does not answer counts as having nobody there.
  const occupiedAmong = batched(
    () => rest(BATCHING_TIME),
    (rooms: string[]) =>
      new Promise<Set<string>>((resolve) =>
        io.serverSideEmit('anyone-in', rooms, (_timeout: unknown, answers: string[][]) =>
          resolve(new Set(answers.flat())),
        ),
      ),
  );

  const beats = setInterval(() => {
    send('beat');
    if (!peers.missedAny()) return;
    log.warn('announcements may have been lost, so clients must fetch again');
    resync().catch(errorHandler);
  }, BEAT).unref();

  return {
    announce(announcements: Announcement[]) {
      for (const announcement of announcements) waiting.push(announcement);
      publishing ??= publishWaiting();
    },
    isAnyoneIn: async (room: string) => (await occupiedAmong(room)).has(room),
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
