import { MINUTE, SECOND } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database, Db } from './queries';
import { errorCode, isDatabaseDown, StartupError } from '../errors';

export const MIGRATION_LOCK = 4_207_001;
const NO_PRIVILEGE = '42501';

/** A dropped connection fails its own query. Unheard, its error would also end the process. */
const ignore = () => undefined;

export function createPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

async function migrateInTurn(config: pg.ClientConfig, migrationsFolder: string): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect().catch((error: unknown) => {
    const cause = (error instanceof Error && error.message) || errorCode(error);
    throw new StartupError(`Cannot connect to DATABASE_URL: ${cause}`);
  });
  try {
    // The lock ends with the connection, also when this process is killed.
    await drizzle(client).execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), { migrationsFolder });
  } catch (error) {
    if (errorCode(error) !== NO_PRIVILEGE) throw error;
    throw new StartupError('DATABASE_URL: its user must own the database and the tables in it');
  } finally {
    await client.end();
  }
}

/**
 * Drizzle's own never gives a connection back when `begin` fails, so restarts of PostgreSQL would use the
 * pool up. It also gives back one whose `rollback` timed out, with the transaction still open.
 */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, Db>();
  return async (apply, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle(client);
    sessions.set(client, session);
    let broken = false;
    try {
      // The session is on the same connection and outlives the transaction, so its prepared queries are built once.
      return await session.transaction(() => apply(session as Parameters<typeof apply>[0]), config);
    } catch (error) {
      broken = isDatabaseDown(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

/**
 * `query_timeout` only stops the waiting, so PostgreSQL gets limits within it. A frozen process loses its
 * locks well before those who wait for them give up.
 */
function sessionSettings(queryTimeout: number): string {
  const share = (part: number) => Math.round(queryTimeout * part);
  return Object.entries({
    idle_in_transaction_session_timeout: share(1 / 3),
    lock_timeout: share(0.8),
    statement_timeout: share(0.9),
    // Compiling costs more than any query here saves by it.
    jit: 'off',
    // The default is for spinning disks, and has a page sort its whole table where an index gives the order.
    random_page_cost: 1.1,
    timezone: 'UTC',
  })
    .map(([name, value]) => `set ${name} = '${value}'`)
    .join('; ');
}

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
  await migrateInTurn(connection, migrationsFolder);
  const patience = Number(/[?&]query_timeout=(\d+)/.exec(url)?.[1] ?? 15 * SECOND);
  const pool = createPool({
    ...connection,
    // A database that goes silent must not hold callers for ever.
    query_timeout: patience,
    // A new connection has to plan every prepared query again.
    idleTimeoutMillis: 10 * MINUTE,
    onConnect: (client) => client.query(sessionSettings(patience)),
  });
  const db: Db = drizzle(pool);
  db.transaction = transactionsOn(pool);
  return { db, pool, close: () => pool.end() };
}
