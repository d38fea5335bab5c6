import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {TestServer} from '../server/TestServer';
import {expectCartQuantities, openProduct, renderProduct} from '../steps/catalog';
import {chooseOption, pressButton} from '../steps/controls';

describe('quantity', () => {
  test('a typed 13 becomes 24 with a notice when the batch is 12', async () => {
    await renderProduct('Everyday Mug');
    const field = screen.getByLabelText('Quantity of Everyday Mug');

    await userEvent.paste(field, '13');

    expect(field).toHaveDisplayValue('24');
    expect(screen.getByText('Rounded up to 24')).toBeOnTheScreen();
  });

  test('the rounding notice stays when Add is pressed while typing', async () => {
    await renderProduct('Everyday Mug');

    fireEvent.changeText(screen.getByLabelText('Quantity of Everyday Mug'), '13');
    await pressButton(/^Add ·/);

    await screen.findByText(/^Added 24/);
    expect(screen.getByText('Rounded up to 24')).toBeOnTheScreen();
  });

  test('Add uses a quantity that is still being typed', async () => {
    const app = await renderProduct('Everyday Mug');

    fireEvent.changeText(screen.getByLabelText('Quantity of Everyday Mug'), '36');
    await pressButton(/^Add ·/);

    await expectCartQuantities(app, {'MG-101-SAGE': '36'});
  });
});

describe('price', () => {
  test('marks the range that the quantity reaches', async () => {
    await renderProduct('Everyday Mug');

    await userEvent.paste(screen.getByLabelText('Quantity of Everyday Mug'), '156');

    expect(screen.getByRole('button', {name: 'Save 20%'})).toBeSelected();
    expect(screen.getByRole('button', {name: 'Add · $1,248.00'})).toBeOnTheScreen();
  });

  test('counts the quantity in the cart toward the range', async () => {
    await renderProduct('Everyday Mug');
    await userEvent.paste(screen.getByLabelText('Quantity of Everyday Mug'), '60');

    await pressButton('Add · $600.00');

    expect(await screen.findByRole('button', {name: 'Add · $480.00'})).toBeOnTheScreen();
  });

  test('shows a promotion with its end date and the regular price', async () => {
    const server = new TestServer();
    const [promotion] = server.listRows('promotions');
    server.updateRow('promotions', promotion.id, {endAt: new Date(2099, 3, 18).toISOString()});

    await renderProduct('Moon Vase', {server});

    expect(screen.getByText('Ends 17 April 2099')).toBeOnTheScreen();
    expect(screen.getByLabelText('Was $40.00')).toBeOnTheScreen();
  });

  test('follows the chosen currency', async () => {
    await renderProduct('Everyday Mug');

    await chooseOption('USD', 'EUR');

    expect(await screen.findByRole('button', {name: 'Add · €110.40'})).toBeOnTheScreen();
  });

  test('names a currency in which the SKU has no price', async () => {
    await renderProduct('Washed Linen');

    await chooseOption('USD', 'CNY');

    expect(await screen.findByText('No price in CNY')).toBeOnTheScreen();
  });
});

describe('variants', () => {
  test('disables a combination that has no SKU', async () => {
    const server = new TestServer();
    const attributes = [
      {name: 'Color', values: ['Red', 'Blue']},
      {name: 'Size', values: ['Small', 'Large']},
    ];
    server.addProduct({name: 'Jar', attributes}, [
      {combo: {Color: 'Red', Size: 'Small'}},
      {combo: {Color: 'Blue', Size: 'Large'}},
    ]);

    await renderProduct('Jar', {server});

    expect(screen.getByRole('button', {name: 'Large'})).toBeDisabled();
  });

  test('adds several variants in one step', async () => {
    const app = await renderProduct('Everyday Mug');
    await pressButton('Order several variants');

    await pressButton('Increase quantity of Sage');
    fireEvent.changeText(screen.getByLabelText('Quantity of Fjord blue'), '24');
    await pressButton(/^Add \d variant/);

    await expectCartQuantities(app, {'MG-101-SAGE': '12', 'MG-101-FJORD': '24'});
  });

  test('asks before discarding the chosen quantities', async () => {
    await renderProduct('Everyday Mug');
    await pressButton('Order several variants');
    await pressButton('Increase quantity of Sage');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('leads to the cart once it has a line', async () => {
  await renderProduct('Everyday Mug');
  await pressButton(/^Add ·/);

  await pressButton('Cart (1)');

  expect(await screen.findByRole('heading', {name: 'Quote cart'})).toBeOnTheScreen();
});

test('opens a related product', async () => {
  await renderProduct('Everyday Mug');

  await openProduct('Hearth Teapot');

  expect(screen.getByRole('button', {name: 'Add · $100.00'})).toBeOnTheScreen();
});

test('says so when a sync removes the open product', async () => {
  const app = await renderProduct('Moon Vase');

  app.server.removeProduct(app.server.seed.vase.id);
  await app.sync();

  expect(await screen.findByText('No longer in the catalog')).toBeOnTheScreen();
});
