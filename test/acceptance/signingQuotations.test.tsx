import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {countUnsentWork} from '../../src/database/unsentWork';
import {OTHER_SALESPERSON} from '../server/users';
import {chooseOption, fillField, pressButton} from '../steps/controls';
import {
  createClientInPicker,
  drawSignature,
  renderCart,
  SAGE_MUG_NAME,
  signCart,
  submitQuotation,
} from '../steps/quotations';
import {SAGE_MUG_ID} from '../support/factories';
import {renderApp} from '../support/renderApp';

async function syncNewMugPrice(app) {
  app.server.updateRow('skus', SAGE_MUG_ID, {prices: [{currency: 'USD', amount: '11.00'}]});
  await app.sync();
}

/** Goes from the client picker to the preview. */
async function signAsNewClient() {
  await createClientInPicker('Casa Oliva');
  await drawSignature();
  await fillField('Signer name', 'Ana Oliva');
  await pressButton('Accept');
}

describe('signing', () => {
  test('Accept is disabled while the canvas is empty', async () => {
    await renderCart();
    await pressButton('Review and sign');
    await drawSignature();
    expect(screen.getByRole('button', {name: 'Accept'})).toBeEnabled();

    await pressButton('Clear');

    expect(screen.getByRole('button', {name: 'Accept'})).toBeDisabled();
  });

  test('Accept asks for the name of the signer', async () => {
    await renderCart({client: {contact: ''}});
    await pressButton('Review and sign');
    await drawSignature();

    await pressButton('Accept');

    expect(await screen.findByText('Enter the name of the person signing.')).toBeOnTheScreen();
  });

  test('a quantity that is still being typed is part of what is signed', async () => {
    await renderCart();
    fireEvent.changeText(screen.getByLabelText(`Quantity of ${SAGE_MUG_NAME}`), '36');

    await pressButton('Review and sign');
    await screen.findByLabelText('Signature area');

    expect(await screen.findByText('$360.00')).toBeOnTheScreen();
  });

  test('a price that syncs while the client signs does not change the quotation', async () => {
    const app = await renderCart();
    await pressButton('Review and sign');
    await drawSignature();

    await syncNewMugPrice(app);
    await pressButton('Accept');
    await submitQuotation();
    await app.sync();

    expect(app.server.listRows('quotations')).toMatchObject([{total: '120.00'}]);
  });

  test('leaving Signature applies a price that synced meanwhile', async () => {
    const app = await renderCart();
    await pressButton('Review and sign');
    await screen.findByLabelText('Signature area');
    await syncNewMugPrice(app);

    await pressButton('Back');

    expect(await screen.findByLabelText('Total $132.00')).toBeOnTheScreen();
  });

  test('editing a signed quotation asks, then deletes the signature and the PDF', async () => {
    const app = await renderCart();
    await signCart();

    await pressButton('Edit');
    await pressButton('Clear signature and edit');

    expect(await screen.findByRole('button', {name: 'Review and sign'})).toBeOnTheScreen();
    expect(app.services.files.listPaths().filter(path => path.includes('/quotations/'))).toEqual(
      [],
    );
  });

  test('a signed quotation of a reassigned client keeps its signature after Edit', async () => {
    const app = await renderCart();
    await signCart();
    app.server.assignClient(app.server.listRows('clients')[0].id, OTHER_SALESPERSON.id);
    await app.sync();

    await pressButton('Edit');
    await pressButton('Clear signature and edit');

    expect(await screen.findByText('This quotation can no longer be changed')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  test('of a draft is shared under its number, in the chosen language', async () => {
    const {services} = await renderCart();
    await pressButton('More');
    await pressButton(/^Preview PDF/);
    await chooseOption('PDF language, English', '中文');
    await screen.findByRole('button', {name: 'PDF language, 中文'});
    await screen.findByTestId('pdf-view');

    await pressButton('Share');

    const [sharedFile] = services.share.sharedFiles;
    expect(sharedFile.fileName).toMatch(/^LW-\d{8}-001\.pdf$/);
    expect(await sharedFile.content.text()).toContain('草稿');
  });

  test('of a signed quotation is rendered once', async () => {
    const {services} = await renderCart();
    await signCart();
    await submitQuotation();

    await pressButton(/^Harbor Hotel/);
    await pressButton('View PDF');
    await screen.findByTestId('pdf-view');

    expect(services.pdfRenderer.renderedDocuments).toHaveLength(1);
  });
});

describe('after the signed PDF fails to print', () => {
  async function signWithFailingPrinter() {
    const app = await renderCart();
    app.services.pdfRenderer.error = new Error('Conversion timed out');
    await pressButton('Review and sign');
    await drawSignature();
    await pressButton('Accept');
    await screen.findByText(/^The PDF couldn’t be prepared/);
    return app;
  }

  test('Try again prints it without a new signature', async () => {
    const {services} = await signWithFailingPrinter();

    services.pdfRenderer.error = null;
    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('the quotation is submitted, and its PDF counts as unsent', async () => {
    const app = await signWithFailingPrinter();

    await submitQuotation();
    await app.sync();

    expect(app.server.listRows('quotations')).toMatchObject([{total: '120.00', pdfUrl: null}]);
    expect(await countUnsentWork(app.db)).toEqual({clients: 0, quotations: 0, pdfs: 1});
    expect(app.store.getState().sync.pushFailures).toEqual([]);
  });

  test('a later sync prints and uploads it', async () => {
    const app = await signWithFailingPrinter();
    await submitQuotation();
    await screen.findByText('Submitted');

    app.services.pdfRenderer.error = null;
    await app.restart();

    await waitFor(() =>
      expect(app.server.listRows('quotations')).toMatchObject([{pdfUrl: expect.any(String)}]),
    );
  });
});

describe('submitting', () => {
  test('an offline submission is queued, and is submitted after reconnecting', async () => {
    const app = await renderCart();
    await app.goOffline();
    await signCart();

    await submitQuotation();
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    await app.goOnline();

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(app.server.listRows('quotations')).toMatchObject([
      {total: '120.00', signerName: 'Maria Silva', pdfUrl: expect.any(String)},
    ]);
  });

  test.each([
    ['the visible address', [], 'maria@harbor.example'],
    ['no hidden address', ['email'], null],
  ])('the email copy goes to %s of the client', async (_name, hiddenKeys, copyRecipientEmail) => {
    const app = await renderCart({client: {custom: {email: 'maria@harbor.example'}, hiddenKeys}});
    await signCart();

    await submitQuotation();
    await app.sync();

    expect(app.server.listRows('quotations')).toMatchObject([{copyRecipientEmail}]);
  });

  test('an invalid address for the email copy is refused', async () => {
    await renderCart({client: {custom: {email: 'maria@harbor.example'}}});
    await signCart();
    await pressButton('Submit');

    await fillField('Client’s email', 'maria@harbor');
    await pressButton('Submit quotation');

    expect(await screen.findByText(/^Enter one email address/)).toBeOnTheScreen();
  });

  test('a quotation stays queued and shows the error of a client that the server refused', async () => {
    const app = await renderCart({client: null});
    app.server.faults.failAll('validationError', 'POST /clients/sync');
    await pressButton('Review and sign');
    await signAsNewClient();
    await submitQuotation();
    await app.sync();

    await pressButton('Queued');

    expect(await screen.findByText(/^Waiting for the client’s details/)).toBeOnTheScreen();
  });

  test('a refused quotation shows the reason, and Retry submits it', async () => {
    const app = await renderCart();
    await pressButton(/^Order discount/);
    await pressButton('5%');
    await pressButton('Apply');
    await screen.findByRole('button', {name: '−$6.00'});
    await signCart();
    app.server.updateCompany({allowDiscountEdit: false});
    await submitQuotation();
    await pressButton('Not sent');
    expect(await screen.findByText(/^Not sent\..*discounts/)).toBeOnTheScreen();

    app.server.updateCompany({allowDiscountEdit: true});
    await pressButton('Retry');
    await screen.findAllByText('Submitted');

    expect(app.server.listRows('quotations')).toMatchObject([{total: '114.00'}]);
  });
});

test('a new client with three scanned products is signed and queued in 10 taps or fewer', async () => {
  const app = await renderApp();
  await app.goOffline();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton(/^Quote cart/);
  await pressButton('Scan');
  const camera = await screen.findByTestId('camera-view');
  for (const barcode of ['2000001010013', '2000001220016', '2000004010010']) {
    await act(async () => fireEvent(camera, 'scan', barcode));
  }
  await pressButton('Done');
  await screen.findByLabelText('Total $256.00');
  await pressButton('Review and sign');
  await signAsNewClient();
  await submitQuotation();

  expect(await screen.findByRole('button', {name: 'Queued'})).toHaveTextContent(
    /^Casa Oliva.*\$256\.00/,
  );
  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(10);
  pressSpy.mockRestore();
});
