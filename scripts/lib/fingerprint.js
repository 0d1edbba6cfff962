import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** Output, caches and tests, none of which a build reads. */
const NO_INPUT = /^(mobile\/(android|ios)$)|(^|\/)(node_modules|dist|\.expo|__tests__)$|\.test\.tsx?$/;

/** @param {string} path @returns {string[]} */
function filesAt(path) {
  const found = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!found || NO_INPUT.test(path)) return [];
  if (!found.isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesAt(`${path}/${name}`));
}

/**
 * A hash of files by name and content, since their times change with every checkout.
 * @param {string[]} paths files and folders, from the root @param {string} [settings]
 */
export function fingerprint(paths, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of paths.flatMap(filesAt))
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex').slice(0, 20);
}
