import type {ApiSession} from '../api/ApiSession';
import type {SyncTableName, User} from '../api/types';
import type {Database} from '../database/schema';
import type {Services} from '../services/Services';
import type {SyncStatus} from './status';

export type SyncListener = {
  onStatusChange(change: Partial<SyncStatus>): void;
  /** Called after each commit that changed rows. */
  onTablesChange(tableNames: (SyncTableName | 'mediaFiles')[]): Promise<void>;
  /** Called when media files were added, and none was removed. */
  onMediaDownload(): void;
  onPullComplete(changedTableNames: SyncTableName[]): void;
  onUserReceive(user: User): void;
};

export type AccountResources = {
  db: Database;
  api: ApiSession;
  services: Pick<Services, 'crashReporter' | 'files' | 'network'>;
  /** The `FileService` directory of the account. */
  directory: string;
};

/** What each step of a sync works with. */
export type SyncContext = AccountResources & {listener: SyncListener; signal: AbortSignal};
