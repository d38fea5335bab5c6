import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {TestServer} from '../server/TestServer';
import {expectCartQuantities, renderCatalog, startSlideshow} from '../steps/catalog';
import {pressButton} from '../steps/controls';
import {renderCart} from '../steps/quotations';

Dimensions.set({window: {width: 1180, height: 820, scale: 2, fontScale: 1}});

test('the cart adds a product that is related to its last line', async () => {
  const server = new TestServer();
  server.updateRow('products', server.seed.mug.id, {relatedIds: [server.seed.teapot.id]});
  const app = await renderCart({server});

  await pressButton('Add Hearth Teapot');

  await expectCartQuantities(app, {'MG-101-SAGE': '12', 'PT-122': '4'});
});

test('the cart shows the client’s fields, except the hidden ones', async () => {
  const custom = {phone: '+351 555 0100', email: 'maria@harbor.example'};

  await renderCart({client: {custom, hiddenKeys: ['email']}});

  expect(screen.getByText(custom.phone)).toBeOnTheScreen();
  expect(screen.queryByText(custom.email)).not.toBeOnTheScreen();
});

test('the signer sees the lines beside the signature area', async () => {
  await renderCart();

  await pressButton('Review and sign');
  await screen.findByLabelText('Signature area');

  expect(screen.getByText('12 pc')).toBeOnTheScreen();
});

test('a slide describes its product', async () => {
  const server = new TestServer();
  server.updateRow('products', server.seed.mug.id, {description: 'Speckled stoneware.'});
  await renderCatalog({server});

  await startSlideshow();

  expect(await screen.findByText('Speckled stoneware.')).toBeOnTheScreen();
});
