import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';
import { tool } from './tools.js';

export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const ANDROID_BUDGET_MEGABYTES = 7.58;

/** The settings in the environment that Expo writes into a bundle. */
export function appSettings() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return JSON.stringify(settings.sort());
}

/** @param {string[]} args */
export function expoExport(args) {
  return tool('expo', ['export', ...args], {
    cwd: join(ROOT, 'mobile'),
    env: { ...EXPO_OFFLINE, NODE_ENV: 'production' },
  });
}

/** Bundles for Android and the other platforms, and gives Android's size in megabytes. @param {string[]} others */
export async function bundleForPhones(...others) {
  const output = join(ROOT, 'mobile/.expo/phones');
  const platforms = ['android', ...others].flatMap((platform) => ['--platform', platform]);
  // Expo's Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await expoExport([...platforms, '--output-dir', output, ...bytecode]);
  const { bundle } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')).fileMetadata.android;
  return statSync(join(output, bundle)).size / 1e6;
}
