import { join } from 'node:path';
import { ensureBuilt } from './lib/builds.js';
import { announce, ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';
import { withWorkers } from './lib/workers.js';

await ensureBuilt(['server']);

const { tsImport } = await import('tsx/esm/api');
/** @type {typeof import('../server/src/testing/throwaway-postgres')} */
const { startPostgres } = await tsImport('../server/src/testing/throwaway-postgres.ts', import.meta.url);

announce('Running the server tests on a throwaway PostgreSQL');
const postgres = await startPostgres({ settings: { fsync: 'off' } });
await tool('vitest', ['run', ...withWorkers(process.argv.slice(2))], {
  cwd: join(ROOT, 'server'),
  env: { TEST_DATABASE_URL: postgres.url },
});
postgres.remove();
