import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/lib/chromium.js';
import { WORKERS } from '../scripts/lib/workers.js';

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Each worker runs a server and a browser.
  workers: Math.max(2, WORKERS - 1),
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Generous, so that a busy machine makes a test slow and not red.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: { executablePath: await findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
