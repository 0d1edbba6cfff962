import { join } from 'node:path';
import { ensureBuilt } from './lib/builds.js';
import { ensureChromium } from './lib/chromium.js';
import { ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';

const sources = process.argv.slice(2);

await ensureBuilt();
await ensureChromium();
await tool('playwright', ['test', '--config', 'package.config.ts', '--grep', `from (${sources.join('|')})`], {
  cwd: join(ROOT, 'e2e'),
});
