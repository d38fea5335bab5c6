import RNFS from 'react-native-fs';

import {
  answerDownloads,
  directoriesExcludedFromBackup,
  resetFileSystem,
  storedFiles,
} from '../../../test/native/mocks/reactNativeFs';
import {createDownloader} from './download';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.useFakeTimers();

const request = {url: 'https://sales.example.com/media/1', path: 'library/1.pdf', headers: {}};
const rangeRequest = {...request, headers: {Range: 'bytes=5-9'}};
const destinationPath = '/documents/library/1.pdf';

/** Starts a download that has written some bytes and whose native promise never settles. */
async function startPendingDownload(overrides = {}) {
  jest.mocked(RNFS.downloadFile).mockReturnValue({jobId: 7, promise: new Promise(() => {})});
  const onFailure = jest.fn();
  createDownloader()({...request, ...overrides}).catch(onFailure);
  await jest.advanceTimersByTimeAsync(0);
  const [nativeOptions] = jest.mocked(RNFS.downloadFile).mock.calls[0];
  storedFiles.set(nativeOptions.toFile, 'partial');
  return {nativeOptions, onFailure};
}

beforeEach(resetFileSystem);

test('replaces an existing file when the download is complete', async () => {
  storedFiles.set(destinationPath, 'old');
  answerDownloads(async () => ({statusCode: 200, body: 'newer'}));

  await createDownloader()({...request, expectedByteCount: 5});

  expect([...storedFiles]).toEqual([[destinationPath, 'newer']]);
});

test('excludes the destination directory from backups', async () => {
  answerDownloads(async () => ({statusCode: 200, body: 'content'}));

  await createDownloader()(request);

  expect(directoriesExcludedFromBackup).toContain('/documents/library');
});

test.each([401, 404, 500])('rejects when the library resolves with status %i', async statusCode => {
  answerDownloads(async () => ({statusCode, body: ''}));

  await expect(createDownloader()(request)).rejects.toMatchObject({
    reason: 'httpStatus',
    statusCode,
  });
});

test('stores the 206 response to a range request', async () => {
  answerDownloads(async () => ({statusCode: 206, body: 'range'}));

  await createDownloader()(rangeRequest);

  expect([...storedFiles]).toEqual([[destinationPath, 'range']]);
});

test('rejects a 200 response to a range request', async () => {
  answerDownloads(async () => ({statusCode: 200, body: 'whole'}));

  await expect(createDownloader()(rangeRequest)).rejects.toMatchObject({reason: 'httpStatus'});
});

test('keeps the existing file when the new one has the wrong size', async () => {
  storedFiles.set(destinationPath, 'old');
  answerDownloads(async () => ({statusCode: 200, body: '<html>Wi-Fi login</html>'}));

  const download = createDownloader()({...request, expectedByteCount: 5000});

  await expect(download).rejects.toMatchObject({reason: 'sizeMismatch'});
  expect([...storedFiles]).toEqual([[destinationPath, 'old']]);
});

test('keeps the existing file when iOS resolves without having written the new one', async () => {
  storedFiles.set(destinationPath, 'old');
  const promise = Promise.resolve({jobId: 1, statusCode: 200, bytesWritten: 0});
  jest.mocked(RNFS.downloadFile).mockReturnValue({jobId: 1, promise});

  await expect(createDownloader()(request)).rejects.toThrow('No file at path=');
  expect(storedFiles.get(destinationPath)).toBe('old');
});

test('reports a failed connection as a network failure', async () => {
  answerDownloads(() => Promise.reject(new Error('Connection reset')));

  await expect(createDownloader()(request)).rejects.toMatchObject({reason: 'network'});
});

test('passes on a full disk error unchanged', async () => {
  const diskError = new Error('write failed: ENOSPC (No space left on device)');
  answerDownloads(() => Promise.reject(diskError));

  await expect(createDownloader()(request)).rejects.toBe(diskError);
});

test('rejects when iOS reports an interruption only through the resumable callback', async () => {
  const {nativeOptions, onFailure} = await startPendingDownload();

  nativeOptions.resumable?.();
  await jest.advanceTimersByTimeAsync(0);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({reason: 'network'}));
});

test('leaves the stall timeout to the library, because iOS reports no progress for a range', async () => {
  const {nativeOptions, onFailure} = await startPendingDownload(rangeRequest);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(nativeOptions).toMatchObject({connectionTimeout: 30_000, readTimeout: 30_000});
  expect(onFailure).not.toHaveBeenCalled();
});

test('reports progress from the begin callback on, which iOS requires', async () => {
  const onProgress = jest.fn();
  const {nativeOptions} = await startPendingDownload({onProgress});

  nativeOptions.begin?.({jobId: 7, statusCode: 200, contentLength: 900, headers: {}});
  nativeOptions.progress?.({jobId: 7, bytesWritten: 100, contentLength: 900});

  expect(onProgress.mock.calls).toEqual([[0], [100]]);
});

test('stops a cancelled download and removes its partial file', async () => {
  const controller = new AbortController();
  const {onFailure} = await startPendingDownload({signal: controller.signal});

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({reason: 'cancelled'}));
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
  expect(storedFiles.size).toBe(0);
});

test('sends no request when the signal is already aborted', async () => {
  const download = createDownloader()({...request, signal: AbortSignal.abort()});

  await expect(download).rejects.toMatchObject({reason: 'cancelled'});
  expect(RNFS.downloadFile).not.toHaveBeenCalled();
});

test('removes the partial files of a terminated process', async () => {
  storedFiles.set('/documents/partial-downloads/41', 'partial');

  createDownloader();
  await jest.advanceTimersByTimeAsync(0);

  expect(storedFiles.size).toBe(0);
});
