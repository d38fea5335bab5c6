import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {ErrorState} from '../../../components/ErrorState';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {getZoomableImageStyle, useZoom} from '../../../hooks/useZoom';
import {useServices} from '../../../services/ServicesContext';

type Props = {path: string; title: string; onRetry: () => void};

export function ImageViewer({path, title, onRetry}: Props) {
  const {t} = useTranslation();
  const {files} = useServices();
  const [size, handleLayout] = useLayoutSize();
  const zoom = useZoom(size);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <ErrorState message={t('library.viewer.failed')} onRetry={onRetry} />;
  }
  // A document is an unscaled original, which Android must downsample to fit in memory.
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View className="flex-1 overflow-hidden bg-black" onLayout={handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.layer, zoom.style]}>
          <Image
            accessible
            accessibilityLabel={title}
            accessibilityIgnoresInvertColors
            source={{uri: files.getUri(path)}}
            resizeMode="contain"
            resizeMethod="resize"
            style={getZoomableImageStyle(size)}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
