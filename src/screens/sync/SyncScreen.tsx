import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {selectIsSessionExpired} from '../../features/session/sessionSlice';
import {describeFailureReason} from '../../features/sync/describeFailureReason';
import {selectSyncStatus} from '../../features/sync/syncSlice';
import {requestSync} from '../../features/sync/syncThunks';
import {DownloadBlockCard} from './components/DownloadBlockCard';
import {FailureSection} from './components/FailureSection';
import {ReadinessCard} from './components/ReadinessCard';
import {ReceivedSection} from './components/ReceivedSection';
import {UploadSection} from './components/UploadSection';

export function SyncScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isOnline, phase, error, received, isDownloading, downloadBlock} =
    useAppSelector(selectSyncStatus);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const canSync = isOnline && !isExpired;
  const isUnreachable = error === 'network';
  const isRunning = phase !== 'idle';
  const hasPulled = isRunning || Object.keys(received).length > 0;
  const isOnlyDownloading = canSync && error === null && !isRunning && isDownloading;

  function startSync() {
    dispatch(requestSync());
  }

  function getButtonLabel() {
    if (isRunning) {
      return t('sync.syncing');
    }
    return isOnlyDownloading ? t('sync.downloading') : t('sync.syncNow');
  }

  return (
    <Screen maxColumnCount={hasPulled ? 2 : 1} header={<Header title={t('sync.title')} />}>
      <OfflineBanner message={t('sync.offline')} />
      <SessionExpiredBanner />
      {canSync && error !== null && (
        <Banner
          message={t('sync.stopped', {reason: describeFailureReason(error, t)})}
          action={isUnreachable ? {label: t('common.tryAgain'), onPress: startSync} : undefined}
        />
      )}
      <ScrollContent
        secondColumn={
          hasPulled && <ReceivedSection onCheckAgain={isOnlyDownloading ? startSync : undefined} />
        }>
        <ReadinessCard />
        {isOnline && downloadBlock && <DownloadBlockCard block={downloadBlock} />}
        <FailureSection canRetry={canSync && !isRunning} onRetry={startSync} />
        <UploadSection />
      </ScrollContent>
      <BottomBar>
        <Button
          label={getButtonLabel()}
          icon="sync-outline"
          loading={isRunning || isOnlyDownloading}
          disabled={!canSync || isUnreachable}
          onPress={startSync}
        />
      </BottomBar>
    </Screen>
  );
}
