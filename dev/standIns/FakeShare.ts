import type {ShareRequest, ShareService} from '../../src/services/ShareService';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {Emitter} from './Emitter';
import type {MemoryFiles} from './MemoryFiles';

export type SharedFile = ShareRequest & {content: Blob};

/** Records what the app passes to the share sheet and to the system viewer. */
export class FakeShare implements ShareService {
  sharedFiles: SharedFile[] = [];
  viewedFiles: SharedFile[] = [];
  hasSystemViewer = true;

  private readonly shareEmitter = new Emitter<SharedFile>();
  private readonly files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  async shareFile(request: ShareRequest): Promise<void> {
    this.sharedFiles.push(this.emitFile(request));
  }

  async openInSystemViewer(request: ShareRequest): Promise<'opened' | 'noViewer'> {
    if (!this.hasSystemViewer) {
      return 'noViewer';
    }
    this.viewedFiles.push(this.emitFile(request));
    return 'opened';
  }

  async removeCopies(): Promise<void> {
    this.sharedFiles = [];
    this.viewedFiles = [];
  }

  onShare(listener: (sharedFile: SharedFile) => void): Unsubscribe {
    return this.shareEmitter.subscribe(listener);
  }

  private emitFile(request: ShareRequest): SharedFile {
    const content = new Blob([this.files.readBlob(request.path)], {type: request.contentType});
    const sharedFile = {...request, content};
    this.shareEmitter.emit(sharedFile);
    return sharedFile;
  }
}
