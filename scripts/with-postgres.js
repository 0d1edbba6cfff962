import { ensureInstalled } from './lib/install.js';
import { announce, run } from './lib/run.js';

await ensureInstalled();

const { tsImport } = await import('tsx/esm/api');
/** @type {typeof import('../server/src/testing/throwaway-postgres')} */
const { startPostgres } = await tsImport('../server/src/testing/throwaway-postgres.ts', import.meta.url);

const [program = '', ...args] = process.argv.slice(2);

announce('Starting a throwaway PostgreSQL');
const postgres = await startPostgres({ settings: { fsync: 'off', max_connections: '300' } });
await run(program, args, { env: { TEST_DATABASE_URL: postgres.url } });
postgres.remove();
