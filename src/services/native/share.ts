import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type {ShareService} from '../ShareService';
import {getAbsolutePath, getFileUri, removeIfExists} from './fileSystem';

// A file name has at most 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

export const share: ShareService = {
  async shareFile({path, fileName, contentType, message}) {
    // The library's Android file provider covers only the cache directory. The copy stays for the
    // system to remove, because the receiving app can read it after the sheet closes.
    const copyDirectory = `${RNFS.CachesDirectoryPath}/shared`;
    const copyPath = `${copyDirectory}/${sanitizeFileName(fileName)}`;
    await RNFS.mkdir(copyDirectory);
    await removeIfExists(copyPath);
    await RNFS.copyFile(getAbsolutePath(path), copyPath);
    await Share.open({url: getFileUri(copyPath), type: contentType, message, failOnCancel: false});
  },

  async openInSystemViewer(path, contentType) {
    try {
      await BlobUtil.android.actionViewIntent(getAbsolutePath(path), contentType);
      return 'opened';
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOAPP') {
        return 'noViewer';
      }
      throw error;
    }
  },
};

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[/\\:*?"<>|]/g, '-').replace(/\s+/g, ' ');
  const extension = safeName.match(/\.\w{1,8}$/)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
