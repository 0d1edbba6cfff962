import { APP_PATH, OFFICE_PATH } from '@job-scouting/contract/addresses';
import type { FastifyInstance } from 'fastify';
import type { SignInProvider } from './accounts/provider';
import { clearSignIns, signInRoutes } from './accounts/sign-in';
import { chatCalls } from './chat/calls';
import { featureJobs, featureRoutes } from './features';
import { PACKAGE_FILES } from './package-files';
import { readCatalog } from './platform/catalog';
import type { Context } from './platform/context';
import type { Database } from './platform/database';
import { createApp, type LogStream } from './platform/http';
import { createScheduler } from './platform/jobs';
import { listen } from './platform/listener';
import { clearRateWindows } from './platform/rate-limits';
import { createRealtime } from './platform/realtime';
import { revokeIdleSessions } from './platform/sessions';
import type { Settings } from './platform/settings';
import { dropRevokedSockets, serveSocketCalls } from './platform/socket-calls';
import { serveWebSurface } from './platform/web-surfaces';

const CLOSING_GRACE = 3000;

export interface ServerOptions {
  settings: Settings;
  /** Runs before the first request, and returns the ways to sign in. */
  setUp: (app: FastifyInstance, context: Context, localUrl: string) => Promise<SignInProvider[]>;
  open?: (settings: Settings) => Promise<Database>;
  now?: Context['now'];
  logStream?: LogStream;
}

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL
    ? (await import('./platform/postgres')).openPostgres(DATABASE_URL, PACKAGE_FILES.migrations)
    : (await import('./platform/embedded')).openEmbedded(DATA_DIR, PACKAGE_FILES.migrations);
}

export async function startServer({
  settings,
  setUp,
  open = openDatabase,
  now = () => new Date().toISOString(),
  logStream,
}: ServerOptions) {
  const catalog = readCatalog(settings.CATALOG_FILE ?? PACKAGE_FILES.catalog);
  const listener = await listen(settings);
  const database = await open(settings);
  const app = await createApp(settings, () => listener.server, logStream);
  const realtime = createRealtime(listener.server, database.pool, app.log);
  const context: Context = {
    settings,
    catalog,
    now,
    publicUrl: listener.publicUrl,
    db: database.db,
    log: app.log,
    announce: realtime.announce,
  };

  serveSocketCalls(context, realtime, chatCalls);
  const providers = await setUp(app, context, listener.localUrl);
  for (const register of [...signInRoutes(providers), ...featureRoutes]) register(app, context);
  serveWebSurface(app, APP_PATH, PACKAGE_FILES.app);
  serveWebSurface(app, OFFICE_PATH, PACKAGE_FILES.office);
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(context.publicUrl + APP_PATH));
  await app.ready();
  listener.open((request, response) => app.routing(request, response));

  const jobs = createScheduler(context, {
    ...featureJobs,
    clearSignIns,
    clearRateWindows,
    revokeIdleSessions,
    dropRevokedSockets: () => dropRevokedSockets(context, realtime),
  });

  async function close(): Promise<void> {
    await jobs.stop();
    // Requests in flight get a moment to finish; a browser's spare connections would wait for ever.
    const deadline = setTimeout(() => listener.server.closeAllConnections(), CLOSING_GRACE);
    await realtime.io.close();
    clearTimeout(deadline);
    await database.close();
  }

  return { context, jobs, close };
}
