import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {HeaderButton} from './HeaderButton';
import {ScreenStatusBar} from './ScreenStatusBar';
import {Text} from './Text';

type Props = {
  title: string;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** A `SearchField`: below the title on a phone, beside it in the wide layout. */
  search?: ReactNode;
  hasBackButton?: boolean;
};

export function Header({title, actions, search, hasBackButton = true}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <View
      className="bg-brand"
      style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      <ScreenStatusBar background="brand" />
      <View className={clsx('flex-row items-center px-1.5', isWide ? 'min-h-16' : 'min-h-14')}>
        {hasBackButton && (
          <HeaderButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant="heading"
          color="onBrand"
          numberOfLines={1}
          className={clsx('flex-1', hasBackButton ? 'px-1' : 'px-2.5')}>
          {title}
        </Text>
        {isWide && search && <View className="mr-2 w-2/5 flex-row gap-2">{search}</View>}
        {actions}
      </View>
      {!isWide && search && <View className="flex-row gap-2 px-4 pb-3">{search}</View>}
    </View>
  );
}
