import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {HeaderButton} from '../../../components/HeaderButton';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/joinDetails';
import {useCompany} from '../../../features/company/useCompany';
import {useAppSelector} from '../../../features/hooks';
import {useMediaUri} from '../../../features/media/useMediaUri';
import {useCurrentUser} from '../../../features/session/useCurrentUser';
import {selectIsSyncing, selectOfflineReadiness} from '../../../features/sync/syncSlice';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useIsShortLayout} from '../../../hooks/useIsShortLayout';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {Backdrop} from './Backdrop';
import {CompanyBrand} from './CompanyBrand';

function ConnectionStatus({className}: {className?: string}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useAppSelector(selectOfflineReadiness) === 'ready';
  const incompleteText = useAppSelector(selectIsSyncing)
    ? t('home.downloading')
    : t('home.incomplete');

  return (
    <View className={clsx('flex-row items-center gap-1.5', className)}>
      <View className={clsx('h-2 w-2 rounded-full', isOnline ? 'bg-online' : 'bg-star')} />
      <Text variant="caption" weight="medium" color="onBrand" className="shrink">
        {joinDetails(
          isOnline ? t('home.online') : t('home.offline'),
          isReady ? t('home.ready') : incompleteText,
        )}
      </Text>
    </View>
  );
}

export function HomeHeader() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  const isShort = useIsShortLayout();
  const company = useCompany();
  const [firstName] = useCurrentUser().name.split(' ');
  const backgroundUri = useMediaUri(company.bgImageUrl, 'large');
  // Large text would extend past the gradient, onto the picture.
  const hasBackdrop = !useIsLargeText() && backgroundUri !== null;

  return (
    <View
      className="bg-brand"
      style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      {hasBackdrop && <Backdrop uri={backgroundUri} />}
      <View
        className={clsx(
          'w-full max-w-columns self-center',
          isWide ? 'px-8' : 'px-4',
          isShort ? 'gap-2 pb-9 pt-3' : ['pb-12', isWide ? 'gap-28 pt-4' : 'gap-7 pt-1.5'],
        )}>
        <View className="flex-row items-center gap-3">
          <CompanyBrand className={hasBackdrop ? 'w-3/5' : 'flex-1'} />
          <HeaderButton
            icon="settings-outline"
            label={t('settings.title')}
            className="ml-auto bg-brand/80"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <View className="gap-1">
          <Text role="heading" variant="display" color="onBrand" numberOfLines={1}>
            {t('home.greeting', {name: firstName})}
          </Text>
          <ConnectionStatus className={clsx(hasBackdrop && isNarrow && 'w-1/2')} />
        </View>
      </View>
    </View>
  );
}
