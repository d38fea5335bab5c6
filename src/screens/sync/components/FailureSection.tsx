import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import type {IconName} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppSelector} from '../../../features/hooks';
import {describeFailureReason} from '../../../features/sync/describeFailureReason';
import {selectSyncFailures} from '../../../features/sync/syncSlice';
import type {SyncFailure} from '../../../sync/failures';

const PAGE_SIZE = 10;

const icons: Record<SyncFailure['kind'], IconName> = {
  client: 'person-outline',
  quotation: 'document-text-outline',
  pdf: 'document-attach-outline',
  image: 'image-outline',
  branding: 'color-palette-outline',
  attachment: 'attach-outline',
};

type Props = {canRetry: boolean; onRetry: () => void};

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
        {failures.slice(0, visibleCount).map(({kind, id, name, photoNumber, reason}) => {
          const title = t(`sync.failureNames.${kind}`, {name, photoNumber});
          return (
            <Row
              key={`${kind}:${id}`}
              title={title}
              subtitle={describeFailureReason(reason, t)}
              leading={<IconBox icon={icons[kind]} tone="rose" />}
              trailing={
                <Chip
                  label={t('common.retry')}
                  aria-label={t('sync.retryItem', {name: title})}
                  variant="action"
                  disabled={!canRetry}
                  onPress={onRetry}
                />
              }
            />
          );
        })}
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
