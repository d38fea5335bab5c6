import logins from '../../dev/logins.json';
import {DEMO_ADMIN, expect, test} from '../e2e/support/backOfficeFixtures';
import {captureScreen} from './captureScreen';

test('the library and its viewers', async ({backOffice, device, page}) => {
  await device.signIn(logins[0]);
  await device.getByText('ready for offline use').waitFor();
  await device.pressButton(/^Library/);

  async function openDocument(title: string) {
    await page.getByRole('searchbox').fill(title);
    await device.pressButton(new RegExp(`^${title}`));
    await page.getByRole('button', {name: 'Details'}).waitFor();
  }

  // In the wide layout, the list stays beside the document.
  async function returnToList() {
    if (await page.getByRole('searchbox').isHidden()) {
      await device.pressButton('Back');
    }
    await page.getByRole('searchbox').clear();
  }

  await openDocument('Range tour');
  await device.pressButton('Pause');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', /of 0:00/);
  await page.getByRole('slider').click();
  await captureScreen(page, 'document-video');
  await returnToList();

  await openDocument('Stand poster');
  await page.getByRole('button', {name: 'Share'}).waitFor();
  await captureScreen(page, 'document-image');
  await device.pressButton('Details');
  await captureScreen(page, 'document-details');
  await device.pressButton('Close');
  await returnToList();

  await page.evaluate(() => (window.device.services.share.hasSystemViewer = false));
  await openDocument('Carton sizes');
  await captureScreen(page, 'document-no-viewer');
  await returnToList();

  await openDocument('Spring lookbook');
  await expect(page.getByTestId('pdf-view')).not.toBeEmpty();
  await captureScreen(page, 'document-pdf');
  await returnToList();

  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('library?q=lookbook');
  await backOffice.followLink('Spring lookbook');
  await backOffice.page
    .getByLabel('Upload new version')
    .setInputFiles('dev/demo/documents/care-guide.pdf');
  await device.getByText('Document updated').waitFor();
  await device.getByText('Document updated').waitFor({state: 'hidden'});
  await captureScreen(page, 'library');

  await device.pressButton(/^Sales kit/);
  await captureScreen(page, 'library-folder');
  await device.setConnection('offline');
  await captureScreen(page, 'library-offline');
});
