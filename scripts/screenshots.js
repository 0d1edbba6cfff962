import { ensureBuilt } from './lib/builds.js';
import { ensureChromium } from './lib/chromium.js';
import { run } from './lib/run.js';

await ensureBuilt();
await ensureChromium();
await run(process.execPath, ['--import', 'tsx', 'e2e/screenshots.ts']);
