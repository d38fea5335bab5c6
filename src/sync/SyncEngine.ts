import {hasErrorCode} from '../api/RequestError';
import {Backoff} from './Backoff';
import {Downloader} from './Downloader';
import {getFailureReason, isTemporaryFailure, reportFailure, type FailureReason} from './failures';
import {pullTables} from './pull';
import {pushClients} from './pushClients';
import {pushPdfs} from './pushPdfs';
import {listRefusedQuotations, pushQuotations} from './pushQuotations';
import {PushReport} from './PushReport';
import {SerialTask} from './SerialTask';
import {INITIAL_SYNC_STATUS} from './status';
import type {SyncContext} from './SyncContext';

/**
 * Syncs one account. Records and files are separate tasks, so a long download never delays a
 * submission. No method rejects because a sync failed: failures go to the listener.
 */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly downloader: Downloader;
  private readonly backoff = new Backoff();
  private readonly stopController = new AbortController();
  private readonly recordTask = new SerialTask(() => this.syncRecords());
  private readonly fileTask = new SerialTask(() => this.syncFiles());
  /** The quotations whose submission or PDF has timed out, least recently tried first. */
  private readonly deferredIds = new Set<string>();
  private downloadController = new AbortController();
  /** Why the last sync stopped early. */
  private error: FailureReason | null = null;
  private pushReport: PushReport;

  constructor(context: Omit<SyncContext, 'signal'>) {
    this.context = {...context, signal: this.stopController.signal};
    this.downloader = new Downloader(this.context);
    this.pushReport = new PushReport(this.context);
  }

  /** Resolves when the records are exchanged. The downloads that follow are not awaited. */
  async requestSync(): Promise<void> {
    await this.recordTask.requestRun();
    this.fileTask.requestRun();
  }

  allowCellularDownloads(): void {
    this.downloader.isCellularAllowed = true;
    this.requestSync();
  }

  /** Cancels the downloads and deletes the downloaded files. The next sync fetches them again. */
  async clearCache(): Promise<void> {
    this.downloadController.abort();
    try {
      await this.fileTask.waitUntilIdle();
      await this.downloader.clearCache();
    } finally {
      this.downloadController = new AbortController();
    }
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await this.recordTask.waitUntilIdle();
      await this.fileTask.waitUntilIdle();
    } while (this.recordTask.isRunning || this.fileTask.isRunning);
  }

  /** Cancels every transfer and waits until nothing uses the database. It cannot be undone. */
  async stop(): Promise<void> {
    this.stopController.abort();
    this.downloadController.abort();
    this.backoff.cancelRetry();
    await this.waitUntilIdle();
  }

  private async syncRecords(): Promise<void> {
    const {listener, services, signal} = this.context;
    if (signal.aborted) {
      return;
    }
    this.backoff.cancelRetry();
    try {
      if ((await services.network.getState()).isConnected) {
        this.error = null;
        await this.pushRecords();
        listener.onStatusChange({phase: 'pulling'});
        await pullTables(this.context);
        await this.pushDeferredQuotations();
      }
    } catch (error) {
      this.handleError('syncRecords', error);
    }
    listener.onStatusChange({phase: 'idle'});
    this.updateRetry();
  }

  private async pushRecords(): Promise<void> {
    const {context} = this;
    const {sent, received, pushFailures} = INITIAL_SYNC_STATUS;
    context.listener.onStatusChange({phase: 'pushing', error: null, sent, received, pushFailures});

    const report = new PushReport(context);
    this.pushReport = report;
    for (const refusal of await listRefusedQuotations(context.db)) {
      report.addFailure(refusal);
    }
    await pushClients(context, report);
    await this.pushQuotationsWithPdfs(quotationId => !this.deferredIds.has(quotationId));
  }

  private async pushQuotationsWithPdfs(
    isIncluded: (quotationId: string) => boolean,
  ): Promise<void> {
    try {
      await pushQuotations(this.context, this.pushReport, isIncluded);
      await pushPdfs(this.context, this.pushReport, isIncluded);
    } catch (error) {
      const failure = this.pushReport.failures.at(-1);
      if (failure?.reason === 'timeout') {
        this.deferredIds.add(failure.id);
      }
      throw error;
    }
  }

  /** Runs last, so that an upload that is too large for the connection delays nothing else. */
  private async pushDeferredQuotations(): Promise<void> {
    try {
      for (const deferredId of [...this.deferredIds]) {
        this.deferredIds.delete(deferredId);
        this.context.listener.onStatusChange({phase: 'pushing'});
        await this.pushQuotationsWithPdfs(quotationId => quotationId === deferredId);
      }
    } catch (error) {
      // The server has just answered the pull, so a timeout concerns only the listed item.
      if (!hasErrorCode(error, 'timeout')) {
        throw error;
      }
    }
  }

  private async syncFiles(): Promise<void> {
    const {listener, services} = this.context;
    const {signal} = this.downloadController;
    if (this.context.signal.aborted || signal.aborted) {
      return;
    }
    listener.onStatusChange({isDownloading: true});
    try {
      // A paused run still counts the missing files, which decides the offline readiness.
      const {isConnected} = await services.network.getState();
      const shouldPause = () => !isConnected || this.error !== null || this.recordTask.isRunning;
      await this.downloader.downloadMissingFiles(signal, shouldPause);
    } catch (error) {
      this.handleError('syncFiles', error);
    }
    listener.onStatusChange({isDownloading: false});
    this.updateRetry();
  }

  private handleError(operation: string, error: unknown): void {
    this.error = getFailureReason(error);
    this.context.listener.onStatusChange({error: this.error});
    reportFailure(this.context.services.crashReporter, operation, error);
  }

  private updateRetry(): void {
    const itemFailures = [...this.pushReport.failures, ...this.downloader.failures];
    const reasons = this.error ? [this.error] : itemFailures.map(failure => failure.reason);
    if (reasons.some(isTemporaryFailure) && !this.context.signal.aborted) {
      this.backoff.scheduleRetry(() => this.requestSync());
    } else {
      this.backoff.reset();
    }
  }
}
