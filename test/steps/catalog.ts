import {act, screen, waitFor} from '@testing-library/react-native';

import {getQuotation} from '../../src/database/quotations';
import {setSerialDevice} from '../../src/features/scanning/scannerSlice';
import {renderApp} from '../support/renderApp';
import {pressButton, pressElement} from './controls';

export async function openCatalog() {
  await pressButton(/^Catalog/);
  await screen.findByTestId('product-list');
}

export async function renderCatalog(options = {}) {
  const app = await renderApp(options);
  await openCatalog();
  return app;
}

export async function openProduct(name) {
  await pressElement(await screen.findByText(name));
  await screen.findByRole('heading', {name});
}

export async function renderProduct(name, options = {}) {
  const app = await renderCatalog(options);
  await openProduct(name);
  return app;
}

export async function startSlideshow() {
  await pressButton('Present');
  await pressButton(/^Start slideshow/);
  await screen.findByRole('button', {name: 'Pause'});
}

export async function connectSerialScanner(app) {
  const {serialScanner} = app.services;
  await act(async () => app.store.dispatch(setSerialDevice(serialScanner.pairedDevices[0])));
  return serialScanner;
}

/** Waits until the stored cart has exactly these quantities, by SKU code and in this order. */
export async function expectCartQuantities(app, expected) {
  await waitFor(async () => {
    const {lines} = await getQuotation(app.db, app.store.getState().cart.activeQuotationId);
    expect(lines.map(line => [line.code, line.qty])).toEqual(Object.entries(expected));
  });
}
