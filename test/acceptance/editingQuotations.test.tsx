import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {TestServer} from '../server/TestServer';
import {OTHER_SALESPERSON} from '../server/users';
import {chooseOption, fillField, pressButton} from '../steps/controls';
import {renderCart, SAGE_MUG_NAME, signCart} from '../steps/quotations';
import {SAGE_MUG_ID} from '../support/factories';

const MUG_QUANTITY = `Quantity of ${SAGE_MUG_NAME}`;
const MUG_DISCOUNT = `Discount, ${SAGE_MUG_NAME}`;

async function applyDiscount(buttonName: string | RegExp, percent: string) {
  await pressButton(buttonName);
  await fillField('Discount (%)', percent);
  await pressButton('Apply');
  await waitFor(() => expect(screen.queryByText('Apply')).not.toBeOnTheScreen());
}

async function applyAgreedPrice(price: string) {
  await chooseOption(MUG_DISCOUNT, 'Agreed price');
  await fillField('Agreed price (USD)', price);
  await pressButton('Apply');
}

describe('discounts', () => {
  test('a line discount applies to the range price of the typed quantity', async () => {
    const server = new TestServer();
    server.updateRow('products', server.seed.mug.id, {minBatch: '1'});
    await renderCart({server});

    await fillField(MUG_QUANTITY, '150');
    expect(await screen.findByText('Sage · $8.00 / pc')).toBeOnTheScreen();
    await applyDiscount(MUG_DISCOUNT, '10');

    expect(await screen.findByLabelText('Total $1,080.00')).toBeOnTheScreen();
  });

  test('an order discount lowers the total and not the subtotal', async () => {
    const server = new TestServer();
    await renderCart({server, items: [{skuId: server.seed.teapot.skus[0].id, qty: '40'}]});

    await applyDiscount(/^Order discount/, '5');

    expect(await screen.findByRole('button', {name: '−$50.00'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Subtotal $1,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $950.00')).toBeOnTheScreen();
  });

  test('an agreed price above the unit price is refused', async () => {
    await renderCart();

    await applyAgreedPrice('10.01');

    expect(screen.getByText('Enter at most $10.00, with up to 4 decimals.')).toBeOnTheScreen();
  });

  test('an agreed price replaces the unit price', async () => {
    await renderCart();

    await applyAgreedPrice('9,25');

    expect(await screen.findByLabelText('Total $111.00')).toBeOnTheScreen();
  });

  test('another currency says that it would clear an agreed price', async () => {
    await renderCart();
    await applyAgreedPrice('9.25');

    await pressButton('Currency, USD');

    await waitFor(() =>
      expect(screen.getByRole('radio', {name: /^CNY/})).toHaveTextContent(/Clears the agreed/),
    );
  });

  test('turning discounts off locks the fields and resets an open draft, with a notice', async () => {
    const app = await renderCart();
    await applyDiscount(MUG_DISCOUNT, '10');
    await applyDiscount(/^Order discount/, '5');

    app.server.updateCompany({allowDiscountEdit: false});
    await app.sync();

    expect(await screen.findByText(/Your company turned discounts off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: MUG_DISCOUNT})).toBeDisabled();
    expect(screen.getByRole('button', {name: /^Order discount/})).toBeDisabled();
    expect(screen.getByLabelText('Subtotal $120.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $120.00')).toBeOnTheScreen();
  });
});

describe('lines', () => {
  test('the price break hint raises the quantity in one tap', async () => {
    await renderCart();

    await pressButton('Add 96 more for $8.00 each');

    expect(await screen.findByLabelText('Total $864.00')).toBeOnTheScreen();
  });

  test('Undo restores a removed line with its discount', async () => {
    await renderCart();
    await applyDiscount(MUG_DISCOUNT, '10');
    await pressButton(`10% off, ${SAGE_MUG_NAME}`);
    await pressButton('Remove');
    await screen.findByText('The cart is empty');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Total $108.00')).toBeOnTheScreen();
  });

  test('closing a line with a typed note asks first', async () => {
    await renderCart();
    await pressButton(MUG_DISCOUNT);
    await fillField('Note on this item', 'Gift boxes');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a line without a price in the currency prevents signing until it is removed', async () => {
    const server = new TestServer();
    await renderCart({
      server,
      items: [{skuId: SAGE_MUG_ID}, {skuId: server.seed.linen.skus[0].id}],
    });

    await chooseOption('Currency, USD', 'CNY');

    expect(await screen.findByText('No price in CNY')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Total .*¥864.00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Review and sign'})).toBeDisabled();
    await pressButton('Remove, Washed Linen');
    expect(
      await screen.findByRole('button', {name: 'Review and sign', disabled: false}),
    ).toBeOnTheScreen();
  });

  test('a synced price change reprices the draft, with a notice', async () => {
    const app = await renderCart();

    app.server.updateRow('skus', SAGE_MUG_ID, {prices: [{currency: 'USD', amount: '11.00'}]});
    await app.sync();

    expect(
      await screen.findByText(`${SAGE_MUG_NAME} is now $11.00 (was $10.00).`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $132.00')).toBeOnTheScreen();
  });

  test('several notices are listed together and dismissed at once', async () => {
    const app = await renderCart();
    app.server.updateRow('skus', SAGE_MUG_ID, {prices: [{currency: 'USD', amount: '11.00'}]});
    app.server.updateRow('products', app.server.seed.mug.id, {minBatch: '10'});
    await app.sync();

    await pressButton('Review');
    expect(screen.getByText(/The quantity is now 20\./)).toBeOnTheScreen();
    await pressButton('Got it');

    await waitFor(() =>
      expect(screen.queryByText('This draft has 2 changes.')).not.toBeOnTheScreen(),
    );
  });

  test('a failed save is shown and leaves the draft unchanged', async () => {
    const app = await renderCart();
    app.services.sqlite.failStatements(/replace into "quotations"/);

    await pressButton(`Increase quantity of ${SAGE_MUG_NAME}`);

    expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText(MUG_QUANTITY)).toHaveDisplayValue('12');
  });
});

describe('a quantity that is still being typed', () => {
  async function typeQuantity() {
    await renderCart();
    fireEvent.changeText(screen.getByLabelText(MUG_QUANTITY), '36');
  }

  test.each(['Back', 'Save draft'])('is saved once after %s', async buttonName => {
    await typeQuantity();

    await pressButton(buttonName);

    expect(await screen.findByText('$360.00')).toBeOnTheScreen();
  });

  test('is saved when the keyboard hides', async () => {
    await typeQuantity();

    await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(await screen.findByLabelText('Total $360.00')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('a change survives a restart without a save', async () => {
    const app = await renderCart();
    await pressButton(`Increase quantity of ${SAGE_MUG_NAME}`);
    await screen.findByLabelText('Total $240.00');

    await app.restart();
    await pressButton(/^Quote cart/);

    expect(await screen.findByLabelText('Total $240.00')).toBeOnTheScreen();
  });

  test('the notes, terms and validity reach the PDF', async () => {
    const {services} = await renderCart();
    await pressButton('Notes and terms');
    await fillField('Notes', 'Deliver before Easter.');
    await pressButton('Valid until');
    fireEvent(screen.getByTestId('date-picker'), 'change', '2099-05-01');
    await pressButton('Done');
    await pressButton('Apply');

    await signCart();

    expect(services.pdfRenderer.renderedDocuments[0].html).toMatch(
      /1 May 2099.*Deliver before Easter\..*Payment within 30 days\./s,
    );
  });

  test('deleting a draft asks, then empties the cart', async () => {
    await renderCart();
    await pressButton('More');
    await pressButton('Delete draft');

    await pressButton('Delete');

    expect(await screen.findByText('The cart is empty')).toBeOnTheScreen();
  });

  async function renderReassignedCart() {
    const app = await renderCart();
    app.server.assignClient(app.server.listRows('clients')[0].id, OTHER_SALESPERSON.id);
    await app.sync();
  }

  test('the draft of a reassigned client is read-only', async () => {
    await renderReassignedCart();

    expect(await screen.findByText(/the draft is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(MUG_QUANTITY)).not.toBeOnTheScreen();
  });

  test('the duplicate of a reassigned client’s draft has no client', async () => {
    await renderReassignedCart();

    await pressButton('Duplicate');

    expect(await screen.findByRole('button', {name: 'Choose client'})).toBeOnTheScreen();
  });
});
