import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CenteredScreen} from '../../components/CenteredScreen';
import {RowGroup} from '../../components/RowGroup';
import {useCompany} from '../../features/company/useCompany';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {selectIsSessionExpired} from '../../features/session/sessionSlice';
import {signOut} from '../../features/session/sessionThunks';
import {describeFailureReason} from '../../features/sync/describeFailureReason';
import {selectSyncStatus} from '../../features/sync/syncSlice';
import {requestSync} from '../../features/sync/syncThunks';
import {LabeledProgress} from './components/LabeledProgress';
import {ReceivedTableRow} from './components/TableRows';

const DISPLAYED_TABLE_NAMES = ['products', 'skus', 'documents', 'clients'] as const;

/** Says why the sync is not running, and offers a retry where one can help. */
function InterruptionNotice() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isOnline, phase, error} = useAppSelector(selectSyncStatus);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const reason = isExpired ? 'unauthorized' : error;

  if (!isOnline) {
    return <Banner rounded icon="cloud-offline-outline" message={t('sync.offline')} />;
  }
  if (phase !== 'idle' || reason === null) {
    return null;
  }
  return (
    <>
      <Banner
        rounded
        message={t('sync.first.stopped', {reason: describeFailureReason(reason, t)})}
      />
      {!isExpired && (
        <Button label={t('common.tryAgain')} onPress={() => dispatch(requestSync())} />
      )}
    </>
  );
}

export function FirstSyncScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const company = useCompany();
  const tables = Object.values(useAppSelector(selectSyncStatus).received);
  const completedCount = tables.reduce((sum, table) => sum + table.receivedCount, 0);
  const totalCount = tables.reduce((sum, table) => sum + table.remainingCount, completedCount);

  return (
    <CenteredScreen
      icon="cloud-download"
      title={t('sync.first.title')}
      message={t('sync.first.message', {company: company.name})}>
      <RowGroup>
        <View className="p-4">
          <LabeledProgress
            label={t('sync.first.progress')}
            progress={{completedCount, totalCount}}
          />
        </View>
        {DISPLAYED_TABLE_NAMES.map(tableName => (
          <ReceivedTableRow key={tableName} tableName={tableName} />
        ))}
      </RowGroup>
      <InterruptionNotice />
      <Button label={t('account.signOut')} variant="text" onPress={() => dispatch(signOut())} />
    </CenteredScreen>
  );
}
