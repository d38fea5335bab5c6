import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {Text} from '../../../components/Text';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {formatPlaybackTime} from './formatPlaybackTime';

const ACCESSIBILITY_STEP_SECONDS = 10;

type Props = {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (positionSeconds: number) => void;
};

/** Follows a drag, and seeks when it ends. */
export function SeekBar({positionSeconds, durationSeconds, onSeek}: Props) {
  const {t} = useTranslation();
  const [{width}, handleLayout] = useLayoutSize();
  const trackLeftRef = useRef(0);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;
  const percent = durationSeconds > 0 ? Math.min(100, (100 * shownSeconds) / durationSeconds) : 0;
  const position = formatPlaybackTime(shownSeconds);
  const duration = formatPlaybackTime(durationSeconds);

  function getTouchedSeconds({nativeEvent}: GestureResponderEvent) {
    return clamp((nativeEvent.pageX - trackLeftRef.current) / width, 0, 1) * durationSeconds;
  }

  function startDrag(event: GestureResponderEvent) {
    // On Android, `locationX` refers to another view once the touch leaves this one.
    trackLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSeconds(getTouchedSeconds(event));
  }

  function endDrag(event: GestureResponderEvent) {
    setDraggedSeconds(null);
    onSeek(getTouchedSeconds(event));
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp(positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS, 0, durationSeconds));
  }

  return (
    <View className="flex-1 flex-row items-center gap-3.5">
      <Text aria-hidden variant="caption" weight="semibold" style={styles.time}>
        {position}
      </Text>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('library.video.position')}
        aria-valuetext={t('library.video.time', {position, duration})}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        className="h-11 flex-1 justify-center"
        pointerEvents="box-only"
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={event => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={() => setDraggedSeconds(null)}>
        <View className="h-1 rounded-full bg-white/25">
          <View className="h-full rounded-full bg-accent" style={{width: `${percent}%`}} />
        </View>
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full bg-white"
          style={{left: `${percent}%`}}
        />
      </View>
      <Text aria-hidden variant="caption" color="textMuted" style={styles.time}>
        {duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({time: {fontVariant: ['tabular-nums']}});
