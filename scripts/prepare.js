import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBuilt } from './lib/builds.js';

/**
 * To prepare `npm install -g <git URL>`, npm runs a second install in a temporary clone, and that one
 * inherits -g. It puts a link to the clone where the package is about to go, and the clone is then deleted.
 * The one entry in `bundleDependencies` belongs to this: it makes npm unpack the package before its
 * dependencies, which the second install would otherwise wipe.
 */
function undoLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const target = join(process.env.npm_config_global_prefix ?? '', modules, 'job-scouting');
  if (!lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(target);
  mkdirSync(target);
}

// npm also runs this after a plain install in a checkout, where it names no package and nothing is packed.
if (process.env.npm_package_resolved) {
  if (process.env.npm_config_global && process.env._PACOTE_NO_PREPARE_) undoLinkToClone();
  await ensureBuilt();
}
