import {screen, waitFor} from '@testing-library/react-native';

import {TestServer} from '../server/TestServer';
import {ADMIN} from '../server/users';
import {fillField, pressButton} from '../steps/controls';
import {renderCart, SAGE_MUG_NAME, signCart, submitQuotation} from '../steps/quotations';
import {buildQuotation, buildQuoteLine} from '../support/factories';
import {renderApp} from '../support/renderApp';

function addQuotation(server: TestServer, clientName: string, values = {}) {
  const clientId = server.addClient({name: clientName}).id;
  const clientSnapshot = {name: clientName, contact: '', fields: []};
  return server.saveRow('quotations', buildQuotation({clientId, clientSnapshot, ...values}));
}

async function renderQuotations(server: TestServer) {
  const app = await renderApp({server});
  await pressButton(/^Quotations/);
  return app;
}

test('the status filter and the search narrow the list together', async () => {
  const server = new TestServer();
  addQuotation(server, 'Harbor Hotel', {status: 'shipped'});
  addQuotation(server, 'Maison Verte');
  await renderQuotations(server);

  await pressButton('Shipped 1');
  await waitFor(() => expect(screen.queryByText('Maison Verte')).not.toBeOnTheScreen());
  expect(screen.getByText('Harbor Hotel')).toBeOnTheScreen();
  await fillField('Number or client', 'maison');

  expect(await screen.findByText('No matching quotations')).toBeOnTheScreen();
});

test('the detail shows a decision of the back office after a sync', async () => {
  const server = new TestServer();
  const quotation = addQuotation(server, 'Harbor Hotel');
  const app = await renderQuotations(server);
  await pressButton(/^Harbor Hotel/);
  await screen.findByText('Signed by Maria Silva');

  server.changeQuotationStatus(quotation.id, 'rejected', 'Sage is sold out until May.');
  await app.sync();

  expect(await screen.findByText('Sage is sold out until May.')).toBeOnTheScreen();
});

test('Reorder starts a draft for the client at today’s prices and says what changed', async () => {
  const server = new TestServer();
  addQuotation(server, 'Harbor Hotel', {
    status: 'shipped',
    lines: [buildQuoteLine({unitPrice: '9.00'})],
  });
  await renderQuotations(server);
  await pressButton(/^Harbor Hotel/);

  await pressButton('Reorder');

  expect(await screen.findByText(`${SAGE_MUG_NAME} is now $10.00 (was $9.00).`)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Change client, Harbor Hotel'})).toBeOnTheScreen();
});

test('an administrator reads a salesperson’s quotation and its PDF, with no other action', async () => {
  const salespersonApp = await renderCart();
  await signCart();
  await submitQuotation();
  await salespersonApp.sync();
  screen.unmount();
  const {services} = await renderApp({server: salespersonApp.server, user: ADMIN});

  await pressButton(/^Submitted quotations/);
  await pressButton(/· Lin Wei$/);
  await screen.findByLabelText('Salesperson Lin Wei');
  expect(screen.queryByRole('button', {name: 'Duplicate'})).not.toBeOnTheScreen();
  await pressButton('View PDF');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  expect(services.pdfRenderer.renderedDocuments).toEqual([]);
});
