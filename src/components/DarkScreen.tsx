import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeProvider} from '../theme/ThemeProvider';
import {useTheme} from '../theme/useTheme';
import {IconButton} from './IconButton';
import {ScreenStatusBar} from './ScreenStatusBar';
import {Text} from './Text';

type Props = PropsWithChildren<{
  title: string;
  /** One `IconButton` at the trailing edge. */
  action?: ReactNode;
}>;

/** The root of a full-screen photo or camera view. It is dark in both appearances. */
export function DarkScreen({title, action, children}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {top, right, bottom, left} = useSafeAreaInsets();

  return (
    <ThemeProvider scheme="dark" primaryColor={colors.brand} buttonColor={colors.button}>
      <ScreenStatusBar background="black" />
      <View
        className="flex-1 bg-black"
        style={{paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
        <View className="min-h-14 flex-row items-center gap-2 px-1.5">
          <IconButton
            icon="chevron-back"
            size={24}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="large"
            weight="bold"
            numberOfLines={1}
            className="flex-1 text-center">
            {title}
          </Text>
          <View className="w-11">{action}</View>
        </View>
        {children}
      </View>
    </ThemeProvider>
  );
}
