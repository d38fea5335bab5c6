import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {IconBox} from '../../../components/IconBox';
import {LoadErrorBanner} from '../../../components/LoadErrorBanner';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {Skeleton} from '../../../components/Skeleton';
import {useAppDispatch} from '../../../features/hooks';
import {useGetStorageUsageQuery} from '../../../features/sync/syncApi';
import {clearCache} from '../../../features/sync/syncThunks';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useToast} from '../../../features/toast/useToast';
import {StorageChart} from './StorageChart';

function ClearCacheRow() {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<'idle' | 'confirming' | 'clearing'>('idle');

  async function handleConfirm() {
    setStep('clearing');
    try {
      await dispatch(clearCache());
      showToast({title: t('settings.clearCache.done')});
    } catch {
      showToast({type: 'error', title: t('settings.clearCache.failed')});
    }
    setStep('idle');
  }

  return (
    <>
      <Row
        title={t('settings.clearCache.action')}
        leading={<IconBox icon="trash-outline" tone="gray" />}
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <ConfirmDialog
          destructive
          title={t('settings.clearCache.title')}
          message={
            isOnline ? t('settings.clearCache.message') : t('settings.clearCache.offlineMessage')
          }
          confirmLabel={t('common.clear')}
          loading={step === 'clearing'}
          onConfirm={handleConfirm}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}

export function StorageSection() {
  const {t} = useTranslation();
  const {data: usage, isLoading, isError, refetch} = useGetStorageUsageQuery();

  return (
    <>
      <SectionLabel title={t('settings.storage.title')} />
      {isError && <LoadErrorBanner onRetry={refetch} />}
      <RowGroup>
        {isLoading && <Skeleton className="m-4 h-[120px] rounded-input" />}
        {usage && <StorageChart usage={usage} />}
        <ClearCacheRow />
      </RowGroup>
    </>
  );
}
