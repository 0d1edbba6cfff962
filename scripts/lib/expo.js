import { join } from 'node:path';
import { ROOT } from './run.js';
import { tool } from './tools.js';

export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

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
