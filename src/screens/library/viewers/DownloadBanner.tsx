import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {hasLocalCopy, type LocalDocument} from '../../../domain/document';
import {useDownload} from '../../../features/library/useDownload';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useFormatters} from '../../../hooks/useFormatters';

/** Offers the current version above an outdated copy or a streamed video. */
export function DownloadBanner({document}: {document: LocalDocument}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const isOnline = useIsOnline();
  const {progress, failureMessage, startDownload, cancelDownload} = useDownload(document);
  const {version, localVersion} = document;
  const createAction = (label: string) => (isOnline ? {label, onPress: startDownload} : undefined);

  if (progress) {
    return (
      <Banner
        tone="accent"
        icon="cloud-download-outline"
        message={`${t('library.download.running')} ${progress.label}`}
        action={{label: t('common.cancel'), onPress: cancelDownload}}
      />
    );
  }
  if (failureMessage) {
    return (
      <Banner
        tone="rose"
        icon="alert-circle-outline"
        message={
          hasLocalCopy(document)
            ? t('library.update.failed', {reason: failureMessage, localVersion})
            : failureMessage
        }
        action={createAction(t('common.retry'))}
      />
    );
  }
  if (hasLocalCopy(document)) {
    return (
      <Banner
        icon="refresh"
        message={t('library.update.available', {version, localVersion})}
        action={createAction(t('library.download.update'))}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon="cloud-download-outline"
      message={t('library.video.downloadHint', {size: formatFileSize(document.size)})}
      action={createAction(t('library.download.start'))}
    />
  );
}
