import type {MediaFilesTable} from '../database/schema';
import type {Download, DownloadPlan} from './downloadPlan';
import type {FailureReason, SyncFailure} from './failures';
import type {FileProgress} from './status';
import type {SyncContext} from './SyncContext';

const FLUSH_INTERVAL_MS = 400;
const MAX_UNSAVED_FILE_COUNT = 500;

function getFileProgress(totalCount: number, missingCount: number): FileProgress {
  return {totalCount, completedCount: totalCount - missingCount};
}

/** Records finished downloads in batches, to avoid a commit and a render for every image. */
export class DownloadProgress {
  private readonly context: SyncContext;
  private readonly totalCounts: DownloadPlan['totalCounts'];
  private readonly failuresById = new Map<string, SyncFailure>();
  private readonly unsavedFiles: MediaFilesTable[] = [];
  private flushTime = 0;
  /** The images that lacked a size at the last flush. */
  private missingImageCount = 0;
  private missingAttachmentCount: number;

  constructor(context: SyncContext, plan: DownloadPlan) {
    this.context = context;
    this.totalCounts = plan.totalCounts;
    this.missingAttachmentCount = plan.attachmentDownloads.length;
  }

  get failures(): SyncFailure[] {
    return [...this.failuresById.values()];
  }

  get isComplete(): boolean {
    return this.missingImageCount + this.missingAttachmentCount === 0;
  }

  async addSuccess(download: Download, mediaFile: MediaFilesTable | null): Promise<void> {
    if (download.group === 'attachments') {
      this.missingAttachmentCount -= 1;
    }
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
    const {imageCount} = await db
      .selectFrom('missingMediaFiles')
      .select(db.fn.count<number>('mediaId').distinct().as('imageCount'))
      .executeTakeFirstOrThrow();
    this.missingImageCount = imageCount;
    listener.onStatusChange({
      images: getFileProgress(this.totalCounts.images, this.missingImageCount),
      attachments: getFileProgress(this.totalCounts.attachments, this.missingAttachmentCount),
      downloadFailures: this.failures,
    });
  }
}
