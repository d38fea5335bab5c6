import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from './Icon';
import {Screen} from './Screen';
import {ScreenStatusBar} from './ScreenStatusBar';
import {Text} from './Text';

/** In a lower window, the emblem would push the main button out of view. */
const EMBLEM_MIN_WINDOW_HEIGHT = 660;

type Props = PropsWithChildren<{icon: IconName; title: string; message: string}>;

/** A screen without a header: an emblem and a title above a narrow, centered column. */
export function CenteredScreen({icon, title, message, children}: Props) {
  const insets = useSafeAreaInsets();
  const hasEmblem = useWindowDimensions().height >= EMBLEM_MIN_WINDOW_HEIGHT;

  return (
    <Screen header={<View style={{height: insets.top}} />}>
      <ScreenStatusBar background="background" />
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
        <View className="w-full max-w-form gap-3 self-center px-5 py-6">
          <View className="mb-4 items-center gap-1.5">
            {hasEmblem && (
              <View className="mb-3 h-[76px] w-[76px] items-center justify-center rounded-3xl bg-brand">
                <Icon name={icon} size={40} color="onBrand" />
              </View>
            )}
            <Text role="heading" variant="display" className="text-center">
              {title}
            </Text>
            <Text color="textMuted" className="text-center">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, justifyContent: 'center'}});
