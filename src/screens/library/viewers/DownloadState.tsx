import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {ProgressBar} from '../../../components/ProgressBar';
import type {LocalDocument} from '../../../domain/document';
import {useDownload} from '../../../features/library/useDownload';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useFormatters} from '../../../hooks/useFormatters';
import {getFileAppearance} from '../components/DocumentIcon';

/** Takes the viewer's place while the document has no local copy. */
export function DownloadState({document}: {document: LocalDocument}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const isOnline = useIsOnline();
  const {progress, failureMessage, isInterrupted, startDownload, cancelDownload} =
    useDownload(document);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="gray"
        title={isInterrupted ? t('library.download.paused') : t('library.download.missing')}
        message={
          isInterrupted ? t('library.download.pausedHint') : t('library.download.offlineHint')
        }
      />
    );
  }
  if (progress) {
    return (
      <EmptyState
        {...getFileAppearance(document.fileType)}
        title={t('library.download.running')}
        message={progress.label}
        action={{label: t('common.cancel'), onPress: cancelDownload}}>
        <View className="mt-2 w-full">
          <ProgressBar progress={progress.fraction} label={t('library.download.running')} />
        </View>
      </EmptyState>
    );
  }
  if (failureMessage) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="rose"
        title={t('library.download.failed')}
        message={failureMessage}
        action={{label: t('common.tryAgain'), onPress: startDownload}}
      />
    );
  }
  return (
    <EmptyState
      {...getFileAppearance(document.fileType)}
      title={t('library.download.missing')}
      message={t('library.download.missingHint', {size: formatFileSize(document.size)})}
      action={{
        label: t('library.download.start'),
        icon: 'cloud-download-outline',
        onPress: startDownload,
      }}
    />
  );
}
