import {discardPartialDownload} from '../../api/resumableDownload';
import type {Document} from '../../api/types';
import {markDocumentsSeen} from '../../database/documents';
import {sumSizes} from '../../domain/document';
import type {NetworkState} from '../../services/NetworkService';
import type {AppThunk} from '../../store';
import {getDocumentPath} from '../../sync/cache';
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
  selectInterruptedDocuments,
  selectIsInProgress,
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
      reportState({status: 'failed', reason, document});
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
        dispatch(setDownload({id: document.id, download: {status: 'failed', reason, document}}));
      } else {
        reason = await dispatch(runDownload(document));
      }
    }
  };
}

/** Keeps the partial files, so that the downloads can continue. */
function stopDownloads(documents: Document[]): AppThunk {
  return (dispatch, _getState, {account}) => {
    const documentIds = documents.map(document => document.id);
    documentIds.forEach(documentId => account?.downloadControllers.get(documentId)?.abort());
    dispatch(removeDownloads(documentIds));
  };
}

function needsConsent(documents: Document[], {isCellular}: NetworkState): boolean {
  return isCellular && sumSizes(documents) > CELLULAR_LIMIT_BYTES;
}

/**
 * Starts the downloads, or asks first if they exceed the limit for a cellular connection. It also
 * stops and asks when the connection becomes cellular before they end.
 */
export function requestDownloads(documents: Document[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {network}}) => {
    const isInProgress = (document: Document) => selectIsInProgress(getState(), document.id);

    function askForConsent(waitingDocuments: Document[]) {
      dispatch(stopDownloads(waitingDocuments));
      dispatch(requestCellularConsent(waitingDocuments));
    }

    const newDocuments = documents.filter(document => !isInProgress(document));
    if (needsConsent(newDocuments, await network.getState())) {
      askForConsent(newDocuments);
      return;
    }
    const unsubscribe = network.onStateChange(networkState => {
      const remainingDocuments = documents.filter(isInProgress);
      if (needsConsent(remainingDocuments, networkState)) {
        askForConsent(remainingDocuments);
      }
    });
    await dispatch(startDownloads(documents)).finally(unsubscribe);
  };
}

/** Continues the downloads that lost their connection. */
export function resumeInterruptedDownloads(): AppThunk<Promise<void>> {
  return (dispatch, getState) => dispatch(requestDownloads(selectInterruptedDocuments(getState())));
}

/** Stops the downloads and frees the space of their partial files. */
export function cancelDownloads(documents: Document[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const account = {...requireAccount(extra), services: extra.services};
    dispatch(stopDownloads(documents));
    await Promise.all(
      documents.map(document =>
        discardPartialDownload(extra.services.files, getDocumentPath(account, document)),
      ),
    );
  };
}
