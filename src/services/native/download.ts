import RNFS, {type DownloadResult} from 'react-native-fs';

import {
  TransferError,
  validateDownload,
  type DownloadRequest,
  type FileService,
} from '../FileService';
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
      // `RNFS.downloadFile` also resolves for an error status.
      const {statusCode, bytesWritten} = await transferFile(request, temporaryPath);
      validateDownload(request, statusCode, bytesWritten);
      await RNFS.mkdir(getParentPath(destinationPath), EXCLUDED_FROM_BACKUP);
      await moveFile(temporaryPath, destinationPath);
    } catch (error) {
      await removeIfExists(temporaryPath);
      throw error;
    }
  };
}

/** Always settles. The library's promise stays pending when iOS interrupts or cancels a transfer. */
function transferFile(request: DownloadRequest, toFile: string): Promise<DownloadResult> {
  const {url, headers, signal, onProgress} = request;
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createCancellationError());
      return;
    }

    let isSettled = false;
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: STALL_TIMEOUT_MS,
      // Both platforms restart this timeout whenever data arrives.
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports no progress unless `begin` is set.
      begin: () => reportProgress(0),
      progress: ({bytesWritten}) => reportProgress(bytesWritten),
      resumable: () => stopTransfer(new TransferError('network', 'Download was interrupted')),
    });

    function reportProgress(receivedByteCount: number) {
      if (!isSettled) {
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
      signal?.removeEventListener('abort', cancelTransfer);
    }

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
