import type {DownloadFileOptions} from 'react-native-fs';

/** File contents by absolute path. */
export const storedFiles = new Map<string, string>();
export const directoriesExcludedFromBackup = new Set<string>();
const directories = new Set<string>();

function listDescendants(path: string) {
  return [...storedFiles.keys()].filter(filePath => filePath.startsWith(`${path}/`));
}

function hasEntry(path: string) {
  return storedFiles.has(path) || directories.has(path) || listDescendants(path).length > 0;
}

function assertEntry(path: string) {
  if (!hasEntry(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function describeEntry(path: string) {
  assertEntry(path);
  return {
    path,
    name: path.slice(path.lastIndexOf('/') + 1),
    // A directory reports the size of its own inode.
    size: storedFiles.get(path)?.length ?? 4096,
    isFile: () => storedFiles.has(path),
    isDirectory: () => !storedFiles.has(path),
  };
}

async function readFile(path: string, encoding: BufferEncoding = 'latin1') {
  assertEntry(path);
  return Buffer.from(storedFiles.get(path) ?? '', 'latin1').toString(encoding);
}

async function writeFile(path: string, content: string, encoding: BufferEncoding = 'latin1') {
  assertEntry(path.slice(0, path.lastIndexOf('/')));
  storedFiles.set(path, Buffer.from(content, encoding).toString('latin1'));
}

async function copyFile(sourcePath: string, destinationPath: string) {
  if (hasEntry(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  await writeFile(destinationPath, await readFile(sourcePath));
}

/** react-native-fs in memory, with iOS's stricter rules: no copy or move onto an existing file. */
const reactNativeFs = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  copyFile,
  readFile,
  writeFile,
  exists: async (path: string) => hasEntry(path),
  stat: async (path: string) => describeEntry(path),
  getFSInfo: async () => ({freeSpace: 2 ** 34}),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),

  async mkdir(path: string, options?: {NSURLIsExcludedFromBackupKey?: boolean}) {
    directories.add(path);
    if (options?.NSURLIsExcludedFromBackupKey) {
      directoriesExcludedFromBackup.add(path);
    }
  },

  async moveFile(sourcePath: string, destinationPath: string) {
    await copyFile(sourcePath, destinationPath);
    storedFiles.delete(sourcePath);
  },

  async readDir(path: string) {
    assertEntry(path);
    const names = listDescendants(path).map(child => child.slice(path.length).split('/')[1]);
    return [...new Set(names)].map(name => describeEntry(`${path}/${name}`));
  },

  async unlink(path: string) {
    assertEntry(path);
    [path, ...listDescendants(path)].forEach(filePath => storedFiles.delete(filePath));
    directories.delete(path);
  },
};

/** Answers downloads as the library does: it resolves for every status, and writes only a 2xx. */
export function answerDownloads(
  getResponse: (options: DownloadFileOptions) => Promise<{statusCode: number; body: string}>,
) {
  reactNativeFs.downloadFile.mockImplementation((options: DownloadFileOptions) => ({
    jobId: 1,
    promise: getResponse(options).then(async ({statusCode, body}) => {
      if (statusCode < 300) {
        await writeFile(options.toFile, body);
      }
      return {statusCode, bytesWritten: body.length};
    }),
  }));
}

export function resetFileSystem() {
  storedFiles.clear();
  directories.clear();
  directoriesExcludedFromBackup.clear();
  reactNativeFs.downloadFile.mockReset();
  reactNativeFs.stopDownload.mockReset();
}

export default reactNativeFs;
