import RNFS, {type DownloadResult} from 'react-native-fs';

import {TransferError, type DownloadRequest, type FileService} from '../FileService';
import {getAbsolutePath, getParentPath, moveFile, removeIfExists} from './fileSystem';

const STALL_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;
const EXCLUDED_FROM_BACKUP = {NSURLIsExcludedFromBackupKey: true};

export function createDownloader(): FileService['download'] {
  const temporaryDirectory = getAbsolutePath('partial-downloads');
  // A terminated process leaves its partial files behind. If their removal fails, the next launch
  // tries again.
  const startupCleanup = removeIfExists(temporaryDirectory).catch(() => {});
  let downloadCount = 0;

  return async request => {
    downloadCount += 1;
    const temporaryPath = `${temporaryDirectory}/${downloadCount}`;
    const destinationPath = getAbsolutePath(request.path);
    await startupCleanup;
    await RNFS.mkdir(temporaryDirectory, EXCLUDED_FROM_BACKUP);
    try {
      validateResult(await transferFile(request, temporaryPath), request);
      await RNFS.mkdir(getParentPath(destinationPath), EXCLUDED_FROM_BACKUP);
      await moveFile(temporaryPath, destinationPath);
    } catch (error) {
      await removeIfExists(temporaryPath);
      throw error;
    }
  };
}

/** `RNFS.downloadFile` also resolves for an error status. */
function validateResult(result: DownloadResult, {expectedByteCount}: DownloadRequest): void {
  const {statusCode, bytesWritten} = result;
  if (statusCode !== 200) {
    throw new TransferError('httpStatus', `Download returned statusCode=${statusCode}`, statusCode);
  }
  if (expectedByteCount !== undefined && bytesWritten !== expectedByteCount) {
    throw new TransferError(
      'sizeMismatch',
      `Download returned ${bytesWritten} bytes, expectedByteCount=${expectedByteCount}`,
    );
  }
}

/** Always settles. The library's promise stays pending when iOS interrupts or cancels a transfer. */
function transferFile(request: DownloadRequest, toFile: string): Promise<DownloadResult> {
  const {url, headers, signal, onProgress} = request;
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createCancellationError());
      return;
    }

    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports no progress unless `begin` is set.
      begin: () => reportProgress(0),
      progress: ({bytesWritten}) => reportProgress(bytesWritten),
      resumable: () => stopTransfer(new TransferError('network', 'Download was interrupted')),
    });

    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () =>
          stopTransfer(new TransferError('network', `Download stalled for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }

    function reportProgress(receivedByteCount: number) {
      if (!isSettled) {
        restartStallTimer();
        onProgress?.(receivedByteCount);
      }
    }

    function cancelTransfer() {
      stopTransfer(createCancellationError());
    }

    function stopTransfer(error: TransferError) {
      releaseListeners();
      RNFS.stopDownload(jobId);
      reject(error);
    }

    function releaseListeners() {
      isSettled = true;
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', cancelTransfer);
    }

    restartStallTimer();
    signal?.addEventListener('abort', cancelTransfer);
    promise.finally(releaseListeners).then(resolve, error => reject(classifyError(error)));
  });
}

function createCancellationError(): TransferError {
  return new TransferError('cancelled', 'Download was cancelled');
}

/** Only the message distinguishes a full disk from a network failure. */
function classifyError(error: Error): Error {
  const isDiskFull = /No space left on device/.test(error.message);
  return isDiskFull ? error : new TransferError('network', error.message);
}
