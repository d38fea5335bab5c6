import {createAction, createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {SyncTableName} from '../../api/types';
import {type FileProgress, INITIAL_SYNC_STATUS, type SyncStatus} from '../../sync/status';
import {endSession, startSession} from '../session/sessionSlice';

type SyncState = SyncStatus & {
  /** The device has a link. Whether the server answers shows in `error`. */
  isOnline: boolean;
};

/** `partial`: the catalog's rows are on the device, but some images or attachments are not. */
type OfflineReadiness = 'notReady' | 'partial' | 'ready';

const initialState: SyncState = {...INITIAL_SYNC_STATUS, isOnline: true};

function isComplete(progress: FileProgress): boolean {
  return progress.completedCount === progress.totalCount;
}

function isSyncing(state: SyncState): boolean {
  return state.phase !== 'idle' || state.isDownloading;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(startSession, (state, action) => {
      state.lastSyncAt = action.payload.lastSyncAt;
    });
    builder.addCase(endSession, state => ({...initialState, isOnline: state.isOnline}));
  },
  selectors: {
    selectSyncStatus: state => state,
    selectIsOnline: state => state.isOnline,
    selectLastSyncAt: state => state.lastSyncAt,
    selectIsSyncing: isSyncing,
    selectSyncFailures: createSelector(
      (state: SyncState) => state.pushFailures,
      (state: SyncState) => state.downloadFailures,
      (pushFailures, downloadFailures) => [...pushFailures, ...downloadFailures],
    ),
    selectOfflineReadiness(state): OfflineReadiness {
      if (state.lastSyncAt === null) {
        return 'notReady';
      }
      // At the end of the first pull, the files have not been counted yet.
      const isCounting = state.images.totalCount === 0 && isSyncing(state);
      const hasAllFiles = isComplete(state.images) && isComplete(state.attachments);
      return hasAllFiles && !isCounting ? 'ready' : 'partial';
    },
  },
});

/** Dispatched when a pull is complete, with the tables that it changed. */
export const markPullComplete = createAction<SyncTableName[]>('sync/markPullComplete');

export const {updateSyncStatus, setIsOnline} = syncSlice.actions;

export const {
  selectSyncStatus,
  selectIsOnline,
  selectLastSyncAt,
  selectIsSyncing,
  selectSyncFailures,
  selectOfflineReadiness,
} = syncSlice.selectors;
