import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Document} from '../../api/types';
import {hasCurrentCopy, type LocalDocument} from '../../domain/document';
import {type FailureReason, isConnectionFailure} from '../../sync/failures';

type FailedDownload = {status: 'failed'; reason: FailureReason; document: Document};

export type DocumentDownload =
  {status: 'queued'} | {status: 'running'; receivedByteCount: number} | FailedDownload;

type LibraryState = {
  downloadsById: Partial<Record<string, DocumentDownload>>;
  /** The documents whose download waits for consent to use cellular data. */
  documentsAwaitingConsent: Document[];
  /** In seconds, by document id and version. */
  playbackPositions: Partial<Record<string, number>>;
};

const initialState: LibraryState = {
  downloadsById: {},
  documentsAwaitingConsent: [],
  playbackPositions: {},
};

function isInProgress(download: DocumentDownload | undefined): boolean {
  return download?.status === 'queued' || download?.status === 'running';
}

/** An interrupted download continues after the next successful sync. */
export function isInterrupted(download: DocumentDownload | undefined): download is FailedDownload {
  return download?.status === 'failed' && isConnectionFailure(download.reason);
}

/** A failure is obsolete once a sync has downloaded the document as a product's attachment. */
function findDownload(state: LibraryState, document: LocalDocument): DocumentDownload | undefined {
  return hasCurrentCopy(document) ? undefined : state.downloadsById[document.id];
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    queueDownloads(state, {payload: documentIds}: PayloadAction<string[]>) {
      for (const documentId of documentIds) {
        if (!isInProgress(state.downloadsById[documentId])) {
          state.downloadsById[documentId] = {status: 'queued'};
        }
      }
    },
    setDownload(state, {payload}: PayloadAction<{id: string; download: DocumentDownload}>) {
      state.downloadsById[payload.id] = payload.download;
    },
    removeDownloads(state, {payload: documentIds}: PayloadAction<string[]>) {
      for (const documentId of documentIds) {
        delete state.downloadsById[documentId];
      }
    },
    requestCellularConsent(state, {payload: documents}: PayloadAction<Document[]>) {
      const otherDocuments = state.documentsAwaitingConsent.filter(
        ({id}) => !documents.some(document => document.id === id),
      );
      state.documentsAwaitingConsent = [...otherDocuments, ...documents];
    },
    clearConsentRequest(state) {
      state.documentsAwaitingConsent = [];
    },
    setPlaybackPosition(state, {payload}: PayloadAction<{key: string; seconds: number}>) {
      state.playbackPositions[payload.key] = payload.seconds;
    },
  },
  selectors: {
    selectDownload: findDownload,
    selectIsQueued: (state, documentId: string) =>
      state.downloadsById[documentId]?.status === 'queued',
    selectIsInProgress: (state, documentId: string) =>
      isInProgress(state.downloadsById[documentId]),
    selectInterruptedDocuments: state =>
      Object.values(state.downloadsById)
        .filter(isInterrupted)
        .map(download => download.document),
    selectInProgressCount: (state, documents: LocalDocument[]) =>
      documents.filter(document => isInProgress(findDownload(state, document))).length,
    selectFailedCount: (state, documents: LocalDocument[]) =>
      documents.filter(document => findDownload(state, document)?.status === 'failed').length,
    selectDocumentsAwaitingConsent: state => state.documentsAwaitingConsent,
    selectPlaybackPosition: (state, key: string) => state.playbackPositions[key] ?? 0,
  },
});

export const {
  queueDownloads,
  setDownload,
  removeDownloads,
  requestCellularConsent,
  clearConsentRequest,
  setPlaybackPosition,
} = librarySlice.actions;

export const {
  selectDownload,
  selectIsQueued,
  selectIsInProgress,
  selectInterruptedDocuments,
  selectInProgressCount,
  selectFailedCount,
  selectDocumentsAwaitingConsent,
  selectPlaybackPosition,
} = librarySlice.selectors;
