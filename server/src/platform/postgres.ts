import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { sqlState, type Database } from './database';
import { StartupError } from './errors';

const MIGRATION_LOCK = 4_207_001;

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const client = await pool.connect().catch((error: unknown) => {
    const cause = (error instanceof Error && error.message) || sqlState(error);
    throw new StartupError(`Cannot connect to DATABASE_URL: ${cause}`);
  });
  try {
    // Processes that start together migrate in turn. The lock ends with the connection.
    await drizzle(client).execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool), pool, close: () => pool.end() };
}
