import type {Document} from '../../api/types';
import {markDocumentsSeen} from '../../database/documents';
import {sumSizes} from '../../domain/document';
import type {AppThunk} from '../../store';
import {downloadDocument} from '../../sync/documentFiles';
import {CELLULAR_LIMIT_BYTES} from '../../sync/Downloader';
import {
  type FailureReason,
  getFailureReason,
  isConnectionFailure,
  reportFailure,
} from '../../sync/failures';
import {requireAccount} from '../session/account';
import {libraryApi} from './libraryApi';
import {
  type DocumentDownload,
  queueDownloads,
  removeDownloads,
  requestCellularConsent,
  selectIsQueued,
  setDownload,
} from './librarySlice';

/** Resolves to the reason of a failure, or to null after a success or a cancellation. */
function runDownload(document: Document): AppThunk<Promise<FailureReason | null>> {
  return async (dispatch, _getState, extra) => {
    const {id} = document;
    const account = {...requireAccount(extra), services: extra.services};
    const controller = new AbortController();
    const {signal} = controller;
    account.downloadControllers.set(id, controller);

    // After a cancellation, the state can belong to a later download of the same document.
    function reportState(download: DocumentDownload | null) {
      if (!signal.aborted) {
        dispatch(download ? setDownload({id, download}) : removeDownloads([id]));
      }
    }

    try {
      reportState({status: 'running', receivedByteCount: 0});
      await downloadDocument(account, document, {
        signal,
        onProgress: receivedByteCount => reportState({status: 'running', receivedByteCount}),
      });
      await markDocumentsSeen(account.db, [document]);
      // The progress stays until the list has the copy, so that Download does not reappear.
      dispatch(libraryApi.util.invalidateTags(['documents']));
      await dispatch(libraryApi.util.getRunningQueryThunk('listDocuments', undefined));
      reportState(null);
      return null;
    } catch (error) {
      const reason = getFailureReason(error);
      reportFailure(account.services.crashReporter, 'downloadDocument', error);
      reportState({status: 'failed', reason});
      return signal.aborted ? null : reason;
    }
  };
}

/**
 * Downloads `documents` one after another. Separate calls run in parallel, so a document that the
 * user opens does not wait for a folder. After a connection failure, the rest fail without a request.
 */
export function startDownloads(documents: Document[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(queueDownloads(documents.map(document => document.id)));
    let reason: FailureReason | null = null;
    for (const document of documents) {
      if (!selectIsQueued(getState(), document.id)) {
        continue;
      }
      if (reason !== null && isConnectionFailure(reason)) {
        dispatch(setDownload({id: document.id, download: {status: 'failed', reason}}));
      } else {
        reason = await dispatch(runDownload(document));
      }
    }
  };
}

/** Starts the downloads, or asks first if they exceed the limit for a cellular connection. */
export function requestDownloads(documents: Document[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const {isCellular} = await services.network.getState();
    if (isCellular && sumSizes(documents) > CELLULAR_LIMIT_BYTES) {
      dispatch(requestCellularConsent(documents));
    } else {
      await dispatch(startDownloads(documents));
    }
  };
}

export function cancelDownloads(documents: Document[]): AppThunk {
  return (dispatch, _getState, extra) => {
    const {downloadControllers} = requireAccount(extra);
    const documentIds = documents.map(document => document.id);
    documentIds.forEach(documentId => downloadControllers.get(documentId)?.abort());
    dispatch(removeDownloads(documentIds));
  };
}
