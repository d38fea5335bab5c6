import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type {ShareRequest, ShareService} from '../ShareService';
import {getAbsolutePath, getFileUri, removeIfExists} from './fileSystem';

// A file name has at most 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;
const COPY_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`;

export const share: ShareService = {
  async shareFile(request) {
    const url = getFileUri(await createNamedCopy(request));
    await Share.open({
      url,
      type: request.contentType,
      message: request.message,
      failOnCancel: false,
    });
  },

  async openInSystemViewer(request) {
    try {
      await BlobUtil.android.actionViewIntent(await createNamedCopy(request), request.contentType);
      return 'opened';
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOAPP') {
        return 'noViewer';
      }
      throw error;
    }
  },

  removeCopies: () => removeIfExists(COPY_DIRECTORY),
};

/**
 * Returns the absolute path of a copy in the cache directory, the only one that react-native-share's
 * Android file provider covers. The copy outlives the call, because the other app can read it at any
 * later time.
 */
async function createNamedCopy({path, fileName}: ShareRequest): Promise<string> {
  const copyPath = `${COPY_DIRECTORY}/${sanitizeFileName(fileName)}`;
  await RNFS.mkdir(COPY_DIRECTORY);
  await removeIfExists(copyPath);
  await RNFS.copyFile(getAbsolutePath(path), copyPath);
  return copyPath;
}

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[/\\:*?"<>|]/g, '-').replace(/\s+/g, ' ');
  const extension = safeName.match(/\.\w{1,8}$/)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
