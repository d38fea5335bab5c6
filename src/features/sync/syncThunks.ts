import type {AppThunk} from '../../store';
import {requireAccount} from '../session/account';

/**
 * Starts a sync, or runs it again if one is in progress. It also retries every failed item.
 * Resolves when the records are exchanged; downloads continue. Failures appear in the sync status.
 */
export function requestSync(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {account}) => {
    if (!getState().session.isExpired) {
      await account?.syncEngine.requestSync();
    }
  };
}

/** Gives consent for the downloads that wait because of their size on a cellular connection. */
export function allowCellularDownloads(): AppThunk {
  return (_dispatch, _getState, extra) => requireAccount(extra).syncEngine.allowCellularDownloads();
}

/** Deletes downloaded images and documents, but no record, signature or signed PDF. */
export function clearCache(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, extra) => {
    await extra.services.share.removeCopies();
    await requireAccount(extra).syncEngine.clearCache();
  };
}
