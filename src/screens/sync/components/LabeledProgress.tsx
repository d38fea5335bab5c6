import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import type {FileProgress} from '../../../sync/status';

type Props = {
  label: string;
  progress: FileProgress;
  /** The bar's length, from 0 to 1. By default it follows the counts. */
  fraction?: number;
};

export function LabeledProgress({label, progress, fraction}: Props) {
  const {t} = useTranslation();
  const {completedCount, totalCount} = progress;
  const countFraction = totalCount > 0 ? completedCount / totalCount : 0;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="textMuted" className="shrink">
          {label}
        </Text>
        {totalCount > 0 && (
          <Text variant="caption" color="textMuted">
            {t('sync.progress', {completedCount, totalCount})}
          </Text>
        )}
      </View>
      <ProgressBar label={label} progress={fraction ?? countFraction} />
    </View>
  );
}
