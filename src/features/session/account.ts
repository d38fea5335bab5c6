import type {ApiSession} from '../../api/ApiSession';
import type {Database} from '../../database/schema';
import type {Services} from '../../services/Services';
import type {SyncEngine} from '../../sync/SyncEngine';

/** The open resources of the signed-in user. */
export type Account = {
  db: Database;
  api: ApiSession;
  /** The `FileService` directory that holds all of this account's files. */
  directory: string;
  syncEngine: SyncEngine;
  /** By document id, the controller of the last download that the user started. */
  downloadControllers: Map<string, AbortController>;
};

/** The thunks' extra argument: what is not serializable and so cannot be in the state. */
export type ThunkExtra = {services: Services; account: Account | null};

export function requireAccount({account}: ThunkExtra): Account {
  if (account === null) {
    throw new Error('No account is open');
  }
  return account;
}
