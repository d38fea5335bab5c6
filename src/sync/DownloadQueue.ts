import type {Download, DownloadPlan} from './downloadPlan';

/** Hands out a plan's downloads in batches: media files, attachments, then earlier failures. */
export class DownloadQueue {
  /** The size of the files that have not been handed out. */
  remainingByteCount: number;

  private readonly plan: DownloadPlan;
  private readonly failedIds: ReadonlySet<string>;
  private readonly attachments: Download[];
  /** Files that always fail would otherwise end every worker before the others get a turn. */
  private readonly retries: Download[] = [];
  private availableByteCount: number;

  constructor(plan: DownloadPlan, failedIds: Iterable<string>, availableByteCount: number) {
    this.plan = plan;
    this.failedIds = new Set(failedIds);
    this.attachments = [...plan.attachmentDownloads];
    this.availableByteCount = availableByteCount;
    this.remainingByteCount = plan.byteCount;
  }

  /** Returns an empty array after the last file, or after the first one that does not fit. */
  async takeBatch(): Promise<Download[]> {
    const batch = [];
    for (const download of await this.readDownloads()) {
      this.availableByteCount -= download.byteCount;
      if (this.availableByteCount < 0) {
        break;
      }
      this.remainingByteCount -= download.byteCount;
      batch.push(download);
    }
    return batch;
  }

  private async readDownloads(): Promise<Download[]> {
    const mediaDownloads = await this.plan.readMediaDownloads();
    const downloads = mediaDownloads.length > 0 ? mediaDownloads : this.attachments.splice(0);
    if (downloads.length === 0) {
      return this.retries.splice(0);
    }
    const hasFailed = (download: Download) => this.failedIds.has(download.item.id);
    this.retries.push(...downloads.filter(hasFailed));
    const firstAttempts = downloads.filter(download => !hasFailed(download));
    return firstAttempts.length > 0 ? firstAttempts : this.readDownloads();
  }
}
