import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';

test('two buyers who are served offline at once each get their own quotation', async ({
  device,
  page,
  salesperson,
  backOffice,
}) => {
  async function createClient(name: string) {
    await page.getByLabel('Search, or type a new name').fill(name);
    await device.pressButton(/^Create/);
    await page.getByRole('button', {name: `Change client, ${name}`}).waitFor();
  }

  async function scanWithKeyboard(code: string) {
    await page.locator('input:focus').waitFor();
    await device.scanCode(code);
  }

  async function signAndSubmit(signerName: string) {
    await device.pressButton('Review and sign');
    await device.drawSignature();
    await page.getByLabel('Signer name').fill(signerName);
    await device.pressButton('Accept');
    await device.pressButton('Submit');
    await device.pressButton('Submit quotation');
  }

  await device.signIn(salesperson);
  await device.setConnection('offline');

  await test.step('scan for the first buyer', async () => {
    await device.pressButton(/^Quote cart/);
    await device.pressButton('Choose client');
    await createClient('Juniper Café');
    await scanWithKeyboard('MG-101-SAGE');
    await scanWithKeyboard('MG-101-OAT');
    await expect(page.getByLabel('Total $240.00', {exact: true})).toBeVisible();
  });

  await test.step('scan for the second buyer while choosing euros', async () => {
    await device.pressButton('1 open');
    await device.pressButton('New quotation');
    await createClient('Maison Bleue');
    await device.pressButton('Currency, USD');
    await scanWithKeyboard('TP-121-CHARCOAL');
    await expect(device.getByText('For Maison Bleue')).toBeVisible();
    await page.getByRole('radio', {name: 'EUR'}).click();
    await page.getByLabel(/^Total €/).waitFor();
  });

  await test.step('restart the app, and agree a price with the first buyer', async () => {
    await device.restartApp();
    await device.pressButton(/^Juniper Café/);
    await device.pressButton('Discount, Everyday Mug Sage');
    await page.getByRole('radio', {name: 'Agreed price'}).click();
    await page.getByLabel('Agreed price (USD)').fill('9.25');
    await device.pressButton('Apply');
  });

  await test.step('sign and submit both, then reconnect', async () => {
    await signAndSubmit('Maya Ortiz');
    await device.pressButton(/^Maison Bleue/);
    await signAndSubmit('Luc Martin');
    await device.setConnection('wifi');
    await expect(page.getByRole('button', {name: /RT-.*Submitted/})).toHaveCount(2);
  });

  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('quotations');
  const rows = backOffice.page.getByRole('row');
  await expect(rows.filter({hasText: 'Juniper Café'})).toHaveText([/231\.00/]);
  await expect(rows.filter({hasText: 'Maison Bleue'})).toHaveText([/117\.60/]);
});
