import {screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../steps/controls';
import {renderCart} from '../steps/quotations';
import {renderApp} from '../support/renderApp';

/** Renders Home with a draft in the cart, while documents and quotations cannot be read. */
async function renderHomeWithFailingReads() {
  const app = await renderCart();
  app.services.sqlite.failStatements(/^select.*from "(documents|quotations)"/s);
  await app.restart();
  await screen.findByRole('button', {name: 'Try again'});
  return app;
}

test.each(['Quote cart', 'Quotations', 'Library'])(
  'the %s tile says that its read failed',
  async title => {
    await renderHomeWithFailingReads();

    const tile = screen.getByRole('button', {name: new RegExp(`^${title}`)});

    expect(tile).toHaveTextContent(/Couldn’t load/);
  },
);

test('Try again on Home reloads the tiles', async () => {
  const app = await renderHomeWithFailingReads();
  app.services.sqlite.failStatements(null);

  await pressButton('Try again');

  expect(await screen.findByText('1 item · $120.00')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t load')).not.toBeOnTheScreen();
});

test('a tile that failed alone can be reloaded', async () => {
  const app = await renderApp();
  app.services.sqlite.failStatements(/^select \* from "documents"/);
  await app.restart();
  await screen.findByText('Couldn’t load');
  app.services.sqlite.failStatements(null);

  await pressButton('Reload Library');

  const tile = screen.getByRole('button', {name: /^Library/});
  await waitFor(() => expect(tile).toHaveTextContent(/None yet/));
});

test('a cart that cannot be read reports no failed save', async () => {
  await renderHomeWithFailingReads();

  await pressButton(/^Quote cart/);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
});
