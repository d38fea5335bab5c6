import {Skia} from '@shopify/react-native-skia';
import {screen, waitFor} from '@testing-library/react-native';

import {renderProduct} from '../steps/catalog';
import {pressButton} from '../steps/controls';

async function shareOpenProduct(app) {
  const {sharedFiles} = app.services.share;
  const expectedCount = sharedFiles.length + 1;
  await waitFor(() => expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled());
  await pressButton('Share');
  await waitFor(() => expect(sharedFiles).toHaveLength(expectedCount));
  const sharedFile = sharedFiles.at(-1);
  return {...sharedFile, bytes: Buffer.from(await sharedFile.content.arrayBuffer())};
}

function decodeImage(bytes) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

test('the share sheet gets an image, and the name and price as text', async () => {
  const app = await renderProduct('Everyday Mug');
  await app.goOffline();

  const {message, bytes} = await shareOpenProduct(app);

  expect(message).toBe(
    'Everyday Mug · Sage\n日常马克杯 · MG-101-SAGE\n$10.00 · per pc · sold by 12',
  );
  expect(decodeImage(bytes).width()).toBe(1080);
});

test('the price is drawn into the image', async () => {
  const app = await renderProduct('Hearth Teapot');
  const original = await shareOpenProduct(app);

  const [sku] = app.server.seed.teapot.skus;
  app.server.updateRow('skus', sku.id, {prices: [{currency: 'USD', amount: '26.00'}]});
  await app.sync();
  await screen.findByText('Add · $104.00');
  const repriced = await shareOpenProduct(app);

  expect(repriced.bytes.equals(original.bytes)).toBe(false);
});

test('a range price is shared with the quantity that it requires', async () => {
  const app = await renderProduct('Everyday Mug');
  await pressButton('108 and up');

  const {message} = await shareOpenProduct(app);

  expect(message).toContain('$8.00 · per pc · sold by 12 · 108 and up');
});

test('a product without a photo is shared as its caption alone', async () => {
  const app = await renderProduct('Washed Linen');

  const image = decodeImage((await shareOpenProduct(app)).bytes);

  expect(image.height()).toBeLessThan(image.width());
});

test('a failure to write the image is reported', async () => {
  const app = await renderProduct('Everyday Mug');
  jest.spyOn(app.services.files, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share');

  expect(await screen.findByText('Couldn’t share this product')).toBeOnTheScreen();
});
