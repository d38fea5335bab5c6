import type {MediaFilesTable} from '../database/schema';
import type {Download, DownloadPlan} from './downloadPlan';
import type {FailureReason, SyncFailure} from './failures';
import type {FileProgress} from './status';
import type {SyncContext} from './SyncContext';

const FLUSH_INTERVAL_MS = 400;
const MAX_UNSAVED_FILE_COUNT = 500;

/** Records finished downloads in batches, to avoid a commit and a render for every image. */
export class DownloadProgress {
  private readonly context: SyncContext;
  private readonly totalCounts: DownloadPlan['totalCounts'];
  /** The number of files that each incomplete item still lacks. */
  private readonly missingCounts = {
    images: new Map<string, number>(),
    attachments: new Map<string, number>(),
  };
  private readonly failuresById = new Map<string, SyncFailure>();
  private readonly unsavedFiles: MediaFilesTable[] = [];
  private flushTime = 0;

  constructor(context: SyncContext, plan: DownloadPlan) {
    this.context = context;
    this.totalCounts = plan.totalCounts;
    plan.downloads.forEach(download => this.changeMissingCount(download, 1));
  }

  get failures(): SyncFailure[] {
    return [...this.failuresById.values()];
  }

  get isComplete(): boolean {
    return this.missingCounts.images.size + this.missingCounts.attachments.size === 0;
  }

  async addSuccess(download: Download, mediaFile: MediaFilesTable | null): Promise<void> {
    this.changeMissingCount(download, -1);
    if (mediaFile !== null) {
      this.unsavedFiles.push(mediaFile);
    }
    const isDue = Date.now() - this.flushTime >= FLUSH_INTERVAL_MS;
    if (isDue || this.unsavedFiles.length >= MAX_UNSAVED_FILE_COUNT) {
      await this.flush();
    }
  }

  addFailure({item}: Download, reason: FailureReason): void {
    this.failuresById.set(item.id, {...item, reason});
  }

  async flush(): Promise<void> {
    const {db, listener} = this.context;
    this.flushTime = Date.now();
    const mediaFiles = this.unsavedFiles.splice(0);
    if (mediaFiles.length > 0) {
      try {
        await db.replaceInto('mediaFiles').values(mediaFiles).execute();
      } catch (error) {
        this.unsavedFiles.push(...mediaFiles);
        throw error;
      }
      listener.onMediaDownload();
    }
    listener.onStatusChange({
      images: this.getFileProgress('images'),
      attachments: this.getFileProgress('attachments'),
      downloadFailures: this.failures,
    });
  }

  private getFileProgress(group: Download['group']): FileProgress {
    const totalCount = this.totalCounts[group];
    return {totalCount, completedCount: totalCount - this.missingCounts[group].size};
  }

  private changeMissingCount({group, item}: Download, difference: number): void {
    const counts = this.missingCounts[group];
    const missingCount = (counts.get(item.id) ?? 0) + difference;
    if (missingCount === 0) {
      counts.delete(item.id);
    } else {
      counts.set(item.id, missingCount);
    }
  }
}
