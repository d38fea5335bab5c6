import {useEffect, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../hooks/useLayoutSize';

export const MAX_ZOOM_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_ACTIVATION_DISTANCE = 12;
/** A released swipe turns the page when it would pass half the width within this time. */
const SWIPE_PROJECTION_SECONDS = 0.4;
const OVERSCROLL_DISTANCE = 40;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

type Options = {
  size: Size;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
};

/** Limits offset, so that content scaled by scale covers a frame of frameLength. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const limit = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch, double-tap and drag on the current page. Turning the page resets the zoom. */
function useZoom({size: {width, height}, index}: Options) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
    setIsZoomed(false);
  }, [index, width, height, scale, offsetX, offsetY]);

  /** Returns the offsets that keep the content under the focal point in place at nextScale. */
  function calculateOffsets(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    return {
      x: clampOffset((focalX - width / 2) * (1 - ratio) + offsetX.get() * ratio, width, nextScale),
      y: clampOffset(
        (focalY - height / 2) * (1 - ratio) + offsetY.get() * ratio,
        height,
        nextScale,
      ),
    };
  }

  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE);
      const offsets = calculateOffsets(nextScale, focalX, focalY);
      scale.set(nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  const doubleTap = useTapGesture({
    testID: 'photo-double-tap',
    numberOfTaps: 2,
    maxDistance: 2 * SWIPE_ACTIVATION_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = calculateOffsets(nextScale, x, y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(offsets.x));
      offsetY.set(withTiming(offsets.y));
      scheduleOnRN(setIsZoomed, nextScale > 1);
    },
  });
  const drag = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
  }));

  return {gesture: useSimultaneousGestures(pinch, doubleTap, drag), style, isZoomed};
}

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
  const zoom = useZoom(options);
  const swipe = useSwipe(options, !zoom.isZoomed);
  return {
    gesture: useSimultaneousGestures(zoom.gesture, swipe.gesture),
    trackStyle: swipe.style,
    zoomStyle: zoom.style,
  };
}
