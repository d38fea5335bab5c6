import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Modal, Vibration} from 'react-native';

import {BURST_TIMEOUT_MS} from '../../src/domain/keystrokes';
import {TestServer} from '../server/TestServer';
import {
  connectSerialScanner,
  expectCartQuantities,
  openProduct,
  renderCatalog,
} from '../steps/catalog';
import {chooseOption, pressButton, pressElement} from '../steps/controls';
import {renderCart, SAGE_MUG_NAME} from '../steps/quotations';
import {renderApp} from '../support/renderApp';

const SAGE_MUG = '2000001010013';
const OAT_MUG = '2000001010020';
const MUG_QUANTITY = `Quantity of ${SAGE_MUG_NAME}`;

/** Types keys after existingText with no delay between them, as only a scanner does. */
function sendKeys(field, keys, existingText = '') {
  for (let keyCount = 1; keyCount <= keys.length; keyCount += 1) {
    const text = existingText + keys.slice(0, keyCount);
    act(() => {
      fireEvent(field, 'change', {nativeEvent: {text}, timeStamp: 0});
      fireEvent.changeText(field, text);
    });
  }
}

async function scanInto(field, code, existingText = '') {
  const text = existingText + code;
  sendKeys(field, code, existingText);
  await act(async () =>
    field.props.multiline
      ? sendKeys(field, '\n', text)
      : fireEvent(field, 'submitEditing', {nativeEvent: {text}, timeStamp: 0}),
  );
}

async function submitSearch(text) {
  const field = screen.getByRole('searchbox');
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'submitEditing', {nativeEvent: {text}}));
}

function getHiddenField(container = screen.root) {
  return within(container).getByTestId('keyboard-capture', {includeHiddenElements: true});
}

describe('keyboard-mode scanner', () => {
  test('a known barcode in the search field adds one batch', async () => {
    const app = await renderCatalog();

    await scanInto(screen.getByRole('searchbox'), SAGE_MUG);

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('an unknown code is reported, with a vibration', async () => {
    await renderCatalog();
    const vibrate = jest.spyOn(Vibration, 'vibrate');

    await scanInto(screen.getByRole('searchbox'), '4006381333931');

    expect(await screen.findByText('No product for code 4006381333931')).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('Enter after a search with results keeps the search', async () => {
    await renderCatalog();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await submitSearch('mug');
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.queryByText(/No product for code/)).not.toBeOnTheScreen();
  });

  test('a barcode that follows search text is added, and the search stays', async () => {
    const app = await renderCatalog();
    fireEvent.changeText(screen.getByRole('searchbox'), 'teapot');

    await scanInto(screen.getByRole('searchbox'), SAGE_MUG, 'teapot');

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('teapot');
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

  test('a barcode that is typed by hand adds only its exact match', async () => {
    const server = new TestServer();
    server.addProduct({code: 'MUG-010'}, [{barcode: 'MUG-010'}]);
    server.addProduct({code: 'MUG-01'}, [{barcode: 'MUG-01'}]);
    const app = await renderCatalog({server});

    await submitSearch('MUG-01');

    await expectCartQuantities(app, {'MUG-01': '1'});
  });

  test('works on a product without a focused field', async () => {
    const app = await renderCatalog();
    await openProduct('Moon Vase');

    await scanInto(getHiddenField(), SAGE_MUG);

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('works in the window of an open sheet, while a choice waits for that sheet', async () => {
    const app = await renderCatalog();
    await pressButton('Sort by');
    const modal = screen.UNSAFE_getByType(Modal);
    fireEvent(modal, 'show');

    await scanInto(getHiddenField(modal), 'MG-101');
    await scanInto(getHiddenField(modal), SAGE_MUG);

    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('a scan after a typed quantity applies that quantity and adds its product', async () => {
    const app = await renderCart();
    fireEvent.changeText(screen.getByLabelText(MUG_QUANTITY), '36');

    await scanInto(screen.getByLabelText(MUG_QUANTITY), OAT_MUG, '36');

    await expectCartQuantities(app, {'MG-101-SAGE': '36', 'MG-101-OAT': '12'});
  });

  test('an unknown code of four digits does not become a quantity', async () => {
    const app = await renderCart();

    await scanInto(screen.getByLabelText(MUG_QUANTITY), '1200');

    expect(await screen.findByText('No product for code 1200')).toBeOnTheScreen();
    await expectCartQuantities(app, {'MG-101-SAGE': '12'});
  });

  test('a keyboard that hides during a scan applies none of its digits', async () => {
    await renderCart();
    const field = screen.getByLabelText(MUG_QUANTITY);
    jest.useFakeTimers();

    sendKeys(field, '2');
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    sendKeys(field, '000', '2');
    act(() => jest.advanceTimersByTime(BURST_TIMEOUT_MS));
    jest.useRealTimers();

    expect(field).toHaveDisplayValue('2000');
    expect(screen.queryByText(/^Rounded up/)).not.toBeOnTheScreen();
  });

  test('a code keeps its first digit when that digit replaces an equal selected one', async () => {
    const app = await renderCart();
    const field = screen.getByLabelText(MUG_QUANTITY);
    fireEvent.changeText(field, '2');

    fireEvent(field, 'selectionChange', {nativeEvent: {selection: {start: 1}}, timeStamp: 0});
    await scanInto(field, OAT_MUG.slice(1), '2');

    await expectCartQuantities(app, {'MG-101-SAGE': '12', 'MG-101-OAT': '12'});
  });

  test.each([
    ['Agreed price (USD)', '9.5'],
    ['Note on this item', 'Gift boxes'],
  ])('a scan into "%s" leaves its text as it was', async (label, text) => {
    const app = await renderCart();
    await chooseOption(`Discount, ${SAGE_MUG_NAME}`, 'Agreed price');
    fireEvent.changeText(screen.getByLabelText(label), text);

    await scanInto(screen.getByLabelText(label), OAT_MUG, text);

    await expectCartQuantities(app, {'MG-101-SAGE': '12', 'MG-101-OAT': '12'});
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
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
