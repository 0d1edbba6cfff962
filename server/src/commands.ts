import { existsSync } from 'node:fs';
import { grantOperator, listOperators, revokeOperator } from './accounts/operators';
import type { Db } from './platform/database/queries';
import { StartupError } from './platform/errors';
import { readSettings } from './platform/config/settings';
import { openDatabase, startServer, type ServerOptions } from './server';

async function runUntilSignalled(options: ServerOptions) {
  const server = await startServer(options);
  server.jobs.start();
  // npm passes a signal on to a process group that has already had it.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  return server;
}

export async function demo(): Promise<void> {
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    CONTACT_EMAIL: 'operators@example.com',
    ...process.env,
  });
  const [{ setUpDemo }, { greeting, refuseProductionDatabase }] = await Promise.all([
    import('./demo/set-up'),
    import('./demo/launch'),
  ]);
  if (settings.DATABASE_URL) await refuseProductionDatabase(settings.DATABASE_URL);
  const { context } = await runUntilSignalled({ settings, setUp: setUpDemo({ sampleData: true }) });
  console.log(greeting(settings, context.publicUrl));
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { setUpProduction } = await import('./production');
  const { context, localUrl } = await runUntilSignalled({
    settings,
    setUp: setUpProduction(settings, fetch),
  });
  context.log.info({ localUrl, publicUrl: context.publicUrl }, 'ready');
}

/** Opening a database migrates it. */
async function withDatabase(task: (db: Db) => Promise<string>): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR))
    throw new StartupError("DATABASE_URL: must be set, unless DATA_DIR is a demo's data folder");
  if (!settings.DATABASE_URL)
    console.error(`DATABASE_URL is not set, so this uses the demo's ${settings.DATA_DIR}.`);
  const database = await openDatabase(settings);
  console.log(await task(database.db).finally(database.close));
}

export const migrate = () => withDatabase(async () => 'The database is up to date.');

export const grant = (userId: string) =>
  withDatabase(async (db) => {
    await grantOperator(db, userId);
    return 'This account is an operator. Reload the back office.';
  });

export const revoke = (userId: string) =>
  withDatabase(async (db) => {
    await revokeOperator(db, userId);
    return 'This account is no longer an operator, and is signed out everywhere.';
  });

export const list = () =>
  withDatabase(async (db) => {
    const lines = (await listOperators(db)).map(
      ({ id, authId, createdAt }) => `${id}  ${authId.split(':')[0]}  signed up ${createdAt.slice(0, 10)}`,
    );
    return lines.join('\n') || 'There are no operators.';
  });
