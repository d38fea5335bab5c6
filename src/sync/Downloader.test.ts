import {TestServer} from '../../test/server/TestServer';
import {countRows, queueQuotation} from '../../test/support/deviceRecords';
import {buildProduct, buildQuoteLine} from '../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {BATCH_ROW_COUNT} from '../database/forEachBatch';
import {findMediaFile} from '../database/mediaFiles';
import {selectOfflineReadiness} from '../features/sync/syncSlice';
import {allowCellularDownloads, clearCache, requestSync} from '../features/sync/syncThunks';
import {DOWNLOAD_BATCH_SIZE} from './downloadPlan';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
  server.requests = [];
});

function addPhotos(photoCount: number) {
  const imageUrls = Array.from({length: photoCount}, () => server.addMedia());
  server.addProduct({name: 'Salt Cellar', imageUrls});
  return imageUrls;
}

/** Adds a photo whose large size is declared as `largeSize` bytes. */
function addLargePhoto(largeSize: number) {
  const [url] = addPhotos(1);
  server.updateRow('media', url.replace('/media/', ''), {largeSize});
  return url;
}

function listRequestedSizes() {
  return server.listRequests('GET /media').map(({url}) => new URL(url).searchParams.get('size'));
}

function getReadiness() {
  return selectOfflineReadiness(device.store.getState());
}

test('is ready for offline use when every image is on the device', () => {
  expect(device.syncStatus.images).toEqual({completedCount: 7, totalCount: 7});
  expect(getReadiness()).toBe('ready');
});

test('downloads all thumbnails before any large image', async () => {
  addPhotos(5);

  await device.sync();

  expect(listRequestedSizes()).toEqual([...Array(5).fill('thumbnail'), ...Array(5).fill('large')]);
});

test('downloads the cover of the last product before the second photo of the first', async () => {
  const [firstCoverUrl, secondPhotoUrl] = addPhotos(2);
  for (let index = 0; index < BATCH_ROW_COUNT; index++) {
    server.saveRow('products', buildProduct());
  }
  const [lastCoverUrl] = addPhotos(1);

  await device.sync();

  const paths = server.listRequests('GET /media').map(({url}) => new URL(url).pathname);
  expect(paths.slice(0, 3)).toEqual([firstCoverUrl, lastCoverUrl, secondPhotoUrl]);
});

test('counts a downloaded thumbnail in imageFraction while its large size is missing', async () => {
  addPhotos(1);
  server.faults.holdNextResponse('GET /media').release();
  server.faults.failNext('internalError', 'GET /media');

  await device.sync();

  // The 15 files are of equal size.
  expect(device.syncStatus).toMatchObject({images: {completedCount: 7}, imageFraction: 14 / 15});
});

test('downloads more files than one batch holds', async () => {
  const photoCount = DOWNLOAD_BATCH_SIZE / 2 + 1;
  addPhotos(photoCount);

  await device.sync();

  expect(server.listRequests('GET /media')).toHaveLength(2 * photoCount);
  expect(getReadiness()).toBe('ready');
});

test('downloads a photo that two products share once', async () => {
  server.addProduct({imageUrls: addPhotos(1)});

  await device.sync();

  expect(listRequestedSizes()).toEqual(['thumbnail', 'large']);
});

test('does not scan the photos of an unchanged catalog after a restart', async () => {
  device.services.sqlite.failStatements(/json_each\(imageUrls\)/);

  await device.restart();
  await device.waitForSync();

  expect(device.syncStatus.error).toBeNull();
});

test('does not scan the photos after a price change', async () => {
  device.services.sqlite.failStatements(/json_each\(imageUrls\)/);
  server.updateRow('products', server.seed.mug.id, {listPrices: {USD: '1.00'}});

  await device.sync();

  expect(device.syncStatus.error).toBeNull();
});

test.each([
  ['a new product', (imageUrls: string[]) => server.addProduct({imageUrls})],
  [
    'an existing product',
    (imageUrls: string[]) => server.updateRow('products', server.seed.mug.id, {imageUrls}),
  ],
])('downloads a photo of an earlier sync when %s refers to it', async (_title, referToPhotos) => {
  const url = server.addMedia();
  await device.sync();

  referToPhotos([url]);
  await device.sync();

  expect(listRequestedSizes()).toEqual(['thumbnail', 'large']);
});

test.each(['dropRequest', 'captivePortal'] as const)(
  'stops after one round of concurrent downloads that end in %s',
  async faultName => {
    addPhotos(20);
    server.faults.failAll(faultName, 'GET /media');

    await device.sync();

    expect(server.listRequests('GET /media')).toHaveLength(4);
  },
);

test('names a failed photo and downloads the others', async () => {
  const imageUrls = addPhotos(3);
  server.faults.failAll('internalError', `GET ${imageUrls[1]}`);

  await device.sync();

  expect(device.syncStatus).toMatchObject({
    images: {completedCount: 9, totalCount: 10},
    downloadFailures: [{kind: 'image', name: 'Salt Cellar', photoNumber: 2}],
  });
  expect(getReadiness()).toBe('partial');
});

test('retries only the files that failed', async () => {
  addPhotos(3);
  server.faults.failNext('dropRequest', 'GET /media');
  await device.sync();
  server.requests = [];

  await device.sync();

  expect(server.listRequests('GET /media')).toHaveLength(1);
  expect(device.syncStatus.downloadFailures).toEqual([]);
});

