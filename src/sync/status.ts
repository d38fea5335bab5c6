import type {SyncTableName} from '../api/types';
import type {FailureReason, SyncFailure} from './failures';

export type TableProgress = {receivedCount: number; remainingCount: number};

export type FileProgress = {completedCount: number; totalCount: number};

/** Why downloads are waiting. `byteCount` is the size of the files that are still missing. */
export type DownloadBlock = {reason: 'cellular' | 'lowStorage'; byteCount: number};

/** The progress of the running sync, or the result of the last one. */
export type SyncStatus = {
  /** The exchange of records. Downloads continue beside it; see `isDownloading`. */
  phase: 'idle' | 'pushing' | 'pulling';
  /** When every table was last up to date; null until the first pull is complete. */
  lastSyncAt: string | null;
  /** Why the last exchange of records stopped early. */
  error: FailureReason | null;
  sent: {clients: number; quotations: number; pdfs: number};
  /** Empty until the first page of a pull has arrived. Counts include removals. */
  received: Partial<Record<SyncTableName, TableProgress>>;
  pushFailures: SyncFailure[];
  isDownloading: boolean;
  /** Product photos and branding files. One is complete when all of its sizes are. */
  images: FileProgress;
  /** The share of their bytes that is on the device, from 0 to 1. */
  imageFraction: number;
  /** The documents that are attached to products. */
  attachments: FileProgress;
  downloadBlock: DownloadBlock | null;
  downloadFailures: SyncFailure[];
};

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'idle',
  lastSyncAt: null,
  error: null,
  sent: {clients: 0, quotations: 0, pdfs: 0},
  received: {},
  pushFailures: [],
  isDownloading: false,
  images: {completedCount: 0, totalCount: 0},
  imageFraction: 0,
  attachments: {completedCount: 0, totalCount: 0},
  downloadBlock: null,
  downloadFailures: [],
};
