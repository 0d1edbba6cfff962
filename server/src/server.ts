import { APP_PATH, OFFICE_PATH } from '@job-scouting/contract/addresses';
import type { FastifyInstance } from 'fastify';
import { revokeGrants } from './accounts/grants';
import type { SignInProvider } from './accounts/provider';
import { oauthRoutes } from './accounts/oauth-routes';
import { clearSignIns } from './accounts/sign-in';
import { chatCalls } from './chat/calls';
import { featureBackfills, featureJobs, featureRoutes, quickFeatureJobs } from './features';
import { PACKAGE_FILES } from './package-files';
import { caughtUp } from './platform/afterwards';
import { readCatalog, type CatalogFile } from './platform/config/catalog';
import type { Context } from './platform/context';
import { runBackfill } from './platform/database/backfills';
import type { Database } from './platform/database/queries';
import { createGuards } from './platform/http/guards';
import { createApp, type LogStream } from './platform/http/app';
import { createScheduler } from './platform/jobs';
import { listen } from './platform/http/listener';
import { clearRateWindows } from './platform/access/rate-limits';
import { createRealtime } from './platform/realtime/sockets';
import { revokeIdleSessions } from './platform/access/sessions';
import type { Settings } from './platform/config/settings';
import { dropStaleSockets, resyncClients } from './platform/realtime/resync';
import { serveSocketCalls } from './platform/realtime/socket-calls';
import { serveWebSurface } from './platform/http/web-surfaces';
import { cardThreadOf } from './vocabulary/card-thread';
import { vocabularyOf } from './vocabulary/vocabulary';

export interface ServerOptions {
  settings: Settings;
  catalog?: CatalogFile;
  /** Runs before the first request, and returns the ways to sign in. */
  setUp: (app: FastifyInstance, context: Context) => Promise<SignInProvider[]>;
  open?: (settings: Settings) => Promise<Database>;
  now?: Context['now'];
  logStream?: LogStream;
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL
    ? (await import('./platform/database/postgres')).openPostgres(DATABASE_URL, PACKAGE_FILES.migrations)
    : (await import('./platform/database/embedded')).openEmbedded(DATA_DIR, PACKAGE_FILES.migrations);
}

export async function startServer({
  settings,
  catalog = readCatalog(settings.CATALOG_FILE ?? PACKAGE_FILES.catalog),
  setUp,
  open = openDatabase,
  now = () => new Date().toISOString(),
  logStream,
}: ServerOptions) {
  // Now, or the first save and the first search would wait while the names are read.
  cardThreadOf({ catalog, cardWorkerFile: PACKAGE_FILES.cardWorker });
  vocabularyOf(catalog);
  const listener = await listen(settings);
  const database = await open(settings);
  const app = await createApp(settings, () => listener.server, logStream);
  const realtime = createRealtime(listener.server, database.pool, app.log, (): Promise<void> =>
    resyncClients(context, realtime.io),
  );
  const context: Context = {
    settings,
    catalog,
    cardWorkerFile: PACKAGE_FILES.cardWorker,
    now,
    publicUrl: listener.publicUrl,
    db: database.db,
    log: app.log,
    announce: realtime.announce,
  };

  const guards = createGuards(settings, context.publicUrl);
  realtime.io.engine.use(guards.socket);
  serveSocketCalls(context, realtime, chatCalls);
  for (const backfill of featureBackfills) await runBackfill(context, backfill);
  const providers = await setUp(app, context);
  for (const register of [...oauthRoutes(providers), ...featureRoutes]) register(app, context);
  serveWebSurface(app, APP_PATH, PACKAGE_FILES.app);
  serveWebSurface(app, OFFICE_PATH, PACKAGE_FILES.office);
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(context.publicUrl + APP_PATH));
  await app.ready();
  listener.open((request, response) => guards.http(request, response, () => app.routing(request, response)));

  const jobs = createScheduler(context, {
    eachSecond: quickFeatureJobs,
    eachMinute: {
      ...featureJobs,
      clearSignIns,
      clearRateWindows,
      revokeIdleSessions,
      dropStaleSockets: () => dropStaleSockets(context, realtime.io),
      revokeGrants: () => revokeGrants(context, providers),
    },
  });

  async function close(): Promise<void> {
    listener.drain();
    const jobsStopped = jobs.stop();
    await realtime.close(() => jobsStopped.then(caughtUp).then(database.close));
  }

  return { context, localUrl: listener.localUrl, jobs, close };
}
