import {sql} from 'kysely';

import type {Database, MediaFilesTable} from '../database/schema';
import {selectValues} from '../database/selectValues';
import type {Download, DownloadPlan, MediaTotals} from './downloadPlan';
import type {FailureReason, SyncFailure} from './failures';
import type {FileProgress} from './status';
import type {SyncContext} from './SyncContext';

const FLUSH_INTERVAL_MS = 400;
const MAX_UNSAVED_FILE_COUNT = 500;

type DownloadedFile = MediaFilesTable & {byteCount: number};

function getFileProgress(totalCount: number, missingCount: number): FileProgress {
  return {totalCount, completedCount: totalCount - missingCount};
}

/** Returns the number of media records whose last missing size is among `files`. */
function saveMediaFiles(db: Database, files: MediaFilesTable[]): Promise<number> {
  return db.transaction().execute(async transaction => {
    await sql`
      REPLACE INTO mediaFiles (mediaId, size, path)
      SELECT value ->> '$.mediaId', value ->> '$.size', value ->> '$.path'
      FROM jsonb_each(${JSON.stringify(files)})
    `.execute(transaction);
    const {rows} = await sql<{completedCount: number}>`
      SELECT count(DISTINCT value) AS completedCount
      FROM ${selectValues(files.map(file => file.mediaId))}
      WHERE NOT EXISTS (SELECT 1 FROM missingMediaFiles WHERE mediaId = value)
    `.execute(transaction);
    return rows[0].completedCount;
  });
}

/** Records finished downloads in batches, to avoid a commit and a render for every image. */
export class DownloadProgress {
  private readonly context: SyncContext;
  /** As of the last flush. */
  private readonly mediaTotals: MediaTotals;
  private readonly attachmentCount: number;
  private readonly failuresById = new Map<string, SyncFailure>();
  private readonly unsavedFiles: DownloadedFile[] = [];
  private flushTime = 0;
  private missingAttachmentCount: number;

  constructor(context: SyncContext, plan: DownloadPlan) {
    this.context = context;
    this.mediaTotals = {...plan.mediaTotals};
    this.attachmentCount = plan.attachmentCount;
    this.missingAttachmentCount = plan.attachmentDownloads.length;
  }

  get failures(): SyncFailure[] {
    return [...this.failuresById.values()];
  }

  get isComplete(): boolean {
    return this.mediaTotals.missingCount + this.missingAttachmentCount === 0;
  }

  async addSuccess(download: Download, mediaFile: MediaFilesTable | null): Promise<void> {
    if (mediaFile === null) {
      this.missingAttachmentCount -= 1;
    } else {
      this.unsavedFiles.push({...mediaFile, byteCount: download.byteCount});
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
    this.flushTime = Date.now();
    if (this.unsavedFiles.length > 0) {
      await this.saveFiles(this.unsavedFiles.splice(0));
    }
    const {totalCount, totalByteCount, missingCount, missingByteCount} = this.mediaTotals;
    this.context.listener.onStatusChange({
      images: getFileProgress(totalCount, missingCount),
      imageFraction: missingByteCount === 0 ? 1 : 1 - missingByteCount / totalByteCount,
      attachments: getFileProgress(this.attachmentCount, this.missingAttachmentCount),
      downloadFailures: this.failures,
    });
  }

  private async saveFiles(files: DownloadedFile[]): Promise<void> {
    const completedCount = await saveMediaFiles(this.context.db, files).catch(error => {
      this.unsavedFiles.push(...files);
      throw error;
    });
    this.mediaTotals.missingCount -= completedCount;
    this.mediaTotals.missingByteCount -= files.reduce((sum, file) => sum + file.byteCount, 0);
    this.context.listener.onMediaDownload();
  }
}
