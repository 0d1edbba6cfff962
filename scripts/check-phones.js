import { join } from 'node:path';
import { ANDROID_BUDGET_MEGABYTES, bundleForPhones } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { announce, fail, ROOT } from './lib/run.js';
import { tool } from './lib/tools.js';

await ensureInstalled();
announce('Checking the generated iOS and Android projects');
await tool('vitest', ['run', 'native-projects'], { cwd: join(ROOT, 'scripts') });
announce('Bundling the app for iOS and Android');
const megabytes = await bundleForPhones('ios');
announce(`The Android bundle is ${megabytes.toFixed(2)} MB`);
if (megabytes > ANDROID_BUDGET_MEGABYTES) fail(`That is over its budget of ${ANDROID_BUDGET_MEGABYTES} MB.`);
