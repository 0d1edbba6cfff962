import { ensureBuilt } from './lib/builds.js';

await ensureBuilt(process.argv.slice(2));
