import {getCompany} from '../../database/company';
import type {Database} from '../../database/schema';
import type {AppDispatch} from '../../store';
import type {SyncListener} from '../../sync/SyncContext';
import {resumeInterruptedDownloads} from '../library/downloadThunks';
import {announceDocumentChanges} from '../library/notificationThunks';
import {localApi} from '../localApi';
import {MEDIA_DOWNLOAD_TAG} from '../media/mediaApi';
import {setCompany, setUser} from '../session/sessionSlice';
import {markPullComplete, updateSyncStatus} from './syncSlice';

/** Connects the sync engine's events to the store. */
export function createSyncListener(db: Database, dispatch: AppDispatch): SyncListener {
  return {
    onStatusChange: change => dispatch(updateSyncStatus(change)),
    onUserReceive: user => dispatch(setUser(user)),
    onPullComplete(tableNames) {
      dispatch(markPullComplete(tableNames));
      dispatch(resumeInterruptedDownloads());
    },
    onMediaDownload: () => dispatch(localApi.util.invalidateTags([MEDIA_DOWNLOAD_TAG])),
    async onTablesChange(tableNames) {
      // The company changes first, because the invalidated endpoints read it from the state.
      if (tableNames.includes('company')) {
        dispatch(setCompany(await getCompany(db)));
      }
      dispatch(localApi.util.invalidateTags(tableNames));
      // Awaited, so that a background task does not end before its notifications are shown.
      if (tableNames.includes('documents')) {
        await dispatch(announceDocumentChanges());
      }
    },
  };
}
