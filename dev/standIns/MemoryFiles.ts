import {fromByteArray, toByteArray} from 'base64-js';

import {
  TransferError,
  validateDownload,
  type DownloadRequest,
  type FileEntry,
  type FileService,
  type UploadRequest,
  type UploadResponse,
} from '../../src/services/FileService';
import type {NetworkService} from '../../src/services/NetworkService';

const VALID_PATH_PATTERN = /^[\w.-]+(\/[\w.-]+)*$/;

/** Holds the app's files in memory and transfers them through `network`. */
export class MemoryFiles implements FileService {
  freeByteCount = 32_000_000_000;

  private readonly network: NetworkService;
  private readonly blobsByPath: Map<string, Blob>;

  constructor(network: NetworkService, blobsByPath = new Map<string, Blob>()) {
    this.network = network;
    this.blobsByPath = blobsByPath;
  }

  getUri(path: string): string {
    return `file:///data/${path}`;
  }

  async exists(path: string): Promise<boolean> {
    return this.listPaths(path).length > 0;
  }

  async readBase64(path: string): Promise<string> {
    return fromByteArray(new Uint8Array(await this.readBlob(path).arrayBuffer()));
  }

  async writeBase64(path: string, base64: string): Promise<void> {
    await this.writeBlob(path, new Blob([new Uint8Array(toByteArray(base64))]));
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, this.readBlob(sourcePath));
    await this.remove(sourcePath);
  }

  async append(sourcePath: string, destinationPath: string): Promise<void> {
    const parts = [this.findBlob(destinationPath) ?? '', this.readBlob(sourcePath)];
    await this.writeBlob(destinationPath, new Blob(parts));
  }

  async remove(path: string): Promise<void> {
    this.listPaths(path).forEach(filePath => this.blobsByPath.delete(filePath));
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    return this.listPaths(directoryPath)
      .map(path => ({
        name: path.slice(directoryPath.length + 1),
        byteCount: this.readBlob(path).size,
      }))
      .filter(entry => !entry.name.includes('/'));
  }

  async getByteCount(path: string): Promise<number> {
    return this.listPaths(path).reduce((sum, filePath) => sum + this.readBlob(filePath).size, 0);
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  async download(request: DownloadRequest): Promise<void> {
    const {url, path, headers, signal, onProgress} = request;
    const {statusCode, body} = await this.transfer(new Request(url, {headers, signal}));
    validateDownload(request, statusCode, body.size);
    onProgress?.(body.size);
    await this.writeBlob(path, body);
  }

  async upload({url, path, headers, signal}: UploadRequest): Promise<UploadResponse> {
    const request = new Request(url, {method: 'PUT', headers, signal, body: this.readBlob(path)});
    const {statusCode, body} = await this.transfer(request);
    return {statusCode, body: await body.text()};
  }

  /** Lists the file at `path`, or the files below it at any depth. Without `path`, lists all. */
  listPaths(path?: string): string[] {
    if (path !== undefined && this.blobsByPath.has(path)) {
      return [path];
    }
    const prefix = path === undefined ? '' : `${path}/`;
    return [...this.blobsByPath.keys()].filter(filePath => filePath.startsWith(prefix));
  }

  findBlob(path: string): Blob | undefined {
    return this.blobsByPath.get(path);
  }

  readBlob(path: string): Blob {
    const blob = this.findBlob(path);
    if (blob === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    if (!VALID_PATH_PATTERN.test(path)) {
      throw new Error(`path must match ${VALID_PATH_PATTERN}, got ${path}`);
    }
    this.blobsByPath.set(path, blob);
  }

  private async transfer(request: Request): Promise<{statusCode: number; body: Blob}> {
    try {
      const response = await this.network.fetch(request);
      return {statusCode: response.status, body: await response.blob()};
    } catch (error) {
      throw new TransferError(request.signal.aborted ? 'cancelled' : 'network', String(error));
    }
  }
}
