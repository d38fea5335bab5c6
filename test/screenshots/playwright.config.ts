import {defineConfig} from '@playwright/test';

import {getScreenSize} from '../../dev/frame/screenSizes';
import journeyConfig from '../../playwright.config';

export default defineConfig(journeyConfig, {
  testDir: '.',
  outputDir: '../../out/playwright',
  globalSetup: '../e2e/support/globalSetup.ts',
  use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'phone'},
    {name: 'phone-dark', use: {colorScheme: 'dark'}},
    {name: 'phone-small', use: {viewport: {width: 320, height: 640}}},
    {name: 'tablet-portrait', use: {viewport: getScreenSize('tablet', 'portrait')}},
    {name: 'tablet-landscape', use: {viewport: getScreenSize('tablet', 'landscape')}},
  ],
});
