import { SECOND } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database, Db } from './queries';
import { errorCode, isDatabaseDown, StartupError } from '../errors';

export const MIGRATION_LOCK = 4_207_001;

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
      return await session.transaction(apply, config);
    } catch (error) {
      broken = isDatabaseDown(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
  await migrateInTurn(connection, migrationsFolder);
  const pool = createPool({
    ...connection,
    // A database that goes silent must not hold callers for ever.
    query_timeout: 15 * SECOND,
    // Compiling costs more than any query here saves by it. And a frozen server must not keep its row locks.
    onConnect: (client) =>
      client.query(`set jit = off; set idle_in_transaction_session_timeout = '30s'; set time zone 'UTC'`),
  });
  const db: Db = drizzle(pool);
  db.transaction = transactionsOn(pool);
  return { db, pool, close: () => pool.end() };
}
