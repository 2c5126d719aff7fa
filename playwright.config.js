import { defineConfig } from '@playwright/test';
import { LAUNCH, SIZES } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH,
    viewport: SIZES.phone,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
