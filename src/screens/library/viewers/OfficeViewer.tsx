import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import type {LocalCopy} from '../../../domain/document';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useServices} from '../../../services/ServicesContext';
import {getFileAppearance} from '../components/DocumentIcon';

type Props = {copy: LocalCopy; onRetry: () => void};

/** Hands the file to another app. This screen is what the user returns to. */
function SystemViewerLauncher({copy, onRetry}: Props) {
  const {t} = useTranslation();
  const {share} = useServices();
  const navigation = useAppNavigation();
  const [result, setResult] = useState<'opened' | 'noViewer' | 'failed'>();
  const {fileType} = copy;

  function openFile() {
    share.openInSystemViewer(copy).then(setResult, () => setResult('failed'));
  }

  // A download can finish while another screen covers this one.
  const openIfFocused = useEffectEvent(() => {
    if (navigation.isFocused()) {
      openFile();
    }
  });
  useEffect(() => openIfFocused(), []);

  if (result === 'failed') {
    return <ErrorState message={t('library.viewer.failed')} onRetry={onRetry} />;
  }
  if (result === 'noViewer') {
    return (
      <EmptyState
        icon="apps-outline"
        tone="amber"
        title={t('library.viewer.noViewerTitle')}
        message={t('library.viewer.noViewerMessage', {fileType})}
        action={{label: t('common.tryAgain'), onPress: openFile}}
      />
    );
  }
  return (
    <EmptyState
      {...getFileAppearance(fileType)}
      title={t('library.viewer.externalTitle')}
      message={t('library.viewer.externalMessage')}
      action={{label: t('library.viewer.open'), icon: 'open-outline', onPress: openFile}}
    />
  );
}

export function OfficeViewer({copy, onRetry}: Props) {
  const {t} = useTranslation();
  const {files, views} = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (views.OfficeView === null) {
    return <SystemViewerLauncher copy={copy} onRetry={onRetry} />;
  }
  if (hasFailed) {
    return <ErrorState message={t('library.viewer.failed')} onRetry={onRetry} />;
  }
  return <views.OfficeView uri={files.getUri(copy.path)} onError={() => setHasFailed(true)} />;
}
