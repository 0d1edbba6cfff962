import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { ROOT, run } from './run.js';

/** The tools whose package has another name. @type {Record<string, string>} */
const PACKAGE_OF = { tsc: 'typescript', playwright: '@playwright/test' };

/** A tool's script, as a workspace sees it. @param {string} name @param {string} cwd */
export function toolScript(name, cwd) {
  const manifest = createRequire(join(cwd, 'package.json')).resolve(
    `${PACKAGE_OF[name] ?? name}/package.json`,
  );
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  return join(dirname(manifest), bin[name] ?? bin);
}

/**
 * Runs an installed tool with no shell in between, so that signals reach it.
 * @param {string} name @param {string[]} args @param {import('./run.js').RunOptions} [options]
 */
export function tool(name, args, options) {
  return run(process.execPath, [toolScript(name, options?.cwd ?? ROOT), ...args], options);
}
