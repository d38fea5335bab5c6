import {clear, createStore, delMany, entries, set} from 'idb-keyval';

import type {NetworkService} from '../../../src/services/NetworkService';
import {MemoryFiles} from '../../standIns/MemoryFiles';

const fileStore = createStore('samplecase', 'files');

/** Writes each file through to IndexedDB, and gives it an object URL. */
export class BrowserFiles extends MemoryFiles {
  private readonly urisByBlob = new WeakMap<Blob, string>();

  static async load(network: NetworkService): Promise<BrowserFiles> {
    return new BrowserFiles(network, new Map(await entries<string, Blob>(fileStore)));
  }

  override getUri(path: string): string {
    const blob = this.findBlob(path);
    if (blob === undefined) {
      // As on a phone, a missing file has a URI that fails to load.
      return 'about:invalid';
    }
    const uri = this.urisByBlob.get(blob) ?? URL.createObjectURL(blob);
    this.urisByBlob.set(blob, uri);
    return uri;
  }

  override async writeBlob(path: string, blob: Blob): Promise<void> {
    await super.writeBlob(path, blob);
    await set(path, blob, fileStore);
  }

  override async remove(path: string): Promise<void> {
    await delMany(this.listPaths(path), fileStore);
    await super.remove(path);
  }

  erase(): Promise<void> {
    return clear(fileStore);
  }
}
