import {test} from './support/fixtures';
import {SALESPERSON} from './support/steps';

const SYNC_URL_PATTERN = /\/sync\b/;
const MEDIA_URL_PATTERN = /\/media\//;

test('sync', async ({device, page, recorder}) => {
  await test.step('the first sync waits, then loses the connection', async () => {
    await page.route(SYNC_URL_PATTERN, () => {}, {times: 1});
    await page.getByLabel('Email', {exact: true}).fill(SALESPERSON.email);
    await page.getByLabel('Password', {exact: true}).fill(SALESPERSON.password);
    await device.pressButton('Sign in');
    await device.getByText('Packing your case').waitFor();
    await recorder.captureProfiles('first-sync');
    await device.setConnection('offline');
    await recorder.capturePhone('first-sync-offline');
    await page.route(SYNC_URL_PATTERN, route => route.abort());
    await device.setConnection('wifi');
    await recorder.capturePhone('first-sync-error');
  });

  await test.step('the images do not fit', async () => {
    await page.evaluate(() => (window.device.services.files.freeByteCount = 0));
    await device.setConnection('offline');
    await page.unroute(SYNC_URL_PATTERN);
    await device.setConnection('wifi');
    await device.getByText('Paused').waitFor();
    await recorder.capturePhone('home-no-images');
    await device.pressButton(/^Catalog/);
    await recorder.capturePhone('catalog-no-images');
    await device.pressButton(/^Amphora Vase/);
    await recorder.capturePhone('product-no-images');
    await device.pressButton('Back');
    await device.pressButton('Back');
    await device.pressButton(/^Sync/);
    await recorder.capturePhone('sync-low-storage');
  });

  await test.step('the images download, then the server is unreachable', async () => {
    await page.evaluate(() => (window.device.services.files.freeByteCount = 32e9));
    await page.route(MEDIA_URL_PATTERN, () => {});
    await device.pressButton('Sync now');
    await device.getByText('Check again').waitFor();
    await recorder.capturePhone('sync-downloading');
    await device.setConnection('offline');
    await page.unroute(MEDIA_URL_PATTERN);
    await page.route(SYNC_URL_PATTERN, route => route.abort());
    await device.setConnection('wifi');
    await device.getByText('Try again').waitFor();
    await recorder.captureProfiles('sync-unreachable');
  });

  await test.step('two downloads fail', async () => {
    const failingUrls = new Set<string>();
    await page.route(MEDIA_URL_PATTERN, (route, request) => {
      if (failingUrls.size < 2) {
        failingUrls.add(request.url());
      }
      return failingUrls.has(request.url()) ? route.fulfill({status: 500}) : route.continue();
    });
    await device.setConnection('offline');
    await page.unroute(SYNC_URL_PATTERN);
    await device.setConnection('wifi');
    await device.getByText('2 of 2').waitFor({timeout: 90_000});
    await recorder.captureProfiles('sync-error');
    await page.unroute(MEDIA_URL_PATTERN);
  });

  await device.pressButton('Sync now');
  await device.getByText(/^Ready for offline use/).waitFor();
  await recorder.captureProfiles('sync');
  await device.setConnection('offline');
  await recorder.capturePhone('sync-offline');
});

test('a large download on mobile data', async ({device, recorder, updateServer}) => {
  updateServer('UPDATE media SET large_size = 2000000 WHERE large_size IS NOT NULL');
  await device.setConnection('cellular');
  await device.signIn(SALESPERSON);
  await device.pressButton(/^Sync/);
  await device.getByText('Waiting for Wi-Fi').waitFor();
  await recorder.capturePhone('sync-cellular');
});
