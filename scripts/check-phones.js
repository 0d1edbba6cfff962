import { ANDROID_BUDGET_MEGABYTES, bundleForPhones } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { announce, fail } from './lib/run.js';

await ensureInstalled();
announce('Bundling the app for iOS and Android');
const megabytes = await bundleForPhones('ios');
announce(`The Android bundle is ${megabytes.toFixed(2)} MB`);
if (megabytes > ANDROID_BUDGET_MEGABYTES) fail(`That is over its budget of ${ANDROID_BUDGET_MEGABYTES} MB.`);
