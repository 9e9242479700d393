import { defineConfig } from '@playwright/test';

import { PHONE, launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, timezoneId: 'UTC', actionTimeout: 15_000, launchOptions: launchOptions() },
});
