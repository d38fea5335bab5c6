import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {OfflineBanner} from '../../components/OfflineBanner';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionLabel} from '../../components/SectionLabel';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {selectIsSessionExpired} from '../../features/session/sessionSlice';
import {describeFailureReason} from '../../features/sync/describeFailureReason';
import {selectSyncStatus} from '../../features/sync/syncSlice';
import {requestSync} from '../../features/sync/syncThunks';
import {DownloadBlockCard} from './components/DownloadBlockCard';
import {FailureSection} from './components/FailureSection';
import {ReadinessCard} from './components/ReadinessCard';
import {ReceivedTableRow} from './components/TableRows';
import {UploadSection} from './components/UploadSection';

const DISPLAYED_TABLE_NAMES = [
  'categories',
  'products',
  'skus',
  'promotions',
  'tags',
  'documents',
  'clients',
  'quotations',
  'company',
] as const;

export function SyncScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isOnline, phase, error, received, isDownloading, downloadBlock} =
    useAppSelector(selectSyncStatus);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const canSync = isOnline && !isExpired;
  const isUnreachable = error === 'network';
  const isRunning = phase !== 'idle';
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
    <Screen isSingleColumn header={<Header title={t('sync.title')} />}>
      <OfflineBanner message={t('sync.offline')} />
      <SessionExpiredBanner />
      {canSync && error !== null && (
        <Banner
          message={t('sync.stopped', {reason: describeFailureReason(error, t)})}
          action={isUnreachable ? {label: t('common.tryAgain'), onPress: startSync} : undefined}
        />
      )}
      <ScrollContent>
        <ReadinessCard />
        {isOnline && downloadBlock && <DownloadBlockCard block={downloadBlock} />}
        <FailureSection canRetry={canSync && !isRunning} onRetry={startSync} />
        <UploadSection />
        {(isRunning || Object.keys(received).length > 0) && (
          <>
            {/* Images can take hours, during which the records can still be synced. */}
            <SectionLabel
              title={t('sync.downloads')}
              action={
                isOnlyDownloading ? {label: t('sync.checkAgain'), onPress: startSync} : undefined
              }
            />
            <RowGroup>
              {DISPLAYED_TABLE_NAMES.map(tableName => (
                <ReceivedTableRow key={tableName} tableName={tableName} />
              ))}
            </RowGroup>
          </>
        )}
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
