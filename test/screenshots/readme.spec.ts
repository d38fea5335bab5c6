import {writeFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {DEMO_ADMIN} from '../e2e/support/backOfficeFixtures';
import {capturePage} from './support/capturePage';
import {test} from './support/fixtures';
import {fillCart, setQuantity, signInAndDownload} from './support/steps';

const PICTURE_WIDTH = 1000;

test.use({deviceScaleFactor: 2});

/** Lays out `images` in a row and saves them as out/screenshots/readme/<name>.webp. */
async function savePicture(page: Page, name: string, images: Buffer[], cornerRadius: number) {
  await page.setViewportSize({width: PICTURE_WIDTH, height: PICTURE_WIDTH});
  await page.setContent(`<!doctype html>
    <style>
      body { display: flex; gap: 16px; margin: 0; padding: 20px; background: #dfe5ec; }
      img { flex: 1; min-width: 0; border-radius: ${cornerRadius}px; box-shadow: 0 4px 14px #0f172a26; }
    </style>
    ${images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}`);

  // Playwright's own screenshots are PNG or JPEG.
  const session = await page.context().newCDPSession(page);
  const clip = {...(await page.locator('body').boundingBox())!, scale: 1.6};
  const {data} = await session.send('Page.captureScreenshot', {format: 'webp', quality: 85, clip});
  await writeFile(`out/screenshots/readme/${name}.webp`, data, 'base64');
}

test('the pictures of the README', async ({backOffice, device, page}) => {
  await signInAndDownload(device);
  await device.pressButton(/^Quote cart/);
  await fillCart(device);
  const cart = await capturePage(page, 'readme/cart');
  await device.pressButton('Back');
  const home = await capturePage(page, 'readme/home');

  await device.pressButton(/^Catalog/);
  await device.pressButton(/^Category/);
  await device.pressButton(/^Tableware/);
  const catalog = await capturePage(page, 'readme/catalog');
  await device.setScreen('tablet', 'landscape');
  await device.pressButton(/^All products/);
  await device.pressButton('Expand Drinkware');
  await device.pressButton('Expand Coffee & Tea');
  const tablet = await capturePage(page, 'readme/tablet');

  await device.setScreen('phone', 'portrait');
  await page.getByRole('searchbox').fill('Everyday Mug');
  await device.pressButton(/^Everyday Mug/);
  await setQuantity(device, 'Everyday Mug', '48');
  const product = await capturePage(page, 'readme/product');

  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('products');
  const products = await capturePage(backOffice.page, 'readme/products');

  await backOffice.page.goto('about:blank');
  await savePicture(backOffice.page, 'overview', [home, catalog, product, cart], 24);
  await savePicture(backOffice.page, 'tablet', [tablet], 20);
  await savePicture(backOffice.page, 'back-office', [products], 10);
});
