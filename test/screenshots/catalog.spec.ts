import {test} from './support/fixtures';
import {
  chooseOption,
  dismissToast,
  searchFor,
  setQuantity,
  signInAndDownload,
} from './support/steps';

test('catalog and product', async ({device, page, recorder}) => {
  await signInAndDownload(device);
  await device.pressButton(/^Catalog/);
  await device.pressButton('Add Brass Candlesticks, Pair');
  await recorder.capturePhone('catalog-added');
  await dismissToast(device, 'Added');
  await recorder.captureProfiles('catalog');
  await recorder.captureModal(/^Switch draft/, 'catalog-drafts');
  await recorder.captureModal(/^Category/, 'catalog-categories');
  await recorder.captureModal('Sort by', 'catalog-sort');
  await recorder.captureModal('View as', 'catalog-display-modes');
  await chooseOption(device, 'View as', 'Large photos');
  await recorder.capturePhone('catalog-large');
  await chooseOption(device, 'View as', 'List');
  await recorder.captureProfiles('catalog-list');
  await searchFor(device, 'umbrella');
  await recorder.capturePhone('catalog-no-results');

  await searchFor(device, 'mug');
  await device.pressButton('Add Fluted Latte Mug');
  await recorder.captureProfiles('sku-picker');
  await device.pressButton('Order several variants');
  await device.pressButton('Increase quantity of Chalk');
  await recorder.captureProfiles('variant-order');
  await device.pressButton('Close');
  await recorder.capturePhone('variant-order-discard');
  await device.pressButton('Discard');

  await device.pressButton(/^Everyday Mug/);
  await setQuantity(device, 'Everyday Mug', '156');
  await recorder.captureProfiles('product');
  await recorder.captureModal('USD', 'product-currency');
  await page.getByRole('button', {name: /^Harbor Round Mug/}).scrollIntoViewIfNeeded();
  await recorder.capturePhone('product-scrolled');
  await device.pressButton('View full screen');
  await recorder.captureProfiles('product-photos');
});

test('scanning and presenting', async ({device, page, recorder}) => {
  await signInAndDownload(device);
  await device.setConnection('offline');
  await device.pressButton(/^Catalog/);
  await recorder.capturePhone('catalog-offline');

  await device.pressButton('Scan a barcode');
  await recorder.captureProfiles('camera');
  await device.scanCode('4006381333931');
  await recorder.capturePhone('camera-unknown-code');
  await device.getByText(/^No product/).waitFor({state: 'hidden'});
  await device.scanCode('MG-101');
  await recorder.capturePhone('camera-several-matches');
  await device.pressButton('Close');
  await page.evaluate(() => window.device.failCamera());
  await recorder.capturePhone('camera-error');
  await device.pressButton('Back');
  await page.evaluate(() => (window.device.services.cameraPermission.status = 'denied'));
  await device.pressButton('Scan a barcode');
  await recorder.capturePhone('camera-denied');
  await device.pressButton('Back');

  await device.pressButton('Present');
  await recorder.capturePhone('catalog-present');
  await device.pressButton(/^Start slideshow/);
  await device.pressButton('Pause');
  await recorder.captureProfiles('slideshow');
  await recorder.captureModal('5 s', 'slideshow-interval');
  await device.pressButton('Start presentation mode');
  await device.pressButton('Back');
  await recorder.capturePhone('catalog-presentation');
});
