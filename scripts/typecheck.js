import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { announce, ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';
import { WORKERS } from './lib/workers.js';

const everyProject = readdirSync(ROOT).filter((folder) => existsSync(join(ROOT, folder, 'tsconfig.json')));
const waiting = process.argv.length > 2 ? process.argv.slice(2) : everyProject;

async function checkWaiting() {
  for (let project; (project = waiting.shift());) {
    announce(`Checking the types of ${project}`);
    await tool('tsc', ['--project', project]);
  }
}

await ensureInstalled();
await Promise.all(Array.from({ length: Math.max(1, WORKERS - 1) }, checkWaiting));
