import { ensureInstalled } from './lib/install.js';
import { announce, npm } from './lib/run.js';

await ensureInstalled();

const { tsImport } = await import('tsx/esm/api');
/** @type {typeof import('../server/src/testing/throwaway-postgres')} */
const { startPostgres } = await tsImport('../server/src/testing/throwaway-postgres.ts', import.meta.url);

const args = process.argv.slice(2);
const suites = args[0] === 'all' ? [] : ['server', '--', ...args];

announce('Starting a throwaway PostgreSQL');
const postgres = await startPostgres({ settings: { fsync: 'off', max_connections: '300' } });
await npm(['test', ...suites], { env: { TEST_DATABASE_URL: postgres.url } });
postgres.remove();
