import {useEffect} from 'react';
import type {ViewStyle} from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../hooks/useLayoutSize';
import {type AnimatedViewStyle, useZoom} from '../../hooks/useZoom';

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A released swipe turns the page when it would pass half the width within this time. */
const SWIPE_PROJECTION_SECONDS = 0.4;
const OVERSCROLL_DISTANCE = 40;

type Options = {
  size: Size;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
};

/** A horizontal swipe turns one page. A vertical one is left to the enclosing scroll view. */
function useSwipe({size: {width}, index, pageCount, onIndexChange}: Options, isEnabled: boolean) {
  // In pages, so that it survives a rotation.
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index));
  }, [index, position]);

  const gesture = usePanGesture({
    testID: 'photo-swipe',
    enabled: isEnabled && pageCount > 1,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    failOffsetY: [-2 * SWIPE_ACTIVATION_DISTANCE, 2 * SWIPE_ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => {
      'worklet';
      const overscroll = OVERSCROLL_DISTANCE / width;
      position.set(clamp(index - translationX / width, -overscroll, pageCount - 1 + overscroll));
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const distance = canceled ? 0 : translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      const nextIndex = clamp(index - clamp(Math.round(distance / width), -1, 1), 0, pageCount - 1);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{translateX: -position.get() * width}],
  }));

  return {gesture, style};
}

type PagerGestures = {
  gesture: ComposedGesture;
  trackStyle: AnimatedViewStyle;
  zoomStyle: AnimatedViewStyle;
};

export function usePagerGestures(options: Options): PagerGestures {
  const zoom = useZoom(options.size, options.index);
  const swipe = useSwipe(options, !zoom.isZoomed);
  return {
    gesture: useSimultaneousGestures(zoom.gesture, swipe.gesture),
    trackStyle: swipe.style,
    zoomStyle: zoom.style,
  };
}
