import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityActionEvent, Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useMediaUri} from '../../../features/media/useMediaUri';
import {type Size, useLayoutSize} from '../../../hooks/useLayoutSize';
import {getZoomableImageStyle} from '../../../hooks/useZoom';
import {usePagerGestures} from '../usePagerGestures';

type ResizeMode = 'cover' | 'contain';

type PageProps = {url: string | undefined; size: Size; resizeMode: ResizeMode};

function PageImage({url, size, resizeMode}: PageProps) {
  const {t} = useTranslation();
  const uri = useMediaUri(url, 'large');
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null || uri === failedUri) {
    return (
      <>
        <Icon name="image-outline" size={48} color="textMuted" />
        <Text variant="caption" color="gray" className="mt-2 px-8 text-center">
          {t(url === undefined ? 'catalog.product.noPhoto' : 'catalog.product.photoNotDownloaded')}
        </Text>
      </>
    );
  }
  return (
    <Image
      testID="product-photo"
      source={{uri}}
      resizeMode={resizeMode}
      resizeMethod="none"
      accessibilityIgnoresInvertColors
      style={getZoomableImageStyle(size)}
      onError={() => setFailedUri(uri)}
    />
  );
}

export type PagerProps = {
  imageUrls: string[];
  index: number;
  onIndexChange: (index: number) => void;
};

/** Fills its parent. Only the current page and its two neighbors are mounted. */
export function ImagePager({
  imageUrls,
  resizeMode,
  onIndexChange,
  ...props
}: PagerProps & {resizeMode: ResizeMode}) {
  const {t} = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const pageCount = Math.max(1, imageUrls.length);
  const index = Math.min(props.index, pageCount - 1);
  const {gesture, trackStyle, zoomStyle} = usePagerGestures({
    size,
    index,
    pageCount,
    onIndexChange,
  });
  const mountedIndexes = [index - 1, index, index + 1].filter(
    pageIndex => pageIndex >= 0 && pageIndex < pageCount,
  );

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onIndexChange(clamp(index + step, 0, pageCount - 1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('catalog.product.photo', {number: index + 1, total: pageCount})}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        className="flex-1 overflow-hidden"
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}>
        <Animated.View testID="photo-zoom" style={[styles.layer, zoomStyle]}>
          <Animated.View style={[styles.layer, trackStyle]}>
            {mountedIndexes.map(pageIndex => (
              <View
                key={pageIndex}
                className="absolute items-center justify-center"
                style={[size, {left: pageIndex * size.width}]}>
                <PageImage url={imageUrls[pageIndex]} size={size} resizeMode={resizeMode} />
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({layer: {flex: 1, pointerEvents: 'none'}});
