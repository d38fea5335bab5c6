import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {FloatingBackButton} from './FloatingBackButton';

export function ProductSkeleton() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <Screen header={isWide && <Header title="" />}>
      <View
        accessible
        aria-busy
        aria-label={t('common.loading')}
        className={clsx(isWide && 'flex-row items-start p-5')}>
        <Skeleton className={clsx('aspect-square', isWide ? 'w-1/2 rounded-card' : 'w-full')} />
        <View className="grow gap-3 p-4">
          <Skeleton className="h-6 w-3/5 rounded-full" />
          <Skeleton className="h-3.5 w-2/5 rounded-full" />
          <Skeleton className="mt-3 h-9 w-4/5 rounded-full" />
          <Skeleton className="mt-3 h-16 rounded-button" />
        </View>
      </View>
      {!isWide && (
        <View className="absolute left-4 mt-1.5" style={{top: insets.top}}>
          <FloatingBackButton />
        </View>
      )}
    </Screen>
  );
}
