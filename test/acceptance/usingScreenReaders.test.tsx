import {isHiddenFromAccessibility, screen, within} from '@testing-library/react-native';

import {renderCatalog, renderProduct, startSlideshow} from '../steps/catalog';
import {renderClient, renderClientList} from '../steps/clients';
import {pressButton} from '../steps/controls';
import {openLibrary} from '../steps/library';
import {renderCart, signCart, submitQuotation} from '../steps/quotations';
import {renderApp} from '../support/renderApp';

/** Lists whatever responds to a press, typing or toggling and is exposed to a screen reader. */
function listControls() {
  return screen.root
    .findAll(
      element =>
        typeof element.type === 'string' &&
        (element.props.onClick !== undefined || /TextInput|Switch/.test(element.type)) &&
        element.props.accessible !== false &&
        !isHiddenFromAccessibility(element),
    )
    .map(element => ({
      role:
        element.type === 'TextInput'
          ? 'textbox'
          : (element.props.role ?? element.props.accessibilityRole),
      label:
        element.props['aria-label'] ??
        element.props.accessibilityLabel ??
        within(element).queryAllByText(/\S/)[0]?.props.children,
    }));
}

const renderSignIn = () => renderApp({user: null});
const renderLibrary = () => openLibrary({title: 'Care guide'});
const renderMug = () => renderProduct('Everyday Mug');
const renderClients = () => renderClientList([{}]);
const renderSlideshow = () => renderCatalog().then(startSlideshow);
const renderPreview = () => renderCart().then(signCart);
const renderQuotations = () => renderPreview().then(submitQuotation);

// The screen or sheet, where to start, the button that leads there, and a text of its content.
test.each([
  ['Sign-in', renderSignIn, null, 'Region'],
  ['Reset password', renderSignIn, 'Forgot password?', 'Send reset link'],
  ['Home', renderApp, null, 'Make your first quotation'],
  ['Sync', renderApp, /^Sync/, 'Signed PDFs'],
  ['Settings', renderApp, 'Settings', 'Clear cache'],
  [
    'Barcode scanner',
    () => renderApp().then(() => pressButton('Settings')),
    'Barcode scanner',
    'Pocket Scanner',
  ],
  ['Catalog', renderCatalog, null, 'Moon Vase'],
  ['Categories', renderCatalog, /^Category/, 'Tableware'],
  ['Present', renderCatalog, 'Present', 'Start slideshow'],
  ['Camera', renderCatalog, 'Scan a barcode', 'Done'],
  ['Slideshow', renderSlideshow, null, '5 s'],
  ['Product', renderMug, null, 'Related products'],
  ['Photos', renderMug, 'View full screen', 'Everyday Mug'],
  ['Variants', renderMug, 'Order several variants', 'Add to quote'],
  ['Quote cart', renderCart, null, 'Everyday Mug'],
  ['Discount and note', renderCart, /^Discount/, 'Percentage'],
  ['Notes and terms', renderCart, /^Notes and terms/, 'PDF language'],
  ['Signature', renderCart, 'Review and sign', 'Signer name'],
  ['PDF preview and Submit', renderPreview, 'Submit', 'Submit quotation'],
  ['Quotations', renderQuotations, null, 'Harbor Hotel'],
  ['Quotation', renderQuotations, /^Harbor Hotel/, 'History'],
  ['Clients', renderClients, null, 'Harbor Hotel'],
  ['Client', renderClient, null, 'Delete client'],
  ['Client form', renderClient, 'Edit client', 'Save client'],
  ['Library', renderLibrary, null, 'Care guide'],
  ['Document', renderLibrary, /^Care guide/, 'Care guide'],
])('every control of %s has a role and a label', async (_name, renderScreen, buttonName, text) => {
  await renderScreen();
  if (buttonName !== null) {
    await pressButton(buttonName);
  }
  await screen.findByText(text);

  const controls = listControls();

  expect(controls).not.toEqual([]);
  expect(controls.filter(({role, label}) => !role || !label)).toEqual([]);
});
