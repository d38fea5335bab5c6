import {randomBytes} from 'node:crypto';

import {TestServer} from '../../test/server/TestServer';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {downloadFileResumably, RANGE_BYTE_COUNT} from './resumableDownload';

const URL_PATH = '/media/video';
const PATH = 'downloads/video.mp4';
const CONTENT = randomBytes(RANGE_BYTE_COUNT + 500);
const FIRST_RANGE = 'bytes=0-3999999';
const LAST_RANGE = 'bytes=4000000-4000499';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  server.files.set(URL_PATH, {contentType: 'video/mp4', bytes: CONTENT});
  device = await createSyncedDevice(server);
});

function downloadVideo(onProgress?: (receivedByteCount: number) => void) {
  return downloadFileResumably(
    {api: device.account.api, services: device.services},
    {url: URL_PATH, path: PATH, expectedByteCount: CONTENT.length, onProgress},
  );
}

/** Starts a download, and resolves when the response for its last range is held. */
async function downloadUntilLastRange() {
  server.faults.holdNextResponse(`GET ${URL_PATH}`).release();
  const lastResponse = server.faults.holdNextResponse(`GET ${URL_PATH}`);
  const errorCode = downloadVideo().catch(error => error.code);
  await lastResponse.handled;
  return {errorCode, releaseLastRange: lastResponse.release};
}

async function interruptDownload() {
  const {errorCode} = await downloadUntilLastRange();
  await device.goOffline();
  await errorCode;
  await device.goOnline();
  server.requests = [];
}

function listRequestedRanges() {
  return server.listRequests(`GET ${URL_PATH}`).map(request => request.headers.get('Range'));
}

async function hasExpectedContent() {
  return CONTENT.equals(Buffer.from(await device.services.files.readBlob(PATH).arrayBuffer()));
}

test('joins the ranges into one file', async () => {
  await downloadVideo();

  expect(listRequestedRanges()).toEqual([FIRST_RANGE, LAST_RANGE]);
  expect(await hasExpectedContent()).toBe(true);
  expect(device.services.files.listPaths('downloads')).toEqual([PATH]);
});

test('requests only the missing range after an interruption and a restart', async () => {
  await interruptDownload();
  await device.restart();

  await downloadVideo();

  expect(listRequestedRanges()).toEqual([LAST_RANGE]);
  expect(await hasExpectedContent()).toBe(true);
});

test('reports progress from the stored bytes on', async () => {
  await interruptDownload();
  const onProgress = jest.fn();

  await downloadVideo(onProgress);

  expect(onProgress.mock.calls).toEqual([[4_000_000], [4_000_500]]);
});

test.each(['truncateResponse', 'captivePortal'] as const)(
  'appends nothing of a range that fails with %s',
  async faultName => {
    await interruptDownload();
    server.faults.failNext(faultName, `GET ${URL_PATH}`);
    await expect(downloadVideo()).rejects.toThrow('Request failed');

    await downloadVideo();

    expect(listRequestedRanges()).toEqual([LAST_RANGE, LAST_RANGE]);
    expect(await hasExpectedContent()).toBe(true);
  },
);

test('completes a file whose last range was appended before a termination', async () => {
  await device.services.files.writeBlob(`${PATH}.partial`, new Blob([CONTENT]));

  await downloadVideo();

  expect(listRequestedRanges()).toEqual([]);
  expect(await hasExpectedContent()).toBe(true);
});

test('requests each range once for two concurrent downloads', async () => {
  await Promise.all([downloadVideo(), downloadVideo()]);

  expect(listRequestedRanges()).toEqual([FIRST_RANGE, LAST_RANGE]);
  expect(await hasExpectedContent()).toBe(true);
});

test('discards a range that arrives after the earlier ones were deleted', async () => {
  const {errorCode, releaseLastRange} = await downloadUntilLastRange();

  await device.services.files.remove('downloads');
  releaseLastRange();

  expect(await errorCode).toBe('size_mismatch');
  expect(device.services.files.listPaths('downloads')).toEqual([]);
});
