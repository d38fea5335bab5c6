import {Canvas, Group, Path} from '@shopify/react-native-skia';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {Text} from '../../../components/Text';
import {
  buildSignaturePath,
  type Point,
  SIGNATURE_SIZE,
  type Stroke,
  STROKE_WIDTH,
  toSignaturePoint,
} from '../../../domain/signature';
import {useTheme} from '../../../theme/useTheme';

type Props = {strokes: readonly Stroke[]; onStrokeEnd: (stroke: Stroke) => void};

export function SignaturePad({strokes, onStrokeEnd}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [width, setWidth] = useState(SIGNATURE_SIZE.width);
  // Several touch events can arrive between two renders, so the points are collected in a ref.
  const activeStrokeRef = useRef<Point[]>([]);
  const [activePath, setActivePath] = useState('');
  const completedPath = useMemo(() => buildSignaturePath(strokes), [strokes]);

  function addPoint(touch: Point) {
    activeStrokeRef.current.push(toSignaturePoint(touch, width));
    setActivePath(buildSignaturePath([activeStrokeRef.current]));
  }

  function endStroke() {
    onStrokeEnd(activeStrokeRef.current);
    activeStrokeRef.current = [];
    setActivePath('');
  }

  const gesture = usePanGesture({
    testID: 'signature-gesture',
    runOnJS: true,
    minDistance: 0,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t('quotations.signature.pad')}
        className="w-full justify-end overflow-hidden rounded-card border border-border bg-surface px-6 pb-4"
        style={styles.pad}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View className="mb-2 h-px bg-text-muted/40" />
        <Text variant="caption" color="textMuted" selectable={false}>
          {t('quotations.signature.padHint')}
        </Text>
        <View pointerEvents="none" className="absolute inset-0">
          <Canvas style={styles.canvas}>
            <Group transform={[{scale: width / SIGNATURE_SIZE.width}]}>
              <Path
                path={completedPath + activePath}
                color={colors.text}
                style="stroke"
                strokeWidth={STROKE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
              />
            </Group>
          </Canvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height},
  canvas: {flex: 1},
});
