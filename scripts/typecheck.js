import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { announce, ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';

const everyProject = readdirSync(ROOT).filter((folder) => existsSync(join(ROOT, folder, 'tsconfig.json')));

await ensureInstalled();
for (const project of process.argv.length > 2 ? process.argv.slice(2) : everyProject) {
  announce(`Checking the types of ${project}`);
  await tool('tsc', ['--project', project]);
}
