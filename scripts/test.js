import { join } from 'node:path';
import { ensureBuilt } from './lib/builds.js';
import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { announce, fail, ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';
import { withWorkers } from './lib/workers.js';

const [chosen, ...args] = process.argv.slice(2);

/** @type {(workspace: string, ...options: string[]) => Promise<void>} */
const vitest = (workspace, ...options) =>
  tool('vitest', ['run', ...options, ...withWorkers(args)], { cwd: join(ROOT, workspace) });

/** @type {Record<string, () => Promise<void>>} */
const SUITES = {
  contract: () => vitest('contract'),
  // `check:phones` runs the one that is left out.
  scripts: () => vitest('scripts', '--exclude=native-projects.test.ts'),
  async server() {
    await ensureBuilt(['server']);
    await vitest('server');
  },
  app: () => tool('jest', withWorkers(args), { cwd: join(ROOT, 'mobile') }),
  async browser() {
    await ensureChromium();
    await ensureBuilt();
    // On the demo's database, so that one run of every suite covers both.
    await tool('playwright', ['test', ...args], { cwd: join(ROOT, 'e2e'), env: { TEST_DATABASE_URL: '' } });
  },
};

await ensureInstalled();
for (const name of chosen ? [chosen] : Object.keys(SUITES)) {
  const suite =
    SUITES[name] ?? fail(`There is no suite "${name}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  announce(`Running the ${name} tests`);
  await suite();
}
