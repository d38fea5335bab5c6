import {readFileSync} from 'node:fs';

import logins from '../../dev/logins.json';
import {RANGE_BYTE_COUNT} from '../../src/api/resumableDownload';
import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';

/** The padding makes the app request it in two ranges. */
const NEW_VERSION = Buffer.concat([
  readFileSync('dev/demo/documents/care-guide.pdf'),
  Buffer.alloc(RANGE_BYTE_COUNT, '\n'),
]);

test.use({redisUrl: process.env.REDIS_URL});

test('a new version from the back office reaches the open app', async ({
  backOffice,
  device,
  page,
}) => {
  const pdfView = page.getByTestId('pdf-view');

  await test.step('download the first version', async () => {
    await device.signIn(logins[0]!);
    await device.pressButton(/^Library/);
    await device.pressButton(/^Sales kit/);
    await device.pressButton('Download Spring lookbook');
    await page.getByRole('button', {name: 'Downloaded: options for Spring lookbook'}).waitFor();
  });

  await test.step('upload a new version', async () => {
    await backOffice.signIn(DEMO_ADMIN);
    await backOffice.open('library?q=lookbook');
    await backOffice.followLink('Spring lookbook');
    await backOffice.page
      .getByLabel('Upload new version')
      .setInputFiles({name: 'care-guide.pdf', mimeType: 'application/pdf', buffer: NEW_VERSION});
  });

  await test.step('the badge appears, and the notification opens the document', async () => {
    await expect(page.getByRole('button', {name: /^Spring lookbook Updated/})).toBeVisible();
    await device.pressButton(/^Document updated/);
    await expect(device.getByText('Version 2 is available. You have version 1.')).toBeVisible();
  });

  await test.step('an interrupted download leaves the old copy readable', async () => {
    await page.route('**/media/*', route => route.abort('connectionreset'));
    await page.route('**/media/*', route => route.continue(), {times: 1});
    await device.pressButton('Update');
    await expect(device.getByText('You still have version 1.')).toBeVisible();
    await expect(pdfView).toContainText('lookbook', {ignoreCase: true});
  });

  await test.step('the retry continues the download, which replaces the copy', async () => {
    await page.unrouteAll();
    const request = page.waitForRequest('**/media/*');
    await device.pressButton('Retry');
    expect((await request).headers().range).toBe(`bytes=4000000-${NEW_VERSION.length - 1}`);
    await expect(pdfView).toContainText('Care guide', {ignoreCase: true});
    await device.pressButton('Back');
    await expect(page.getByRole('button', {name: /^Spring lookbook PDF/})).toBeVisible();
  });
});
