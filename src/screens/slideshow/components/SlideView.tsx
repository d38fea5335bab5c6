import {clsx} from 'clsx';
import {useEffect} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';
import {useMediaUri} from '../../../features/media/useMediaUri';
import {useIsLandscape} from '../../../hooks/useIsLandscape';
import type {Slide} from '../useSlides';
import {SlideCaption} from './SlideCaption';

const FADE_DURATION_MS = 700;

type Props = {slide: Slide; isVisible: boolean; isCurrent: boolean};

export function SlideView({slide: {product, imageIndex}, isVisible, isCurrent}: Props) {
  const isLandscape = useIsLandscape();
  const uri = useMediaUri(product.imageUrls[imageIndex], 'large');
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, {duration: FADE_DURATION_MS}));
  }, [isVisible, opacity]);

  return (
    <Animated.View
      testID="slide"
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View
        className={clsx('flex-1 items-center justify-center bg-black', isLandscape && 'flex-row')}>
        <View
          className={clsx(
            'items-center justify-center',
            isLandscape ? 'mx-6 h-full flex-1' : 'aspect-square w-full shrink',
          )}>
          {uri === null ? (
            <Icon name="image-outline" size={48} color="textMuted" />
          ) : (
            <Image
              source={{uri}}
              resizeMode="contain"
              accessibilityIgnoresInvertColors
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View
          className={clsx('justify-center p-6', isLandscape ? 'w-[40%] pl-2' : 'min-h-44 w-full')}>
          <SlideCaption product={product} />
        </View>
      </View>
    </Animated.View>
  );
}
