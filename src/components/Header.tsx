import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsTabletLayout} from '../hooks/useIsTabletLayout';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {HEADER_MAX_FONT_SCALE} from '../theme/tokens';
import {HeaderButton} from './HeaderButton';
import {ScreenStatusBar} from './ScreenStatusBar';
import {Text} from './Text';

const TITLE_PROPS = {
  color: 'onBrand',
  numberOfLines: 1,
  maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE,
} as const;

type Props = {
  title: string;
  subtitle?: string;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** A `SearchField`: below the title on a phone, beside it in the wide layout. */
  search?: ReactNode;
  hasBackButton?: boolean;
};

export function Header({title, subtitle, actions, search, hasBackButton = true}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isTablet = useIsTabletLayout();

  // The keys keep the uncontrolled search field mounted when a rotation changes the order.
  const actionSlot = (
    <View
      key="actions"
      className={clsx('flex-row items-center', isTablet ? 'min-h-16' : 'min-h-14')}>
      {actions}
    </View>
  );
  const searchSlot = search && (
    <View
      key="search"
      className={clsx('flex-row gap-2', isWide ? 'mr-2 w-2/5' : 'w-full px-2.5 pb-3')}>
      {search}
    </View>
  );

  return (
    <View
      className="bg-brand"
      style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      <ScreenStatusBar background="brand" />
      <View className="flex-row flex-wrap items-center px-1.5">
        {hasBackButton && (
          <HeaderButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View className={clsx('flex-1', hasBackButton ? 'px-1' : 'px-2.5')}>
          <Text role="heading" variant="heading" {...TITLE_PROPS}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" {...TITLE_PROPS}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isWide ? [searchSlot, actionSlot] : [actionSlot, searchSlot]}
      </View>
    </View>
  );
}
