import {useEffect, useEffectEvent} from 'react';

import {getDocumentKind, hasLocalCopy, type LocalDocument} from '../../../domain/document';
import {useAppDispatch} from '../../../features/hooks';
import {requestDownloads} from '../../../features/library/downloadThunks';
import {useIsOnline} from '../../../features/sync/useIsOnline';

/** Runs on mount only, so that a cancelled download or a removed copy does not start again. */
export function useDownloadOnOpen(document: LocalDocument): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  const downloadIfMissing = useEffectEvent(() => {
    const canStream = getDocumentKind(document.fileType) === 'video';
    if (isOnline && !hasLocalCopy(document) && !canStream) {
      dispatch(requestDownloads([document]));
    }
  });
  useEffect(() => downloadIfMissing(), []);
}
