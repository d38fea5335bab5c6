import {screen} from '@testing-library/react-native';

import {TestServer} from '../server/TestServer';
import {chooseOption, fillField, pressButton} from '../steps/controls';
import {createClientInPicker, renderCart} from '../steps/quotations';

async function renderClientPicker() {
  const server = new TestServer();
  server.addClient({name: 'Harbor Hotel'});
  server.addClient({name: 'Fern Shop', active: false});
  await renderCart({server, client: null});
  await pressButton(/^Choose client/);
  await screen.findByText('Harbor Hotel');
}

test('does not offer an inactive client', async () => {
  await renderClientPicker();

  expect(screen.queryByText('Fern Shop')).not.toBeOnTheScreen();
});

test('offers the existing client for a name that differs only in its legal form', async () => {
  await renderClientPicker();

  await fillField('Search, or type a new name', 'Harbor Hotel Ltd');

  expect(screen.getByRole('button', {name: /^Harbor Hotel/})).toBeOnTheScreen();
});

test('refuses a name above the length limit', async () => {
  await renderClientPicker();

  await fillField('Search, or type a new name', 'x'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Create/})).not.toBeOnTheScreen();
});

test('the cart shows a client that was edited from its menu', async () => {
  await renderCart();
  await pressButton('More');
  await pressButton('Edit client');

  await fillField('Client name', 'Harbor Hotel Group');
  await pressButton('Save client');

  expect(await screen.findByLabelText('Change client, Harbor Hotel Group')).toBeOnTheScreen();
});

test('a cart without a client gets one from the catalog', async () => {
  await renderCart({client: null});
  await pressButton('Add products');

  await pressButton('Switch draft, No client yet, $120.00');
  await pressButton('Choose client');
  await createClientInPicker('Casa Oliva');

  expect(await screen.findByLabelText('Switch draft, Casa Oliva, $120.00')).toBeOnTheScreen();
});

describe('a second buyer', () => {
  async function replaceCartClient() {
    await renderCart();
    await pressButton('Change client, Harbor Hotel');
    await createClientInPicker('Casa Oliva');
  }

  test('can get a new quotation, while the first buyer keeps the lines', async () => {
    await replaceCartClient();

    await pressButton('Start a new quotation');
    await screen.findByText('The cart is empty');
    await chooseOption('2 open', /^Harbor Hotel/);

    expect(await screen.findByLabelText('Total $120.00')).toBeOnTheScreen();
  });

  test('can take over the lines', async () => {
    await replaceCartClient();

    await pressButton('Move these items to them');

    await screen.findByRole('button', {name: 'Change client, Casa Oliva'});
    expect(screen.getByLabelText('Total $120.00')).toBeOnTheScreen();
  });

  test('is started in the catalog, and receives the next product', async () => {
    await renderCart();
    await pressButton('Add products');

    await pressButton('Switch draft, Harbor Hotel, $120.00');
    await pressButton('New quotation');
    await createClientInPicker('Casa Oliva');
    await pressButton('Add Hearth Teapot');

    expect(await screen.findByLabelText('Switch draft, Casa Oliva, $100.00')).toBeOnTheScreen();
  });
});
