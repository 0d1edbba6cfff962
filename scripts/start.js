import { ensureBuilt } from './lib/builds.js';

await ensureBuilt();

// The server runs in this process, so signals and the exit code need no relay.
process.argv.splice(2, 0, 'demo');
await import(new URL('../server/dist/cli.js', import.meta.url).href);
