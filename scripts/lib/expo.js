import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.js';
import { ROOT } from './run.js';
import { tool } from './tools.js';

export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Names the settings that Expo writes into a bundle. */
export function appSettings() {
  const values = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const files = ['app.config.ts', '.env', '.env.local', '.env.production', '.env.production.local'];
  return fingerprint(
    files.map((file) => `mobile/${file}`),
    JSON.stringify(values.sort()),
  );
}

/**
 * Metro keeps one cache for the machine in the temporary folder, and its keys leave out those settings.
 * So each checkout, with each set of settings, gets a temporary folder of its own.
 * @param {string[]} args
 */
export function expoExport(args) {
  const cache = join(ROOT, 'node_modules/.cache/metro', appSettings());
  mkdirSync(cache, { recursive: true });
  return tool('expo', ['export', ...args], {
    cwd: join(ROOT, 'mobile'),
    env: { ...EXPO_OFFLINE, NODE_ENV: 'production', TMPDIR: cache, TEMP: cache },
  });
}
