import {DEMO_ADMIN, expect} from '../e2e/support/backOfficeFixtures';
import {test} from './support/fixtures';
import {searchFor, signInAndDownload, waitForPdf} from './support/steps';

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

  await page.route(/\/(media|documents)\//, route => route.abort(), {times: 1});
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

  await device.pressButton(/^Sales kit/);
  await recorder.capturePhone('library-folder');
  await device.setConnection('offline');
  await recorder.capturePhone('library-offline');
});
