import {RANGE_BYTE_COUNT} from '../../src/api/resumableDownload';
import {DEMO_ADMIN, expect} from '../e2e/support/backOfficeFixtures';
import {test} from './support/fixtures';
import {searchFor, signInAndDownload, waitForPdf} from './support/steps';

const MEDIA_URL_PATTERN = /\/media\//;

test('the library and its viewers', async ({backOffice, device, page, recorder}) => {
  async function openDocument(title: string) {
    await searchFor(device, title);
    await device.pressButton(new RegExp(`^${title}`));
    await page.getByRole('button', {name: 'Details'}).waitFor();
  }

  await signInAndDownload(device);
  await device.pressButton(/^Library/);

  await openDocument('Range tour');
  await device.pressButton('Pause');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', /of 0:00/);
  await page.getByRole('slider').click();
  await recorder.captureProfiles('document-video');
  await device.pressButton('Back');

  await page.route(MEDIA_URL_PATTERN, route => route.abort(), {times: 1});
  await openDocument('Stand poster');
  await recorder.capturePhone('document-error');
  await device.pressButton('Try again');
  await page.getByRole('button', {name: 'Share'}).waitFor();
  await recorder.capturePhone('document-image');
  await device.pressButton('Details');
  await recorder.capturePhone('document-details');
  await device.pressButton('Remove download');
  await recorder.capturePhone('document-remove');
  await device.pressButton('Cancel');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await page.evaluate(() => (window.device.services.share.hasSystemViewer = false));
  await openDocument('Carton sizes');
  await recorder.capturePhone('document-no-viewer');
  await page.evaluate(() => (window.device.services.share.hasSystemViewer = true));
  await device.pressButton('Try again');
  await recorder.capturePhone('document-external');
  await device.pressButton('Back');

  await openDocument('Spring lookbook');
  await waitForPdf(device);
  await recorder.capturePhone('document-pdf');
  await device.pressButton('Back');

  await searchFor(device, 'umbrella');
  await recorder.capturePhone('library-no-results');
  await device.pressButton('Clear search');

  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('library?q=lookbook');
  await backOffice.followLink('Spring lookbook');
  await backOffice.page
    .getByLabel('Upload new version')
    .setInputFiles('dev/demo/documents/care-guide.pdf');
  await device.getByText('Document updated').waitFor();
  await device.getByText('Document updated').waitFor({state: 'hidden'});
  await recorder.captureProfiles('library');

  await device.setScreen('tablet', 'landscape');
  await device.pressButton(/^Sales kit/);
  await device.pressButton(/^Spring lookbook/);
  await device.setScreen('phone', 'portrait');
  await recorder.captureProfiles('library-folder');
  await device.setConnection('offline');
  await recorder.capturePhone('library-offline');
});

test('a large document', async ({device, page, recorder, updateServer}) => {
  updateServer(`UPDATE documents SET size = 148000000 WHERE title = 'Hotel range pitch'`);
  await signInAndDownload(device);
  await page.route(MEDIA_URL_PATTERN, () => {});
  await page.route(
    MEDIA_URL_PATTERN,
    route => route.fulfill({status: 206, body: Buffer.alloc(RANGE_BYTE_COUNT)}),
    {times: 4},
  );
  await device.setConnection('cellular');
  await device.pressButton(/^Library/);

  await device.pressButton('Download Hotel range pitch');
  await recorder.capturePhone('library-cellular');
  await device.pressButton('Download');
  await device.getByText('16 MB of 148 MB').waitFor();
  await recorder.capturePhone('library-downloading');
  await device.pressButton(/^Hotel range pitch/);
  await recorder.capturePhone('document-downloading');
  await device.setConnection('offline');
  await recorder.capturePhone('document-offline');

  updateServer(`UPDATE documents SET deleted_at = now() WHERE title = 'Hotel range pitch'`);
  await device.setConnection('wifi');
  await device.getByText('No longer in the library').waitFor();
  await recorder.capturePhone('document-removed');
  await device.pressButton('Back');

  await page.route(MEDIA_URL_PATTERN, route => route.abort());
  await device.pressButton(/^Download all/);
  await recorder.capturePhone('library-download-failed');
});
