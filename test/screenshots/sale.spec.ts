import logins from '../../dev/logins.json';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './captureScreen';

test('from sign-in to a signed quotation', async ({device, page}) => {
  await captureScreen(page, 'sign-in');
  await device.signIn(logins[0]);
  await device.getByText('ready for offline use').waitFor();
  await captureScreen(page, 'home');

  await device.pressButton(/^Catalog/);
  await captureScreen(page, 'catalog');
  const searchField = page.getByPlaceholder('Name, code or tag');
  for (const [index, code] of ['MG-101-SAGE', 'PT-122-OAT', 'TP-121-CHARCOAL'].entries()) {
    await searchField.fill(code);
    await searchField.press('Enter');
    await device.getByText(`Cart (${index + 1})`).waitFor();
  }
  await captureScreen(page, 'catalog-after-scan');
  await device.getByText(/^Added /).waitFor({state: 'hidden'});

  await searchField.fill('everyday');
  await device.pressButton(/^Everyday Mug/);
  await captureScreen(page, 'product');

  await device.pressButton('Back');
  await device.pressButton(/Cart \(3\)/);
  await device.pressButton('Choose client');
  await captureScreen(page, 'client-picker');
  await device.pressButton(/Harbour House Hotel/);
  await captureScreen(page, 'cart');

  await device.pressButton('Review and sign');
  await device.drawSignature();
  await page.getByLabel('Signer name').fill('Maya Ortiz');
  await captureScreen(page, 'signature');

  await device.pressButton('Accept');
  await expect(page.getByTestId('pdf-view')).toContainText('Maya Ortiz');
  await captureScreen(page, 'quotation-preview');
});
