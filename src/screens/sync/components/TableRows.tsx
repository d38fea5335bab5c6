import {useTranslation} from 'react-i18next';

import type {SyncTableName} from '../../../api/types';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Spinner} from '../../../components/Spinner';
import {useAppSelector} from '../../../features/hooks';
import {selectSyncStatus} from '../../../features/sync/syncSlice';
import type {SyncStatus} from '../../../sync/status';

const indicators = {
  complete: <Icon name="checkmark-circle" color="green" />,
  running: <Spinner />,
  waiting: <Icon name="time" color="amber" />,
  idle: <Icon name="ellipse-outline" color="textMuted" />,
};

export function ReceivedTableRow({tableName}: {tableName: Exclude<SyncTableName, 'media'>}) {
  const {t} = useTranslation();
  const progress = useAppSelector(state => selectSyncStatus(state).received[tableName]);
  const isRunning = useAppSelector(state => selectSyncStatus(state).phase !== 'idle');
  const title = t(`sync.tables.${tableName}`);
  const incompleteIndicator = isRunning ? indicators.running : indicators.idle;

  if (progress === undefined) {
    const value = isRunning ? t('sync.checking') : t('sync.notChecked');
    return <Row title={title} value={value} leading={incompleteIndicator} />;
  }
  const {receivedCount, remainingCount} = progress;
  if (remainingCount > 0) {
    const counts = {completedCount: receivedCount, totalCount: receivedCount + remainingCount};
    return <Row title={title} value={t('sync.progress', counts)} leading={incompleteIndicator} />;
  }
  const value =
    receivedCount > 0 ? t('sync.updatedCount', {count: receivedCount}) : t('sync.upToDate');
  return <Row title={title} value={value} leading={indicators.complete} />;
}

type UploadRowProps = {kind: keyof SyncStatus['sent']; unsentCount: number};

export function UploadRow({kind, unsentCount}: UploadRowProps) {
  const {t} = useTranslation();
  const sentCount = useAppSelector(state => selectSyncStatus(state).sent[kind]);
  const isPushing = useAppSelector(state => selectSyncStatus(state).phase === 'pushing');
  const title = t(`sync.tables.${kind}`);

  if (unsentCount > 0) {
    const indicator = isPushing ? indicators.running : indicators.waiting;
    return (
      <Row title={title} value={t('sync.waitingCount', {count: unsentCount})} leading={indicator} />
    );
  }
  const value = sentCount > 0 ? t('sync.sentCount', {count: sentCount}) : t('sync.nothingToSend');
  return <Row title={title} value={value} leading={indicators.complete} />;
}
