import RNFS from 'react-native-fs';

/** Converts a `FileService` path. */
export function getAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

export function getFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** `RNFS.unlink` rejects on a missing path, and on Android without a specific error code. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

export async function assertFileExists(absolutePath: string): Promise<void> {
  if (!(await RNFS.exists(absolutePath))) {
    throw new Error(`No file at path=${absolutePath}`);
  }
}

/** Takes absolute paths. `RNFS.moveFile` alone fails on iOS when the destination exists. */
export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await assertFileExists(sourcePath);
  await RNFS.mkdir(getParentPath(destinationPath));
  await removeIfExists(destinationPath);
  await RNFS.moveFile(sourcePath, destinationPath);
}
