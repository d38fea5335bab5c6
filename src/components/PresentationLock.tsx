import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useAppDispatch} from '../features/hooks';
import {endPresentation} from '../features/presentation/presentationSlice';
import {useToast} from '../features/toast/useToast';
import type {ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {IconButton} from './IconButton';

const HOLD_DURATION_MS = 2000;
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Ends presentation mode after a long press, during which a circle fills the button. */
export function PresentationLock({color}: {color: ColorName}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {showToast, hideToast} = useToast();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({transform: [{scale: progress.get()}]}));

  function showHint() {
    showToast({
      type: 'info',
      title: t('catalog.presentation.started'),
      message: t('catalog.presentation.leaveHint'),
    });
  }

  function leavePresentation() {
    hideToast();
    dispatch(endPresentation());
  }

  return (
    <View>
      <Animated.View style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]} />
      <IconButton
        icon="lock-closed"
        color={color}
        label={t('catalog.presentation.leave')}
        accessibilityHint={t('catalog.presentation.leaveHint')}
        accessibilityActions={[{name: 'longpress', label: t('catalog.presentation.leave')}]}
        delayLongPress={HOLD_DURATION_MS}
        onAccessibilityAction={leavePresentation}
        onPressIn={() => progress.set(withTiming(1, FILL_ANIMATION))}
        onPressOut={() => progress.set(withTiming(0))}
        onPress={showHint}
        onLongPress={leavePresentation}
      />
    </View>
  );
}

// The circle is larger than the button, so that it shows around the finger.
const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: -14, borderRadius: 36, opacity: 0.25, pointerEvents: 'none'},
});
