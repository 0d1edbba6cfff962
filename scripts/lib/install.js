import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, fail, npm, ROOT } from './run.js';

/** @param {string} file */
function readJson(file) {
  return JSON.parse(readFileSync(join(ROOT, file), 'utf8'));
}

/** npm writes what it has installed to this file last, so an install that was cut short has none. */
const INSTALLED = 'node_modules/.package-lock.json';

function matchesLock() {
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, locked]) =>
      !path.includes('node_modules/') ||
      (installed[path] ? installed[path].version === locked.version : locked.optional || locked.devOptional),
  );
}

export async function ensureInstalled() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`Job Scouting needs Node.js ${oldest} or later. This is ${process.versions.node}.`);
  }
  const installedBefore = existsSync(join(ROOT, INSTALLED));
  if (installedBefore && matchesLock()) return;
  announce('Installing the libraries, which takes a few minutes');
  await npm([
    installedBefore ? 'install' : 'ci',
    '--no-save',
    '--global=false',
    '--dry-run=false',
    '--include=dev',
    '--no-audit',
    '--no-fund',
  ]);
}
