import {DEMO_ADMIN} from '../e2e/support/backOfficeFixtures';
import {test} from './support/fixtures';
import {NEW_SALESPERSON, runSync, SALESPERSON, signInAndDownload} from './support/steps';

test('sign-in', async ({device, page, recorder}) => {
  await recorder.captureProfiles('sign-in');
  await device.pressButton('Sign in');
  await recorder.capturePhone('sign-in-invalid');

  await page.getByLabel('Email', {exact: true}).fill(SALESPERSON.email);
  await page.getByLabel('Password', {exact: true}).fill('wrong-password');
  await device.pressButton('Sign in');
  await device.getByText(/^Wrong email/).waitFor();
  await recorder.capturePhone('sign-in-error');

  await device.setConnection('offline');
  await device.pressButton('Sign in');
  await recorder.capturePhone('sign-in-offline');

  await device.setConnection('wifi');
  await device.pressButton('Forgot password?');
  await recorder.captureProfiles('password-reset');
  await device.pressButton('Send reset link');
  await device.getByText('Check your email').waitFor();
  await recorder.capturePhone('password-reset-sent');
});

test('home and settings', async ({device, page, recorder}) => {
  await signInAndDownload(device);
  await recorder.captureProfiles('home');
  await device.setConnection('offline');
  await recorder.capturePhone('home-offline');
  await device.setConnection('wifi');

  await device.pressButton('Settings');
  await recorder.captureProfiles('settings');
  await recorder.captureModal(/^Language/, 'settings-language');
  await recorder.captureModal(/^Appearance/, 'settings-appearance');
  await recorder.captureModal(/^Region/, 'settings-region');
  await recorder.captureModal('Clear cache', 'settings-clear-cache');
  await recorder.captureModal('Sign out', 'settings-sign-out');

  await device.pressButton('Barcode scanner');
  await recorder.capturePhone('scanner-settings-empty');
  await page.getByRole('radio', {name: 'Pocket Scanner'}).click();
  await recorder.captureProfiles('scanner-settings');
  await page.evaluate(() => (window.device.services.serialScanner.status = 'off'));
  await device.getByText('Bluetooth is off').waitFor();
  await recorder.capturePhone('scanner-settings-bluetooth-off');
  await device.pressButton('Back');
  await device.pressButton('Back');

  await page.route(/\/(sync|auth\/refresh)\b/, route =>
    route.fulfill({status: 401, json: {code: 'unauthorized', message: '', details: {}}}),
  );
  await runSync(device);
  await recorder.capturePhone('home-session-expired');
  await device.pressButton('Sign in');
  await recorder.capturePhone('sign-in-again');
});

test('a new salesperson in a company without products', async ({
  device,
  recorder,
  updateServer,
}) => {
  updateServer(`
    UPDATE products SET deleted_at = now();
    UPDATE categories SET deleted_at = now();
    UPDATE tags SET deleted_at = now();
    UPDATE documents SET deleted_at = now()`);
  await signInAndDownload(device, NEW_SALESPERSON);
  await recorder.capturePhone('home-empty');

  const tileNames = {
    catalog: /^Catalog/,
    cart: /^Quote cart/,
    quotations: /^Quotations/,
    clients: /^Clients/,
    library: /^Library/,
  };
  for (const [name, tileName] of Object.entries(tileNames)) {
    await device.pressButton(tileName);
    await recorder.capturePhone(`${name}-empty`);
    await device.pressButton('Back');
  }

  await device.pressButton(/^Catalog/);
  await device.pressButton('Present');
  await device.pressButton(/^Start slideshow/);
  await recorder.capturePhone('slideshow-empty');
});

test('an administrator', async ({device, recorder}) => {
  await signInAndDownload(device, DEMO_ADMIN);
  await recorder.capturePhone('home-admin');
  await device.pressButton(/^Submitted quotations/);
  await recorder.capturePhone('quotations-admin');
  await device.pressButton(/^Harbour House Hotel.*Submitted/);
  await recorder.capturePhone('quotation-admin');
});

test('a wordmark as the logo', async ({device, page, recorder}) => {
  await signInAndDownload(device);
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(400, 100);
    const context = canvas.getContext('2d')!;
    context.font = 'bold 76px serif';
    context.fillText('Kilnworth', 16, 76, 368);
    const {files} = window.device.services;
    const logo = [...document.images].find(image => image.height === 32)!;
    const logoPath = files.listPaths().find(path => files.getUri(path) === logo.src)!;
    await files.writeBlob(logoPath, await canvas.convertToBlob());
  });
  await device.restartApp();
  await device.getByText('Synced just now').waitFor();
  await recorder.captureProfiles('home-wordmark');
});
