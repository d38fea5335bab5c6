import {useEffect, useState} from 'react';
import type {ImageStyle, ViewStyle} from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from './useLayoutSize';

const MAX_ZOOM_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

export type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

type Zoom = {gesture: ComposedGesture; style: AnimatedViewStyle; isZoomed: boolean};

/**
 * Both platforms decode an image at its layout size. This lays it out at the largest zoom and
 * scales it down to the frame, so that zooming in reveals the file's own pixels.
 */
export function getZoomableImageStyle(frame: Size): ImageStyle {
  return {
    width: frame.width * MAX_ZOOM_SCALE,
    height: frame.height * MAX_ZOOM_SCALE,
    transform: [{scale: 1 / MAX_ZOOM_SCALE}],
  };
}

/** Limits offset, so that content scaled by scale covers a frame of frameLength. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const limit = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch, double-tap and drag inside a frame. A change of its size or `pageIndex` resets the zoom. */
export function useZoom({width, height}: Size, pageIndex = 0): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
    setIsZoomed(false);
  }, [pageIndex, width, height, scale, offsetX, offsetY]);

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
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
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
