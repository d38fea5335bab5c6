import {getFailureReason, isConnectionFailure, reportFailure, type SyncFailure} from './failures';
import {INITIAL_SYNC_STATUS, type SyncStatus} from './status';
import type {SyncContext} from './SyncContext';

/** Collects the outcome of one push and publishes each change. */
export class PushReport {
  failures: SyncFailure[] = [];

  private readonly context: SyncContext;
  private sent = INITIAL_SYNC_STATUS.sent;

  constructor(context: SyncContext) {
    this.context = context;
  }

  addSent(kind: keyof SyncStatus['sent'], itemCount = 1): void {
    this.sent = {...this.sent, [kind]: this.sent[kind] + itemCount};
    this.context.listener.onStatusChange({sent: this.sent});
  }

  addFailure(failure: SyncFailure): void {
    this.failures = [...this.failures, failure];
    this.context.listener.onStatusChange({pushFailures: this.failures});
  }

  /** Records the item's failure. Rethrows a connection failure, which ends the sync. */
  handleError(item: Omit<SyncFailure, 'reason'>, error: unknown): void {
    const reason = getFailureReason(error);
    this.addFailure({...item, reason});
    if (isConnectionFailure(reason)) {
      throw error;
    }
    reportFailure(this.context.services.crashReporter, `push.${item.kind}`, error);
  }

  findClientFailure(clientId: string): SyncFailure | undefined {
    return this.failures.find(failure => failure.kind === 'client' && failure.id === clientId);
  }
}
