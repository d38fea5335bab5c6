import {act, fireEvent, screen} from '@testing-library/react-native';

import {cartApi} from '../../src/features/cart/cartApi';
import {TestServer} from '../server/TestServer';
import {connectSerialScanner, openProduct, renderCatalog, startSlideshow} from '../steps/catalog';
import {pressButton} from '../steps/controls';

/** Opens the catalog with a cart for Harbor Hotel, and starts presentation mode. */
async function renderPresentation({hidesPrices = false} = {}) {
  const server = new TestServer();
  const client = server.addClient({name: 'Harbor Hotel'});
  const app = await renderCatalog({server});
  await act(() => app.store.dispatch(cartApi.endpoints.startDraft.initiate(client.id)));
  await pressButton('Add Hearth Teapot');
  await screen.findByRole('button', {name: 'Cart (1)'});

  await pressButton('Present');
  fireEvent(screen.getByRole('switch'), 'valueChange', hidesPrices);
  await pressButton(/^Start presentation mode/);
  return app;
}

function holdLock() {
  fireEvent(screen.getByRole('button', {name: 'Leave presentation mode'}), 'longPress');
}

test('hides the client, the cart and the way back', async () => {
  await renderPresentation();

  expect(
    screen.queryByText(/Harbor Hotel|Cart/, {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Back|in the cart/})).not.toBeOnTheScreen();
});

test('hides prices in the catalog, on a product and in the slideshow', async () => {
  await renderPresentation({hidesPrices: true});
  expect(screen.queryByText(/\$|% off/)).not.toBeOnTheScreen();

  await openProduct('Moon Vase');
  expect(screen.queryByText(/\$|% off/)).not.toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Start slideshow');
  await screen.findByText('1 of 3');
  expect(screen.queryByText(/\$|% off/)).not.toBeOnTheScreen();
});

test('the toast of a scan does not name the client', async () => {
  const scanner = await connectSerialScanner(await renderPresentation());

  await act(async () => scanner.scan('2000001010013'));

  expect(await screen.findByText(/Everyday Mug, Sage/)).toBeOnTheScreen();
  expect(screen.queryByText(/Harbor Hotel/)).not.toBeOnTheScreen();
});

test('the toast of a scan does not show the quantity that the cart already held', async () => {
  const scanner = await connectSerialScanner(await renderPresentation());

  await act(async () => scanner.scan('PT-122'));

  expect(await screen.findByText('Added 4 × Hearth Teapot')).toBeOnTheScreen();
  expect(screen.queryByText(/in the cart/)).not.toBeOnTheScreen();
});

test('a short press on the lock does not end it', async () => {
  await renderPresentation();

  await pressButton('Leave presentation mode');

  expect(screen.getByRole('button', {name: 'Leave presentation mode'})).toBeOnTheScreen();
});

test('a restart does not end it', async () => {
  const app = await renderPresentation();

  await app.restart();

  expect(await screen.findByRole('button', {name: 'Leave presentation mode'})).toBeOnTheScreen();
});

test('a long press on the lock restores the way to Home', async () => {
  await renderPresentation();

  holdLock();
  await pressButton('Back');

  expect(await screen.findByRole('button', {name: /^Clients/})).toBeOnTheScreen();
});

test('locking the slideshow keeps it playing', async () => {
  await renderCatalog();
  await startSlideshow();

  await pressButton('Start presentation mode');

  expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});
