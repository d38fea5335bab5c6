import logins from '../../../dev/logins.json';
import type {DevicePage} from '../../e2e/support/DevicePage';

export const [SALESPERSON, NEW_SALESPERSON] = logins;

export async function signInAndDownload(device: DevicePage, login = SALESPERSON) {
  await device.signIn(login);
  await device.getByText('ready for offline use').waitFor({timeout: 90_000});
}

export async function runSync(device: DevicePage) {
  await device.page.evaluate(() => window.device.services.backgroundFetch.runTask());
}

export async function dismissToast(device: DevicePage, text: string | RegExp) {
  await device.page.getByRole('alert').filter({hasText: text}).click();
}

export async function chooseOption(device: DevicePage, menuName: string | RegExp, name: string) {
  await device.pressButton(menuName);
  await device.page.getByRole('radio', {name}).click();
}

export async function searchFor(device: DevicePage, query: string) {
  await device.page.getByRole('searchbox').fill(query);
}

export async function setQuantity(device: DevicePage, productName: string, qty: string) {
  const field = device.page.getByRole('textbox', {name: `Quantity of ${productName}`});
  await field.fill(qty);
  await field.press('Enter');
}

/** Scans with the camera from the cart, and returns there. */
export async function scanIntoCart(device: DevicePage, skuCodes: string[]) {
  await device.pressButton('Scan');
  await device.getByText(/^Hold a barcode/).waitFor();
  for (const skuCode of skuCodes) {
    await device.scanCode(skuCode);
    await dismissToast(device, 'Added');
  }
  await device.pressButton('Done');
}

/** Fills the open, empty cart with three discounted lines for Casa Oliva. */
export async function fillCart(device: DevicePage) {
  await scanIntoCart(device, ['MG-101-SAGE', 'TP-121-CHARCOAL', 'TX-601-NATURAL']);
  await device.pressButton('Choose client');
  await device.pressButton(/^Casa Oliva/);
  await setQuantity(device, 'Everyday Mug', '156');
  await setQuantity(device, 'Hearth Teapot', '20');
  await setQuantity(device, 'Washed Linen', '27.5');
  await device.pressButton(/^Discount, Everyday Mug/);
  await device.pressButton('10%');
  await device.pressButton('Apply');
  await device.pressButton(/^Order discount/);
  await device.pressButton('5%');
  await device.pressButton('Apply');
}

export async function acceptSignature(device: DevicePage) {
  await device.pressButton('Accept');
  await waitForPdf(device);
}

export async function waitForPdf(device: DevicePage) {
  await device.page.getByTestId('pdf-view').filter({hasText: /\w/}).waitFor();
}
