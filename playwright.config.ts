import {defineConfig} from '@playwright/test';

import {getScreenSize} from './dev/frame/screenSizes';
import {getLaunchOptions} from './dev/scripts/chromium.mts';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'out/playwright',
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each test starts its own preview server, and Vite allows one per project at a time.
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: getScreenSize('phone', 'portrait'),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
