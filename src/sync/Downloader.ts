import {getAvailableByteCount, reconcileCachedFiles, removeCachedFiles} from './cache';
import {createDownloadPlan, type Download, type DownloadPlan} from './downloadPlan';
import {DownloadProgress} from './DownloadProgress';
import {DownloadQueue} from './DownloadQueue';
import {
  getFailureReason,
  isConnectionFailure,
  reportFailure,
  type FailureReason,
  type SyncFailure,
} from './failures';
import {getCatalogVersion} from './mediaScan';
import type {SyncContext} from './SyncContext';

const WORKER_COUNT = 4;
export const CELLULAR_LIMIT_BYTES = 100_000_000;

type DownloadRun = {progress: DownloadProgress; signal: AbortSignal; shouldStop: () => boolean};

/** Keeps the cached images and attachments in step with the catalog. Calls must not overlap. */
export class Downloader {
  /** The user's consent to exceed the cellular limit. It lasts until nothing is missing. */
  isCellularAllowed = false;
  /** The failures of the last run. */
  failures: SyncFailure[] = [];

  private readonly context: SyncContext;
  private readonly failedIds = new Set<string>();
  private readonly reportedReasons = new Set<FailureReason>();
  /** The state in which no file was missing. While it stays the same, a run has nothing to do. */
  private completeState: string | null = null;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** Downloads the missing files. It starts no further download once `shouldPause` returns true. */
  async downloadMissingFiles(signal: AbortSignal, shouldPause: () => boolean): Promise<void> {
    const state = await this.readCatalogState();
    if (state === this.completeState) {
      return;
    }
    const {listener} = this.context;
    await reconcileCachedFiles(this.context);
    await listener.onTablesChange(['mediaFiles', 'documents']);

    const plan = await createDownloadPlan(this.context);
    const progress = new DownloadProgress(this.context, plan);
    await progress.flush();
    this.completeState = progress.isComplete ? state : null;
    await this.downloadWithinLimits(plan, {
      progress,
      signal,
      shouldStop: () => signal.aborted || shouldPause(),
    });
    this.failures = progress.failures;
    await progress.flush();
    if (progress.isComplete) {
      this.isCellularAllowed = false;
    }
  }

  async clearCache(): Promise<void> {
    this.completeState = null;
    await removeCachedFiles(this.context);
    await this.context.listener.onTablesChange(['mediaFiles', 'documents']);
    await new DownloadProgress(this.context, await createDownloadPlan(this.context)).flush();
  }

  /** Changes when a pull changes the required files, or a document's local copy changes. */
  private async readCatalogState(): Promise<string> {
    const {db} = this.context;
    const localCopies = await db.selectFrom('documents').select('localVersion').execute();
    return JSON.stringify([await getCatalogVersion(db), localCopies]);
  }

  /** Downloads what the connection and the free space allow, and reports why the rest waits. */
  private async downloadWithinLimits(plan: DownloadPlan, run: DownloadRun): Promise<void> {
    const {listener, services} = this.context;
    const {isCellular} = await services.network.getState();
    if (isCellular && plan.byteCount > CELLULAR_LIMIT_BYTES && !this.isCellularAllowed) {
      listener.onStatusChange({downloadBlock: {reason: 'cellular', byteCount: plan.byteCount}});
      return;
    }

    const availableByteCount = await getAvailableByteCount(services.files);
    const hasSpace = plan.byteCount <= availableByteCount;
    const queue = new DownloadQueue(plan, this.failedIds, availableByteCount);
    let workerCount = WORKER_COUNT;
    while (workerCount > 0) {
      const downloads = await queue.takeBatch();
      const byteCount = queue.remainingByteCount;
      listener.onStatusChange({downloadBlock: hasSpace ? null : {reason: 'lowStorage', byteCount}});
      if (downloads.length === 0 || run.shouldStop()) {
        return;
      }
      const workers = Array.from({length: workerCount}, () => this.runWorker(downloads, run));
      workerCount = (await Promise.all(workers)).filter(canContinue => canContinue).length;
    }
  }

  /**
   * Takes from `downloads` until none is left. Returns false at its first connection failure, so an
   * unreachable server costs one timeout.
   */
  private async runWorker(
    downloads: Download[],
    {progress, signal, shouldStop}: DownloadRun,
  ): Promise<boolean> {
    const takeDownload = () => (shouldStop() ? undefined : downloads.shift());
    for (let download = takeDownload(); download !== undefined; download = takeDownload()) {
      try {
        await progress.addSuccess(download, await download.run(signal));
      } catch (error) {
        const reason = getFailureReason(error);
        if (!this.reportedReasons.has(reason)) {
          this.reportedReasons.add(reason);
          reportFailure(this.context.services.crashReporter, 'download', error);
        }
        progress.addFailure(download, reason);
        this.failedIds.add(download.item.id);
        // A captive portal answers every download with a page of the wrong size.
        if (
          isConnectionFailure(reason) ||
          reason === 'size_mismatch' ||
          reason === 'storage_full'
        ) {
          return false;
        }
      }
    }
    return true;
  }
}
