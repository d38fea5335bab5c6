import {defineConfig} from '@playwright/test';

import journeyConfig from '../../playwright.config';

export default defineConfig(journeyConfig, {
  testDir: '.',
  outputDir: '../../out/playwright',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 600_000,
  use: {timezoneId: 'Asia/Shanghai', contextOptions: {reducedMotion: 'reduce'}},
});
