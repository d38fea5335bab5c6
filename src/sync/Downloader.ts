import type {SyncTableName} from '../api/types';
import {getAvailableByteCount, reconcileCachedFiles, removeCachedFiles} from './cache';
import {createDownloadPlan, type Download} from './downloadPlan';
import {DownloadProgress} from './DownloadProgress';
import {
  getFailureReason,
  isConnectionFailure,
  reportFailure,
  type FailureReason,
  type SyncFailure,
} from './failures';
import type {DownloadBlock} from './status';
import type {SyncContext} from './SyncContext';

const WORKER_COUNT = 4;
export const CELLULAR_LIMIT_BYTES = 100_000_000;
const TABLES_WITH_FILES: SyncTableName[] = ['company', 'products', 'media', 'documents'];

function sumByteCounts(downloads: Download[]): number {
  return downloads.reduce((sum, download) => sum + download.byteCount, 0);
}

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
    const {downloads, downloadBlock} = await this.applyLimits(plan.downloads);
    listener.onStatusChange({downloadBlock});

    const stack = this.moveFailuresToEnd(downloads).reverse();
    const takeDownload = () => (signal.aborted || shouldPause() ? undefined : stack.pop());
    await Promise.all(
      Array.from({length: WORKER_COUNT}, () => this.runWorker(takeDownload, progress, signal)),
    );
    this.failures = progress.failures;
    await progress.flush();
    this.completeState = plan.downloads.length === 0 ? state : null;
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
    const cursors = await db
      .selectFrom('syncCursors')
      .select('cursor')
      .where('tableName', 'in', TABLES_WITH_FILES)
      .orderBy('tableName')
      .execute();
    return JSON.stringify([cursors, localCopies]);
  }

  /** Returns the downloads that the connection and the free space allow, and why the rest wait. */
  private async applyLimits(
    downloads: Download[],
  ): Promise<{downloads: Download[]; downloadBlock: DownloadBlock | null}> {
    const {network, files} = this.context.services;
    const byteCount = sumByteCounts(downloads);
    const {isCellular} = await network.getState();
    if (isCellular && byteCount > CELLULAR_LIMIT_BYTES && !this.isCellularAllowed) {
      return {downloads: [], downloadBlock: {reason: 'cellular', byteCount}};
    }

    let availableByteCount = await getAvailableByteCount(files);
    for (const [index, download] of downloads.entries()) {
      availableByteCount -= download.byteCount;
      if (availableByteCount < 0) {
        return {
          downloads: downloads.slice(0, index),
          downloadBlock: {reason: 'lowStorage', byteCount: sumByteCounts(downloads.slice(index))},
        };
      }
    }
    return {downloads, downloadBlock: null};
  }

  /** Files that always fail would otherwise end every worker before the others get a turn. */
  private moveFailuresToEnd(downloads: Download[]): Download[] {
    return [
      ...downloads.filter(download => !this.failedIds.has(download.item.id)),
      ...downloads.filter(download => this.failedIds.has(download.item.id)),
    ];
  }

  /** A worker ends at its first connection failure, so an unreachable server costs one timeout. */
  private async runWorker(
    takeDownload: () => Download | undefined,
    progress: DownloadProgress,
    signal: AbortSignal,
  ): Promise<void> {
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
          return;
        }
      }
    }
  }
}