test('reaches the other files when the first ones always drop the connection', async () => {
  const imageUrls = addPhotos(5);
  imageUrls.slice(0, 4).forEach(url => server.faults.failAll('dropRequest', `GET ${url}`));
  await device.sync();

  await device.sync();

  expect(await findMediaFile(device.db, imageUrls[4], 'large')).toMatchObject({size: 'large'});
});

test.each(['truncateResponse', 'captivePortal'] as const)(
  'does not cache an image after %s',
  async faultName => {
    const [url] = addPhotos(1);
    server.faults.failAll(faultName, 'GET /media');

    await device.sync();

    expect(await findMediaFile(device.db, url, 'thumbnail')).toBeNull();
  },
);

test('submits a quotation while a download is in progress', async () => {
  addPhotos(1);
  const download = server.faults.holdNextResponse('GET /media');
  device.sync();
  await download.handled;

  await queueQuotation(device);
  await device.store.dispatch(requestSync());

  expect(device.syncStatus).toMatchObject({isDownloading: true, sent: {quotations: 1, pdfs: 1}});
});

describe('on a cellular connection', () => {
  beforeEach(async () => {
    device.services.network.setState({isCellular: true});
    await device.waitForSync();
  });

  test('downloads less than 100 MB without asking', async () => {
    addPhotos(1);

    await device.sync();

    expect(getReadiness()).toBe('ready');
  });

  test('waits for consent above 100 MB', async () => {
    addLargePhoto(100_000_000);

    await device.sync();

    expect(device.syncStatus.downloadBlock?.reason).toBe('cellular');
    expect(listRequestedSizes()).toEqual([]);
  });

  test.each([
    ['consent', () => device.store.dispatch(allowCellularDownloads())],
    ['a change to Wi-Fi', () => device.services.network.setState({isCellular: false})],
  ])('continues after %s', async (_title, unblockDownloads) => {
    addLargePhoto(100_000_000);
    await device.sync();

    unblockDownloads();
    await device.waitForSync();

    expect(listRequestedSizes()).toEqual(['thumbnail', 'large']);
  });
});

test('downloads only what fits when storage is low', async () => {
  addLargePhoto(20_000_000);
  device.services.files.freeByteCount = 60_000_000;

  await device.sync();

  expect(listRequestedSizes()).toEqual(['thumbnail']);
  expect(device.syncStatus.downloadBlock).toEqual({reason: 'lowStorage', byteCount: 20_000_000});
});

test('reports a disk that fills up during a download', async () => {
  addPhotos(1);
  jest.spyOn(device.services.files, 'writeBlob').mockRejectedValue(new Error('ENOSPC'));

  await device.sync();

  expect(device.syncStatus.downloadFailures).toMatchObject([{reason: 'storage_full'}]);
});

test('is not ready when a downloaded file could not be recorded', async () => {
  addPhotos(1);
  device.services.sqlite.failStatements(/INTO mediaFiles/);

  await device.sync();

  expect(device.syncStatus.error).toBe('device_error');
  expect(getReadiness()).toBe('partial');
});

test('deletes the photos of a removed product', async () => {
  const {id, imageUrls} = server.seed.teapot;
  const {path} = (await findMediaFile(device.db, imageUrls[0], 'large'))!;

  server.removeProduct(id);
  await device.sync();

  expect(await device.services.files.exists(path)).toBe(false);
});

test('keeps a photo that an unsent quotation shows', async () => {
  const {id, imageUrls} = server.seed.teapot;
  await queueQuotation(device, {lines: [buildQuoteLine({imageUrl: imageUrls[0]})]});
  server.faults.failAll('internalError', 'POST /quotations');

  server.removeProduct(id);
  await device.sync();

  expect(await findMediaFile(device.db, imageUrls[0], 'thumbnail')).not.toBeNull();
});

test('downloads the images again after a restore from a backup that lacks them', async () => {
  const paths = device.services.files.listPaths().sort();
  await device.services.files.remove(`${device.account.directory}/media`);

  await device.restart();
  await device.waitForSync();

  expect(device.services.files.listPaths().sort()).toEqual(paths);
});

test('clears the cache of everything but signatures and signed PDFs', async () => {
  const {signaturePath, pdfPath} = await queueQuotation(device);

  await device.store.dispatch(clearCache());

  expect(device.services.files.listPaths()).toEqual([signaturePath, pdfPath]);
  expect(await countRows(device, 'mediaFiles')).toBe(0);
  expect(getReadiness()).toBe('partial');
});

test('clears the cache while a download waits for a token refresh', async () => {
  addPhotos(1);
  const pull = server.faults.holdNextResponse('GET /sync');
  const refresh = server.faults.holdNextResponse('POST /auth/refresh');
  device.store.dispatch(requestSync());
  await pull.handled;
  server.sessions.expireAccessTokens();
  pull.release();
  await refresh.handled;

  await device.store.dispatch(clearCache());

  expect(await countRows(device, 'mediaFiles')).toBe(0);
});

test('refills a cleared cache at the next sync', async () => {
  await device.store.dispatch(clearCache());

  await device.sync();

  expect(getReadiness()).toBe('ready');
});
