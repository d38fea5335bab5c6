import type {Page} from '@playwright/test';

import type {DevicePage} from '../e2e/support/DevicePage';
import {test} from './support/fixtures';
import {dismissToast, signInAndDownload} from './support/steps';

async function failStatements(page: Page, sqlPattern: RegExp | null) {
  await page.evaluate(pattern => {
    const {faults} = window.device.services.sqlite;
    faults.failingSqlPattern = pattern;
    faults.resumeStatements();
  }, sqlPattern);
}

async function restartWithFailingStatements(device: DevicePage, sqlPattern: RegExp) {
  await device.page.addInitScript(
    source =>
      addEventListener('devicestart', ({detail}) => {
        detail.services.sqlite.faults.failingSqlPattern = new RegExp(source);
      }),
    sqlPattern.source,
  );
  await device.restartApp();
}

test('slow and failed reads', async ({device, page, recorder}) => {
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
  await device.pressButton('Add Brass Candlesticks, Pair');
  await dismissToast(device, 'Added');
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

  // Home reads the cart and the documents too, so their screens load only after it has failed.
  await restartWithFailingStatements(device, /^select.*from "(documents|quotations)"/);
  await device.getByText('Try again').waitFor();
  await recorder.captureProfiles('home-error');
  await captureReadStates(/^Quote cart/, 'cart');
  await goBack(1);
  await captureReadStates(/^Library/, 'library');

  await restartWithFailingStatements(device, /./);
  await device.getByText('Something went wrong').waitFor();
  await recorder.capturePhone('launch-error');
});
