import {useEffect, useState} from 'react';

import {PdfPages} from '../../../components/PdfPages';
import {
  getLocalCopy,
  getViewedKind,
  hasCurrentCopy,
  isUnseen,
  type LocalDocument,
} from '../../../domain/document';
import {useMarkDocumentsSeenMutation} from '../../../features/library/libraryApi';
import {DownloadBanner} from './DownloadBanner';
import {DownloadState} from './DownloadState';
import {ImageViewer} from './ImageViewer';
import {OfficeViewer} from './OfficeViewer';
import {useDownloadOnOpen} from './useDownloadOnOpen';
import {useIsFullHeightVideo} from './useIsFullHeightVideo';
import {VideoViewer} from './VideoViewer';

/** Shows the local copy, even an outdated one. Without one, it streams a video or downloads. */
export function DocumentViewer({document}: {document: LocalDocument}) {
  const [markDocumentsSeen] = useMarkDocumentsSeenMutation();
  const [attemptCount, setAttemptCount] = useState(0);
  const copy = getLocalCopy(document);
  const kind = getViewedKind(document);
  const isFullHeight = useIsFullHeightVideo(document);
  useDownloadOnOpen(document);

  useEffect(() => {
    if (isUnseen(document)) {
      markDocumentsSeen([document]);
    }
  }, [document, markDocumentsSeen]);

  function renderViewer() {
    // A native viewer cannot change its source, so each version and attempt mounts a new one.
    const key = `${document.localVersion ?? document.version}:${attemptCount}`;
    const onRetry = () => setAttemptCount(attemptCount + 1);

    if (kind === 'video') {
      return <VideoViewer key={key} document={document} onRetry={onRetry} />;
    }
    if (copy === null) {
      return null;
    }
    if (kind === 'pdf') {
      return <PdfPages key={key} path={copy.path} isAtScreenBottom onRetry={onRetry} />;
    }
    if (kind === 'image') {
      return <ImageViewer key={key} path={copy.path} title={document.title} onRetry={onRetry} />;
    }
    return <OfficeViewer key={key} copy={copy} onRetry={onRetry} />;
  }

  const viewer = renderViewer();
  if (viewer === null) {
    return <DownloadState document={document} />;
  }
  return (
    <>
      {!hasCurrentCopy(document) && !isFullHeight && <DownloadBanner document={document} />}
      {viewer}
    </>
  );
}
