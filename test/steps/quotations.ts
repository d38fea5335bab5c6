import {act, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import type {Client} from '../../src/api/types';
import type {CartItem} from '../../src/domain/draftLines';
import {cartApi} from '../../src/features/cart/cartApi';
import {TestServer} from '../server/TestServer';
import {SAGE_MUG_ID} from '../support/factories';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton} from './controls';

export const SAGE_MUG_NAME = 'Everyday Mug, Sage';

type CartOptions = {server?: TestServer; client?: Partial<Client> | null; items?: CartItem[]};

/** Renders the app on the cart. By default it holds 12 sage mugs ($120.00) for Harbor Hotel. */
export async function renderCart({
  server = new TestServer(),
  client = {},
  items = [{skuId: SAGE_MUG_ID}],
}: CartOptions = {}) {
  const clientId = client && server.addClient({contact: 'Maria Silva', ...client}).id;
  const app = await renderApp({server});
  await act(async () => {
    await app.store.dispatch(cartApi.endpoints.startDraft.initiate(clientId));
    await app.store.dispatch(cartApi.endpoints.addCartItems.initiate(items));
  });
  await pressButton(/^Quote cart/);
  await screen.findByRole('button', {name: 'Review and sign'});
  return app;
}

export async function createClientInPicker(name: string) {
  await fillField('Search, or type a new name', name);
  await pressButton(/^Create/);
}

export async function drawSignature() {
  await screen.findByLabelText('Signature area');
  const gesture = createGestureController('signature-gesture');
  act(() => {
    gesture.begin({x: 40, y: 200});
    gesture.activate({x: 40, y: 200});
    gesture.update({x: 160, y: 80});
    gesture.update({x: 320, y: 220});
    gesture.end();
  });
}

/** Goes from the cart to the preview of the signed PDF. */
export async function signCart() {
  await pressButton('Review and sign');
  await drawSignature();
  await pressButton('Accept');
  await screen.findByTestId('pdf-view');
}

/** Goes from the preview to the Quotations list. */
export async function submitQuotation() {
  await pressButton('Submit');
  await pressButton('Submit quotation');
  await screen.findByText('Quotation queued');
}
