import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { announce, fail, ROOT } from './lib/run.js';

const OUTPUT = join(ROOT, 'mobile/.expo/phones');
const MOST_MEGABYTES = 7;

await ensureInstalled();
announce('Bundling the app for iOS and Android');
// Expo's Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT, ...bytecode]);

const { bundle } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8')).fileMetadata.android;
const megabytes = statSync(join(OUTPUT, bundle)).size / 1e6;
announce(`The Android bundle is ${megabytes.toFixed(2)} MB`);
if (megabytes > MOST_MEGABYTES) fail(`That is over its budget of ${MOST_MEGABYTES} MB.`);
