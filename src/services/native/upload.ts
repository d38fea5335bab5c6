import BlobUtil from 'react-native-blob-util';

import {TransferError, type UploadRequest, type UploadResponse} from '../FileService';
import {assertFileExists, getAbsolutePath} from './fileSystem';

export async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const {url, headers, signal} = request;
  const absolutePath = getAbsolutePath(request.path);
  // For a missing file, the library sends an empty body.
  await assertFileExists(absolutePath);
  if (signal?.aborted) {
    throw new TransferError('cancelled', 'Upload was cancelled');
  }

  const task = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(absolutePath));
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return {statusCode: response.info().status, body: await response.text()};
  } catch (error) {
    throw new TransferError(signal?.aborted ? 'cancelled' : 'network', `Upload failed: ${error}`);
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}
