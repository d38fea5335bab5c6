import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {Avatar} from '../../../components/Avatar';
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
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useTheme} from '../../../theme/useTheme';

const GRADIENT_STOP_SPACING = 0.36;

// A wide header would crop most of the picture, so there it fades in beside the text.
const backdropLayouts = {
  narrow: {className: 'w-full', opacities: [0.95, 0.85, 0]},
  wide: {className: 'w-[640px]', opacities: [1, 0.45, 0]},
};

/** The company's picture under a brand-colored gradient, which keeps the text legible on it. */
function Backdrop({uri}: {uri: string}) {
  const {colors} = useTheme();
  const {className, opacities} = useIsWideLayout() ? backdropLayouts.wide : backdropLayouts.narrow;

  return (
    <View aria-hidden className={clsx('absolute inset-y-0 right-0', className)}>
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="scrim" x1="0" y1="0" x2="1" y2="0">
              {opacities.map((opacity, index) => (
                <Stop
                  key={index}
                  offset={index * GRADIENT_STOP_SPACING}
                  stopColor={colors.brand}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#scrim)" />
        </Svg>
      </View>
    </View>
  );
}

function ConnectionStatus() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useAppSelector(selectOfflineReadiness) === 'ready';
  const incompleteText = useAppSelector(selectIsSyncing)
    ? t('home.downloading')
    : t('home.incomplete');

  return (
    <View className="flex-row items-center gap-1.5">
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
  const company = useCompany();
  const [firstName] = useCurrentUser().name.split(' ');
  const logoUri = useMediaUri(company.logoUrl, 'large');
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
          'w-full max-w-5xl self-center pb-12',
          isWide ? 'gap-28 px-8 pt-4' : 'gap-7 px-4 pt-1.5',
        )}>
        <View className="flex-row items-center gap-3">
          {logoUri === null ? (
            <Avatar name={company.name} />
          ) : (
            <View className="rounded-input bg-white p-1">
              <Image source={{uri: logoUri}} resizeMode="contain" className="h-8 w-8" />
            </View>
          )}
          <Text
            variant="heading"
            color="onBrand"
            numberOfLines={2}
            className={hasBackdrop ? 'w-[45%]' : 'flex-1'}>
            {company.name}
          </Text>
          <HeaderButton
            icon="settings-outline"
            label={t('settings.title')}
            className="ml-auto bg-brand/70"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <View className="gap-1">
          <Text role="heading" variant="display" color="onBrand" numberOfLines={1}>
            {t('home.greeting', {name: firstName})}
          </Text>
          <ConnectionStatus />
        </View>
      </View>
    </View>
  );
}
