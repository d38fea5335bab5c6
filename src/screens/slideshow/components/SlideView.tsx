import {clsx} from 'clsx';
import {useEffect} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {RegularPrice} from '../../../components/RegularPrice';
import {Text} from '../../../components/Text';
import type {ProductSummary} from '../../../database/productSummaries';
import {joinDetails} from '../../../domain/joinDetails';
import {useListPrice} from '../../../features/catalog/useListPrice';
import {useMediaUri} from '../../../features/media/useMediaUri';
import {useIsLandscape} from '../../../hooks/useIsLandscape';
import type {Slide} from '../useSlides';

const FADE_DURATION_MS = 700;

function SlideCaption({product}: {product: ProductSummary}) {
  const price = useListPrice(product);

  return (
    <>
      <Text variant="display" numberOfLines={3} maxFontSizeMultiplier={1.3} className="text-center">
        {product.name}
      </Text>
      <Text color="textMuted" numberOfLines={2} className="mt-1 text-center">
        {joinDetails(product.secondaryName, product.code)}
      </Text>
      {price && !price.isMissing && (
        <View className="mt-3 flex-row flex-wrap items-center justify-center gap-2.5">
          <Text variant="title">{price.text}</Text>
          {price.promotion && (
            <>
              <RegularPrice variant="large" price={price.promotion.regularPriceText} />
              <Badge tone="rose" label={price.promotion.label} />
            </>
          )}
        </View>
      )}
    </>
  );
}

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
            isLandscape ? 'h-full flex-1' : 'aspect-square w-full shrink',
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
        <View className={clsx('justify-center p-6', isLandscape ? 'w-[36%]' : 'min-h-44 w-full')}>
          <SlideCaption product={product} />
        </View>
      </View>
    </Animated.View>
  );
}
