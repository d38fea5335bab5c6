import {screen} from '@testing-library/react-native';

import {TestServer} from '../server/TestServer';
import {fillField, pressButton} from '../steps/controls';
import {renderCart} from '../steps/quotations';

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
