import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {TestServer} from '../server/TestServer';
import {
  connectSerialScanner,
  expectCartQuantities,
  openProduct,
  renderCatalog,
} from '../steps/catalog';
import {pressButton, pressElement} from '../steps/controls';
import {renderApp} from '../support/renderApp';

const SAGE_MUG = '2000001010013';
const OAT_MUG = '2000001010020';

async function typeInSearch(text) {
  await userEvent.type(screen.getByRole('searchbox'), text, {submitEditing: true, skipBlur: true});
}

describe('keyboard-mode scanner', () => {
  test('a known barcode in the search field adds one batch', async () => {
    const app = await renderCatalog();

    await typeInSearch(SAGE_MUG);

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('an unknown code is reported', async () => {
    await renderCatalog();

    await typeInSearch('4006381333931');

    expect(await screen.findByText('No product for code 4006381333931')).toBeOnTheScreen();
  });

  test('Enter after a search with results keeps the search', async () => {
    await renderCatalog();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await typeInSearch('mug');
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.queryByText(/No product for code/)).not.toBeOnTheScreen();
  });

  test('a barcode that follows search text is added', async () => {
    const app = await renderCatalog();

    await typeInSearch(`teapot${SAGE_MUG}`);

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('scans that arrive before the field is cleared are not concatenated', async () => {
    const app = await renderCatalog();
    const field = screen.getByRole('searchbox');

    for (const text of [SAGE_MUG, SAGE_MUG + OAT_MUG, SAGE_MUG + OAT_MUG + SAGE_MUG]) {
      fireEvent.changeText(field, text);
      fireEvent(field, 'submitEditing', {nativeEvent: {text}});
    }

    await expectCartQuantities(app, {'MG-101-SAGE': '24', 'MG-101-OAT': '12'});
    expect(screen.queryByRole('button', {name: 'Clear search'})).not.toBeOnTheScreen();
  });

  test('a hyphenated barcode adds only its exact match', async () => {
    const server = new TestServer();
    server.addProduct({code: 'MUG-010'}, [{barcode: 'MUG-010'}]);
    server.addProduct({code: 'MUG-01'}, [{barcode: 'MUG-01'}]);
    const app = await renderCatalog({server});

    await typeInSearch('MUG-01');

    await expectCartQuantities(app, {'MUG-01': '1'});
  });

  test('works on a product without a focused field', async () => {
    const app = await renderCatalog();
    await openProduct('Moon Vase');
    const field = screen.getByTestId('keyboard-capture', {includeHiddenElements: true});

    await userEvent.type(field, SAGE_MUG, {submitEditing: true});

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });
});

describe('serial scanner', () => {
  async function renderWithScanner() {
    const app = await renderCatalog();
    return {app, scanner: await connectSerialScanner(app)};
  }

  test('a code that arrives in two parts is one scan', async () => {
    const {app, scanner} = await renderWithScanner();

    await act(async () => scanner.sendChunk('20000010'));
    await act(async () => scanner.sendChunk('10013\r\n'));

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('50 scans in a row are all added', async () => {
    const {app, scanner} = await renderWithScanner();

    await act(async () => scanner.sendChunk(`${SAGE_MUG}\r${OAT_MUG}\r`.repeat(25)));

    await expectCartQuantities(app, {'MG-101-SAGE': '300', 'MG-101-OAT': '300'});
  });

  test('the lines follow the order of the scans, whichever lookup is faster', async () => {
    const {app, scanner} = await renderWithScanner();

    await act(async () => scanner.sendChunk(`PT-122\r${SAGE_MUG}\r`));

    await expectCartQuantities(app, {'PT-122': '4', 'MG-101-SAGE': '12'});
  });

  test('works in the cart, where it adds once', async () => {
    const {app, scanner} = await renderWithScanner();
    await pressButton('Add Hearth Teapot');
    await pressButton('Cart (1)');

    await act(async () => scanner.scan(SAGE_MUG));

    await expectCartQuantities(app, {'PT-122': '4', 'MG-101-SAGE': '12'});
  });

  test('each scan with several matches gets its own choice', async () => {
    const {app, scanner} = await renderWithScanner();

    await act(async () => scanner.sendChunk('MG-101\nMG-101\n'));
    await pressButton('Oat');
    await pressButton('Sage');

    await expectCartQuantities(app, {'MG-101-OAT': '12', 'MG-101-SAGE': '12'});
  });

  test('the choice waits for an open sheet, beside which iOS cannot present it', async () => {
    const {app, scanner} = await renderWithScanner();
    await pressButton('Sort by');

    await act(async () => scanner.scan('MG-101'));
    expect(screen.queryByText('Choose an item for MG-101')).not.toBeOnTheScreen();
    await pressButton('Close');
    await pressButton('Oat');

    await expectCartQuantities(app, {'MG-101-OAT': '12'});
  });

  test('Undo takes a scan back', async () => {
    const {app, scanner} = await renderWithScanner();
    await act(async () => scanner.scan(SAGE_MUG));

    await pressButton('Undo');

    await expectCartQuantities(app, {});
  });

  test('a scan on another screen says where to scan', async () => {
    const scanner = await connectSerialScanner(await renderApp());

    await act(async () => scanner.scan(SAGE_MUG));

    expect(screen.getByText('Open the catalog or the quote cart to scan')).toBeOnTheScreen();
  });
});

describe('scanner settings', () => {
  async function renderScannerSettings(status) {
    const app = await renderApp();
    app.services.serialScanner.status = status;
    await pressButton('Settings');
    await pressButton(/scanner/i);
    return app;
  }

  test('connects to the chosen device again after a restart', async () => {
    const app = await renderScannerSettings('ready');
    await pressElement(await screen.findByRole('radio', {name: 'Pocket Scanner'}));
    await screen.findByText('Connected');

    await app.restart();

    await waitFor(() => expect(app.services.serialScanner.isConnected).toBe(true));
  });

  test.each([
    ['off', 'Open Bluetooth settings'],
    ['permissionDenied', 'Open app settings'],
  ])('offers the next step when the Bluetooth status is %s', async (status, name) => {
    await renderScannerSettings(status);

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('adds a code once while it stays in view', async () => {
    const app = await renderCatalog();
    await pressButton('Scan a barcode');
    const camera = await screen.findByTestId('camera-view');

    [SAGE_MUG, SAGE_MUG, OAT_MUG].forEach(code => fireEvent(camera, 'scan', code));

    await expectCartQuantities(app, {'MG-101-SAGE': '12', 'MG-101-OAT': '12'});
  });

  test('offers the app settings when the permission is denied', async () => {
    const app = await renderCatalog();
    app.services.cameraPermission.promptResult = 'denied';

    await pressButton('Scan a barcode');

    expect(await screen.findByRole('button', {name: 'Open app settings'})).toBeOnTheScreen();
  });
});
