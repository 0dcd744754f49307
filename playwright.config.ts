import { defineConfig } from '@playwright/test';

import { chromiumPath, PHONE } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath(), args: ['--use-fake-device-for-media-stream'] },
    screenshot: 'only-on-failure',
  },
});
