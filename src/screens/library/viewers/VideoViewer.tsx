import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../../components/ErrorState';
import {hasLocalCopy, type LocalDocument} from '../../../domain/document';
import {useAppDispatch} from '../../../features/hooks';
import {resolveVideoSource, type VideoSource} from '../../../features/library/videoSource';
import {ThemeProvider} from '../../../theme/ThemeProvider';
import {useTheme} from '../../../theme/useTheme';
import {VideoPlayer} from './VideoPlayer';

type Props = {document: LocalDocument; onRetry: () => void};

/** Keeps its first source, so that a download that finishes does not restart the video. */
export function VideoViewer({document, onRetry}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState<VideoSource | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadSource = useEffectEvent(() => {
    dispatch(resolveVideoSource(document)).then(setSource, () => setHasFailed(true));
  });
  useEffect(() => loadSource(), []);

  if (hasFailed) {
    return (
      <ErrorState
        message={t(hasLocalCopy(document) ? 'library.viewer.failed' : 'library.video.streamFailed')}
        onRetry={onRetry}
      />
    );
  }
  return (
    <ThemeProvider scheme="dark" primaryColor={colors.brand} buttonColor={colors.button}>
      <VideoPlayer document={document} source={source} onError={() => setHasFailed(true)} />
    </ThemeProvider>
  );
}
