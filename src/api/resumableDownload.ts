/**
 * react-native-fs cannot continue a file: Android truncates its destination, and iOS delivers
 * nothing of an interrupted response. A large file is therefore requested in consecutive ranges,
 * and each complete range is appended to a partial file, whose size is the offset of the next one.
 */
import pLimit, {type Limit} from 'p-limit';

import type {DownloadRequest, FileService} from '../services/FileService';
import {waitUnlessCancelled} from './http';
import {RequestError} from './RequestError';
import {downloadFile, type TransferContext} from './transfers';

/** The most that an interruption loses. */
export const RANGE_BYTE_COUNT = 4_000_000;

type ResumableRequest = Omit<DownloadRequest, 'headers'> & {expectedByteCount: number};

const locksByPath = new Map<string, Limit>();

/** A sync and the user can download the same file at once. They then take turns with its ranges. */
function runExclusively<Result>(path: string, task: () => Promise<Result>): Promise<Result> {
  const lock = locksByPath.get(path) ?? pLimit(1);
  locksByPath.set(path, lock);
  return lock(task);
}

function getPartialPath(path: string): string {
  return `${path}.partial`;
}

export function isPartialDownload(path: string): boolean {
  return /\.(partial|range)$/.test(path);
}

/** Returns how much of the file at `path` an interrupted download has kept. */
export function getPartialByteCount(files: FileService, path: string): Promise<number> {
  return files.getByteCount(getPartialPath(path));
}

export function discardPartialDownload(files: FileService, path: string): Promise<void> {
  return runExclusively(path, () => files.remove(getPartialPath(path)));
}

/** Returns the number of bytes that are now stored. The last range completes the file at `path`. */
async function downloadNextRange(
  context: TransferContext,
  {url, path, expectedByteCount, signal, onProgress}: ResumableRequest,
): Promise<number> {
  const {files} = context.services;
  if (await files.exists(path)) {
    return expectedByteCount;
  }
  const partialPath = getPartialPath(path);
  const rangePath = `${path}.range`;
  const start = await files.getByteCount(partialPath);
  const end = Math.min(start + RANGE_BYTE_COUNT, expectedByteCount);

  // The range is empty if the app was terminated between the last append and the move.
  if (start < end) {
    onProgress?.(start);
    await downloadFile(
      context,
      {
        url,
        path: rangePath,
        expectedByteCount: end - start,
        signal,
        onProgress: receivedByteCount => onProgress?.(start + receivedByteCount),
      },
      {Range: `bytes=${start}-${end - 1}`},
    );
    await files.append(rangePath, partialPath).finally(() => files.remove(rangePath));
  }
  // After a failed write, or a cache that was cleared meanwhile, the bytes are at wrong offsets.
  if ((await files.getByteCount(partialPath)) !== end) {
    await files.remove(partialPath);
    throw new RequestError('size_mismatch');
  }
  if (end === expectedByteCount) {
    await files.move(partialPath, path);
  }
  return end;
}

/**
 * Like `downloadFile`, but continues an interrupted download, also after a restart of the app.
 * `path` must be specific to the content of `url`, and that content must never change.
 */
export async function downloadFileResumably(
  context: TransferContext,
  request: ResumableRequest,
): Promise<void> {
  const {path, expectedByteCount, signal} = request;
  if (expectedByteCount <= RANGE_BYTE_COUNT) {
    return downloadFile(context, request);
  }
  let storedByteCount = 0;
  while (storedByteCount < expectedByteCount) {
    const nextRange = runExclusively(path, () => downloadNextRange(context, request));
    storedByteCount = await waitUnlessCancelled(nextRange, signal);
  }
}
