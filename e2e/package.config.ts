import { defineConfig } from '@playwright/test';
import { MINUTE } from '@job-scouting/contract/time';
import browserTests from './playwright.config';

export default defineConfig(browserTests, {
  testMatch: 'package.check.ts',
  workers: 1,
  timeout: 20 * MINUTE,
});
