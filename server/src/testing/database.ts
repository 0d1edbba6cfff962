import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { PACKAGE_FILES } from '../package-files';
import type { Database } from '../platform/database/queries';
import { openPglite } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';

let snapshot: Promise<Blob> | undefined;

export async function migratedSnapshot(): Promise<Blob> {
  const client = new PGlite();
  const database = await openPglite(client, PACKAGE_FILES.migrations);
  return client.dumpDataDir('none').finally(database.close);
}

/** One statement, on a connection of its own. */
export async function queryAt(url: string, statement: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** The address of a new database with no tables. */
export async function createDatabase(adminUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryAt(adminUrl, `create database ${name}`);
  return Object.assign(new URL(adminUrl), { pathname: name }).href;
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise in memory. */
export async function openTestDatabase(): Promise<Database> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (adminUrl) return openPostgres(await createDatabase(adminUrl), PACKAGE_FILES.migrations);
  const file = process.env.TEST_SNAPSHOT_FILE;
  snapshot ??= file ? openAsBlob(file) : migratedSnapshot();
  const client = new PGlite({ loadDataDir: await snapshot });
  return openPglite(client, PACKAGE_FILES.migrations);
}

type Query = (statement: string) => Promise<Record<string, unknown>[]>;

/** Every row of every table, as JSON, in an order that depends only on the rows. */
export async function readTables(query: Query): Promise<Record<string, unknown[]>> {
  const tables: Record<string, unknown[]> = {};
  for (const { tablename } of await query(`select tablename from pg_tables where schemaname = 'public'`)) {
    const rows = await query(`select to_jsonb(t) as row from "${String(tablename)}" t order by 1`);
    tables[String(tablename)] = rows.map(({ row }) => row);
  }
  return tables;
}
