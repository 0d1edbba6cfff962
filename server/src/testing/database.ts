import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { PACKAGE_FILES } from '../package-files';
import type { Database } from '../platform/database';
import { openPglite } from '../platform/embedded';
import { openPostgres } from '../platform/postgres';

let snapshot: Promise<Blob> | undefined;

async function migratedSnapshot(): Promise<Blob> {
  const client = new PGlite();
  const database = await openPglite(client, PACKAGE_FILES.migrations);
  return client.dumpDataDir('none').finally(database.close);
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise in memory. */
export async function openTestDatabase(): Promise<Database> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl)
    return openPglite(
      new PGlite({ loadDataDir: await (snapshot ??= migratedSnapshot()) }),
      PACKAGE_FILES.migrations,
    );
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return openPostgres(Object.assign(new URL(adminUrl), { pathname: name }).href, PACKAGE_FILES.migrations);
}
