import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Text} from '../../../components/Text';
import {useAppSelector} from '../../../features/hooks';
import {selectOfflineReadiness, selectSyncStatus} from '../../../features/sync/syncSlice';
import {useFormatters} from '../../../hooks/useFormatters';
import {LabeledProgress} from './LabeledProgress';

const ALMOST_READY_IMAGE_RATIO = 0.5;

export function ReadinessCard() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {lastSyncAt, images, imageFraction, attachments} = useAppSelector(selectSyncStatus);
  const isReady = useAppSelector(selectOfflineReadiness) === 'ready';
  const hasMostImages = images.completedCount >= images.totalCount * ALMOST_READY_IMAGE_RATIO;
  const incompleteTitle = hasMostImages ? t('sync.almostReady') : t('sync.notReady');

  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        {isReady ? (
          <IconBox icon="checkmark-done" tone="green" />
        ) : (
          <IconBox icon="cloud-download-outline" tone="amber" />
        )}
        <View className="flex-1">
          <Text variant="large" weight="bold" aria-live="polite">
            {isReady ? t('sync.ready') : incompleteTitle}
          </Text>
          {lastSyncAt !== null && (
            <Text variant="caption" color="textMuted">
              {t('sync.lastSynced', {time: formatDateTime(lastSyncAt)})}
            </Text>
          )}
        </View>
      </View>
      {images.totalCount > 0 && (
        <LabeledProgress label={t('sync.images')} progress={images} fraction={imageFraction} />
      )}
      {attachments.totalCount > 0 && (
        <LabeledProgress label={t('sync.attachments')} progress={attachments} />
      )}
    </Card>
  );
}
