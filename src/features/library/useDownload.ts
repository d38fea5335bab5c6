import {useTranslation} from 'react-i18next';

import type {LocalDocument} from '../../domain/document';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../hooks';
import {describeFailureReason} from '../sync/describeFailureReason';
import {cancelDownloads, requestDownloads} from './downloadThunks';
import {isInterrupted, selectDownload} from './librarySlice';

type DownloadControls = {
  /** Null unless the download is queued or running. `fraction` is from 0 to 1. */
  progress: {fraction: number; label: string} | null;
  failureMessage: string | null;
  isInterrupted: boolean;
  startDownload: () => void;
  cancelDownload: () => void;
};

export function useDownload(document: LocalDocument): DownloadControls {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => selectDownload(state, document));

  function getProgress() {
    switch (download?.status) {
      case 'queued':
        return {fraction: 0, label: t('library.download.queued')};
      case 'running':
        return {
          fraction: download.receivedByteCount / document.size,
          label: t('library.download.progress', {
            receivedSize: formatFileSize(download.receivedByteCount),
            size: formatFileSize(document.size),
          }),
        };
      default:
        return null;
    }
  }

  return {
    progress: getProgress(),
    failureMessage:
      download?.status === 'failed' ? describeFailureReason(download.reason, t) : null,
    isInterrupted: isInterrupted(download),
    startDownload: () => dispatch(requestDownloads([document])),
    cancelDownload: () => dispatch(cancelDownloads([document])),
  };
}
