import type {Page} from '@playwright/test';

import {test} from './support/fixtures';
import {runSync, signInAndDownload} from './support/steps';

async function failStatements(page: Page, sqlPattern: RegExp | null) {
  await page.evaluate(pattern => {
    const {faults} = window.device.services.sqlite;
    faults.failingSqlPattern = pattern;
    faults.resumeStatements();
  }, sqlPattern);
}

test('slow and failed reads', async ({device, page, recorder, updateServer}) => {
  /** Opens a screen whose read waits, then fails. Leaves it open, with a working database. */
  async function captureReadStates(buttonName: string | RegExp, name: string) {
    await page.getByRole('button', {name: buttonName}).waitFor();
    await page.evaluate(() => window.device.services.sqlite.faults.suspendStatements());
    await device.pressButton(buttonName);
    await recorder.capturePhone(`${name}-loading`);
    await failStatements(page, /select/i);
    await recorder.capturePhone(`${name}-error`);
    await failStatements(page, null);
    await device.pressButton('Try again');
  }

  async function goBack(screenCount: number) {
    for (let index = 0; index < screenCount; index += 1) {
      await device.pressButton('Back');
    }
  }

  await signInAndDownload(device);

  await captureReadStates(/^Catalog/, 'catalog');
  await captureReadStates(/^Amphora Vase/, 'product');
  await goBack(1);
  await device.pressButton('Present');
  await captureReadStates(/^Start slideshow/, 'slideshow');
  await goBack(2);

  await captureReadStates(/^Quotations/, 'quotations');
  await captureReadStates(/^Table Nine/, 'quotation');
  await captureReadStates('View PDF', 'preview');
  await goBack(3);

  await captureReadStates(/^Clients/, 'clients');
  await captureReadStates(/^Casa Oliva/, 'client');
  await goBack(2);

  await captureReadStates('Settings', 'settings');
  await goBack(1);

  await failStatements(page, /^select.*"ownerName".*from "quotations"/);
  updateServer(`UPDATE quotations SET tracking_number = 'KW48200000' WHERE status = 'shipped'`);
  await runSync(device);
  await recorder.capturePhone('home-error');

  await page.addInitScript(() =>
    addEventListener('devicestart', ({detail}) => {
      detail.services.sqlite.faults.failingSqlPattern = /./;
    }),
  );
  await device.restartApp();
  await device.getByText('Something went wrong').waitFor();
  await recorder.capturePhone('launch-error');
});
