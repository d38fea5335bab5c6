import {useEffect, type PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const DURATION_MS = 180;

type Props = PropsWithChildren<{
  /** The distance in points that the content moves up while it appears. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
}>;

/** Animates on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeIn({offset = 0, style, children}: Props) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * offset}],
  }));

  useEffect(() => {
    progress.set(withTiming(1, {duration: DURATION_MS}));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
