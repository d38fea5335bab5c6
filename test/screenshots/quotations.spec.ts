import {test} from './support/fixtures';
import {
  acceptSignature,
  dismissToast,
  fillCart,
  runSync,
  searchFor,
  signInAndDownload,
  waitForPdf,
} from './support/steps';

test('from the cart to a queued quotation', async ({device, page, recorder}) => {
  await signInAndDownload(device);
  await device.setConnection('offline');
  await device.pressButton(/^Quote cart/);
  await fillCart(device);
  await recorder.captureProfiles('cart');
  await device.pressButton(/^10% off/);
  await recorder.captureProfiles('cart-line');
  await page.getByLabel('Note on this item').focus();
  await recorder.captureAboveKeyboard('cart-line-keyboard');
  await device.pressButton('Close');
  await device.pressButton(/^Change client/);
  await recorder.capturePhone('cart-client');
  await recorder.captureModal(/^Maison Verte/, 'cart-change-client');
  await recorder.captureModal(/^Currency/, 'cart-currency');
  await recorder.captureModal(/^Order discount/, 'cart-order-discount');
  await recorder.captureModal(/^Notes and terms/, 'cart-terms');
  await recorder.captureModal('1 open', 'cart-drafts');
  await device.pressButton('More');
  await recorder.capturePhone('cart-menu');
  await recorder.captureModal('Delete draft', 'cart-delete');
  await device.pressButton('More');
  await device.pressButton(/^Preview PDF/);
  await waitForPdf(device);
  await recorder.capturePhone('preview-draft');
  await device.pressButton('Back');

  await device.pressButton('Review and sign');
  await recorder.capturePhone('signature-empty');
  await recorder.captureModal('Review items', 'signature-items');
  await device.drawSignature();
  await recorder.captureProfiles('signature');
  await acceptSignature(device);
  await recorder.captureProfiles('preview');
  await recorder.captureModal('Edit', 'preview-reopen');
  await device.pressButton('Submit');
  await recorder.capturePhone('preview-submit');
  await device.pressButton('Submit quotation');
  await recorder.capturePhone('quotations-offline');
  await device.getByText('Quotation queued').waitFor({state: 'hidden'});

  await recorder.captureProfiles('quotations');
  await device.pressButton(/^Casa Oliva.*Queued/);
  await recorder.capturePhone('quotation-queued');
  await device.pressButton('Back');
  await device.pressButton(/^Table Nine/);
  await recorder.captureProfiles('quotation');
  await device.pressButton('View PDF');
  await recorder.capturePhone('preview-offline');
  await device.pressButton('Back');
  await device.pressButton('Back');
  await searchFor(device, 'umbrella');
  await recorder.capturePhone('quotations-no-results');
});

test('changes in the back office during a sale', async ({device, page, recorder, updateServer}) => {
  await signInAndDownload(device);
  await device.pressButton(/^Quote cart/);
  await fillCart(device);
  await device.pressButton('Review and sign');
  await device.drawSignature();
  await page.route('**/print', route => route.abort());
  await device.pressButton('Accept');
  await device.getByText('Try again').waitFor();
  await recorder.capturePhone('preview-print-failed');

  updateServer(`
    UPDATE companies SET allow_discount_edit = false;
    UPDATE skus SET range_prices = '[]' WHERE code = 'MG-101-SAGE';
    UPDATE skus SET prices = '[]', range_prices = '[]' WHERE code = 'TP-121-CHARCOAL'`);
  await device.pressButton('Submit');
  await device.pressButton('Submit quotation');
  await dismissToast(device, 'Quotation queued');
  await runSync(device);
  await recorder.capturePhone('quotations-refused');
  await device.pressButton(/Not sent$/);
  await recorder.capturePhone('quotation-refused');

  await device.pressButton('Duplicate');
  await dismissToast(device, 'New draft');
  await recorder.capturePhone('cart-notices');
  await recorder.captureModal('Review', 'cart-notice-list');
  await recorder.captureModal(/^Everyday Mug/, 'cart-line-locked');

  updateServer(`UPDATE clients SET owner_id = (SELECT id FROM users WHERE owner_code = 'SO')`);
  await runSync(device);
  await page.getByText(/read-only/).waitFor();
  await recorder.capturePhone('cart-read-only');
});
