export type FileEntry = {name: string; byteCount: number};

export type DownloadRequest = {
  url: string;
  /** Destination. Its directory is excluded from device backups, so keep unsent work elsewhere. */
  path: string;
  /** With `Range`, the response must be a 206, and iOS reports no progress. */
  headers: Record<string, string>;
  /** When given, a body of any other size fails with `sizeMismatch`. */
  expectedByteCount?: number;
  signal?: AbortSignal;
  onProgress?: (receivedByteCount: number) => void;
};

export type UploadRequest = {
  url: string;
  path: string;
  /** Includes `Content-Type`. */
  headers: Record<string, string>;
  signal?: AbortSignal;
};

export type UploadResponse = {statusCode: number; body: string};

/** `network` covers an unreachable server and an interrupted or stalled transfer. */
type TransferFailureReason = 'network' | 'httpStatus' | 'sizeMismatch' | 'cancelled';

export class TransferError extends Error {
  readonly reason: TransferFailureReason;
  /** Set when `reason` is `httpStatus`. */
  readonly statusCode: number | undefined;

  constructor(reason: TransferFailureReason, message: string, statusCode?: number) {
    super(message);
    this.name = 'TransferError';
    this.reason = reason;
    this.statusCode = statusCode;
  }
}

/** Throws `TransferError` unless the response has the status and size that `request` expects. */
export function validateDownload(
  {headers, expectedByteCount}: DownloadRequest,
  statusCode: number,
  byteCount: number,
): void {
  const expectedStatusCode = 'Range' in headers ? 206 : 200;
  if (statusCode !== expectedStatusCode) {
    throw new TransferError('httpStatus', `Download returned statusCode=${statusCode}`, statusCode);
  }
  if (expectedByteCount !== undefined && byteCount !== expectedByteCount) {
    throw new TransferError(
      'sizeMismatch',
      `Download returned byteCount=${byteCount}, expectedByteCount=${expectedByteCount}`,
    );
  }
}

/**
 * The app's private files. Every `path` is relative to the app's data directory, whose location
 * changes with an iOS update. Use only letters, digits, `.`, `_`, `-` and `/` in a path, and give
 * each file its true extension: the system's viewers depend on both. Writers create missing parent
 * directories and replace an existing file.
 */
export interface FileService {
  /** Returns the URI for `<Image>`, Skia and the device views. Never persist it. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Adds the source's content to the destination. iOS ignores a failed write, so check the size. */
  append(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Lists the files directly inside a directory. A missing directory has none. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the size of a file, or of a directory's contents at any depth; 0 for a missing path. */
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /**
   * Downloads under a temporary name, checks the status and size, and then renames, so a failure
   * leaves an existing file at `path` intact. A failed transfer rejects with `TransferError`.
   */
  download(request: DownloadRequest): Promise<void>;
  /**
   * Sends the file as the raw body of a PUT request. Resolves for every HTTP status, and rejects
   * with `TransferError` when there is no response. The caller's `signal` is the only timeout.
   */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
