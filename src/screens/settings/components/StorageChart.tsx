import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StorageUsage} from '../../../sync/cache';

export function StorageChart({usage}: {usage: StorageUsage}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const segments = [
    {name: 'images', byteCount: usage.imageByteCount, className: 'bg-accent'},
    {name: 'documents', byteCount: usage.documentByteCount, className: 'bg-star'},
    {name: 'records', byteCount: usage.recordByteCount, className: 'bg-text-muted'},
  ] as const;
  const usedByteCount = segments.reduce((sum, segment) => sum + segment.byteCount, 0);

  return (
    <View className="gap-2 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="large" weight="bold">
          {t('settings.storage.used', {size: formatFileSize(usedByteCount)})}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('settings.storage.free', {size: formatFileSize(usage.freeByteCount)})}
        </Text>
      </View>
      <View
        aria-hidden
        className="mb-1 h-2 flex-row overflow-hidden rounded-full bg-surface-raised">
        {segments.map(({name, byteCount, className}) => (
          <View key={name} className={className} style={{flexGrow: byteCount}} />
        ))}
      </View>
      {segments.map(({name, byteCount, className}) => (
        <View key={name} accessible className="flex-row items-center gap-2">
          <View className={clsx('h-2 w-2 rounded-full', className)} />
          <Text variant="caption" className="flex-1">
            {t(`settings.storage.${name}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatFileSize(byteCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}
