import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowGroup} from './RowGroup';
import {Skeleton} from './Skeleton';

const ROW_COUNT = 5;

export function LoadingState({label}: {label?: string}) {
  const {t} = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={label ?? t('common.loading')}
      className="w-full max-w-content flex-1 self-center overflow-hidden p-4">
      <RowGroup>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            <Skeleton className="h-10 w-10 rounded-input" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
