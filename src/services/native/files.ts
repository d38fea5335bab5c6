import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import type {FileService} from '../FileService';
import {createDownloader} from './download';
import {getAbsolutePath, getFileUri, getParentPath, moveFile, removeIfExists} from './fileSystem';
import {uploadFile} from './upload';

export function createFileService(): FileService {
  return {
    getUri: path => getFileUri(getAbsolutePath(path)),
    exists: path => RNFS.exists(getAbsolutePath(path)),
    readBase64: path => RNFS.readFile(getAbsolutePath(path), 'base64'),
    move: (sourcePath, destinationPath) =>
      moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
    remove: path => removeIfExists(getAbsolutePath(path)),
    download: createDownloader(),
    upload: uploadFile,

    async writeBase64(path, base64) {
      const absolutePath = getAbsolutePath(path);
      await RNFS.mkdir(getParentPath(absolutePath));
      await RNFS.writeFile(absolutePath, base64, 'base64');
    },

    async append(sourcePath, destinationPath) {
      // `RNFS.appendFile` would pass the content through JavaScript as Base64.
      await BlobUtil.fs.appendFile(
        getAbsolutePath(destinationPath),
        getAbsolutePath(sourcePath),
        'uri',
      );
    },

    async listFiles(directoryPath) {
      const absolutePath = getAbsolutePath(directoryPath);
      const entries = (await RNFS.exists(absolutePath)) ? await RNFS.readDir(absolutePath) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(({name, size}) => ({name, byteCount: size}));
    },

    async getByteCount(path) {
      const absolutePath = getAbsolutePath(path);
      return (await RNFS.exists(absolutePath)) ? sumByteCounts(await RNFS.stat(absolutePath)) : 0;
    },

    async getFreeByteCount() {
      const {freeSpace} = await RNFS.getFSInfo();
      return freeSpace;
    },
  };
}

async function sumByteCounts(entry: RNFS.StatResult | RNFS.ReadDirItem): Promise<number> {
  if (!entry.isDirectory()) {
    return entry.size;
  }
  const children = await RNFS.readDir(entry.path);
  const byteCounts = await Promise.all(children.map(sumByteCounts));
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}
