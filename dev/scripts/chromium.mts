import type {LaunchOptions} from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, {nothrow: true});
    if (executablePath !== null) {
      return executablePath;
    }
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

export function getLaunchOptions(): LaunchOptions {
  return {executablePath: findChromium(), args: ['--disable-quic']};
}
