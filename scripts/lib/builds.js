import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compressFiles } from './compress.js';
import { appSettings, expoExport } from './expo.js';
import { fingerprint } from './fingerprint.js';
import { ensureInstalled } from './install.js';
import { announce, fail, ROOT } from './run.js';
import { tool } from './tools.js';

const READ_BY_ALL = ['contract', 'scripts/lib', 'package.json', 'package-lock.json', 'tsconfig.base.json'];

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli.ts', 'card-worker': 'server/src/vocabulary/card-worker.ts' },
    outdir: 'server/dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  }).catch(() => fail('Failed: bundling the server'));
}

/** @type {Record<string, { title: string, workspace: string, web?: boolean, settings?: () => string, make: () => Promise<void> }>} */
const BUILDS = {
  server: { title: 'the server', workspace: 'server', make: bundleServer },
  office: {
    title: 'the back office',
    workspace: 'office',
    web: true,
    make: () => tool('vite', ['build'], { cwd: join(ROOT, 'office'), env: { NODE_ENV: 'production' } }),
  },
  app: {
    title: "the phone app's web build, which takes a minute or two the first time",
    workspace: 'mobile',
    web: true,
    settings: appSettings,
    make: () => expoExport(['--platform', 'web', '--output-dir', 'dist']),
  },
};

/** Builds whatever is missing, or was built from other input. @param {string[]} [names] all of them, if empty */
export async function ensureBuilt(names = []) {
  await ensureInstalled();
  for (const name of names.length > 0 ? names : Object.keys(BUILDS)) {
    const build =
      BUILDS[name] ?? fail(`There is no build "${name}". Choose from: ${Object.keys(BUILDS).join(', ')}.`);
    const output = join(ROOT, build.workspace, 'dist');
    const stamp = join(output, '.built-from');
    const input = fingerprint([build.workspace, ...READ_BY_ALL], build.settings?.());
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === input) continue;
    announce(`Building ${build.title}`);
    rmSync(output, { recursive: true, force: true });
    await build.make();
    if (build.web) await compressFiles(output);
    writeFileSync(stamp, input);
  }
}
