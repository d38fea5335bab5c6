import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import type {IconName} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {MEDIA_URL_PREFIX} from '../../../database/mediaFiles';
import {useCompany} from '../../../features/company/useCompany';
import {useAppSelector} from '../../../features/hooks';
import {describeFailureReason} from '../../../features/sync/describeFailureReason';
import {selectSyncFailures} from '../../../features/sync/syncSlice';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {SyncFailure} from '../../../sync/failures';

const PAGE_SIZE = 10;
const BRANDING_FIELDS = ['logoUrl', 'bgImageUrl', 'musicUrl'] as const;

const icons: Record<SyncFailure['kind'], IconName> = {
  client: 'person-outline',
  quotation: 'document-text-outline',
  pdf: 'document-attach-outline',
  image: 'image-outline',
  branding: 'color-palette-outline',
  attachment: 'attach-outline',
};

type Props = {canRetry: boolean; onRetry: () => void};

function useFailureTitle({kind, id, name, photoNumber}: SyncFailure): string {
  const {t} = useTranslation();
  const company = useCompany();
  const brandingField = BRANDING_FIELDS.find(
    field => company[field] === `${MEDIA_URL_PREFIX}${id}`,
  );

  return brandingField
    ? t(`sync.brandingFileNames.${brandingField}`)
    : t(`sync.failureNames.${kind}`, {name, photoNumber});
}

function FailureRow({failure, canRetry, onRetry}: Props & {failure: SyncFailure}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {kind, id, reason, isRefused} = failure;
  const title = useFailureTitle(failure);

  function openRecord() {
    if (kind === 'client') {
      navigation.navigate('Client', {clientId: id});
    } else {
      navigation.navigate('QuotationDetail', {quotationId: id});
    }
  }

  return (
    <Row
      title={title}
      subtitle={describeFailureReason(reason, t)}
      leading={<IconBox icon={icons[kind]} tone="rose" />}
      details={
        isRefused ? (
          <Chip
            label={t('sync.review')}
            aria-label={t('sync.reviewItem', {name: title})}
            variant="action"
            onPress={openRecord}
          />
        ) : (
          <Chip
            label={t('common.retry')}
            aria-label={t('sync.retryItem', {name: title})}
            variant="action"
            disabled={!canRetry}
            onPress={onRetry}
          />
        )
      }
    />
  );
}

export function FailureSection({canRetry, onRetry}: Props) {
  const {t} = useTranslation();
  const failures = useAppSelector(selectSyncFailures);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, failures.length - visibleCount);

  if (failures.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title={t('sync.needsAttention')}
        action={canRetry ? {label: t('sync.retryAll'), onPress: onRetry} : undefined}
      />
      <RowGroup>
        {failures.slice(0, visibleCount).map(failure => (
          <FailureRow
            key={`${failure.kind}:${failure.id}`}
            failure={failure}
            canRetry={canRetry}
            onRetry={onRetry}
          />
        ))}
        {nextPageSize > 0 && (
          <Button
            label={t('sync.moreFailures', {count: nextPageSize})}
            variant="text"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
