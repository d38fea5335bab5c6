import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Spinner} from '../../../components/Spinner';
import type {LocalDocument} from '../../../domain/document';
import {usePlaybackPosition} from '../../../features/library/usePlaybackPosition';
import type {VideoSource} from '../../../features/library/videoSource';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {VideoViewHandle} from '../../../services/DeviceViews';
import {useServices} from '../../../services/ServicesContext';
import {SeekBar} from './SeekBar';

const MIN_BOTTOM_MARGIN = 16;
/** A video that was left this close to its end starts again from the beginning. */
const END_TOLERANCE_SECONDS = 2;

type Props = {
  document: LocalDocument;
  /** Null while it is being resolved. */
  source: VideoSource | null;
  onError: () => void;
};

export function VideoPlayer({document, source, onError}: Props) {
  const {t} = useTranslation();
  const {views} = useServices();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const videoRef = useRef<VideoViewHandle>(null);
  const [status, setStatus] = useState<'playing' | 'paused' | 'ended'>('playing');
  const [positionSeconds, setPositionSeconds] = usePlaybackPosition(document);
  const [durationSeconds, setDurationSeconds] = useState<number | null>(null);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const isPlaying = status === 'playing';

  useEffect(() => navigation.addListener('blur', () => setStatus('paused')), [navigation]);

  function seekTo(seconds: number) {
    videoRef.current?.seek(seconds);
    setPositionSeconds(seconds);
    if (status === 'ended') {
      setStatus('paused');
    }
  }

  function handleLoad(loadedDurationSeconds: number) {
    setDurationSeconds(loadedDurationSeconds);
    if (positionSeconds > 0) {
      const isNearEnd = loadedDurationSeconds - positionSeconds < END_TOLERANCE_SECONDS;
      seekTo(isNearEnd ? 0 : positionSeconds);
    }
  }

  function togglePlayback() {
    if (status === 'ended') {
      seekTo(0);
    }
    setAreControlsHidden(false);
    setStatus(isPlaying ? 'paused' : 'playing');
  }

  return (
    <View className="flex-1 bg-black">
      {source && isFocused && (
        <views.VideoView
          ref={videoRef}
          {...source}
          isPaused={!isPlaying}
          onLoad={handleLoad}
          onProgress={setPositionSeconds}
          onEnd={() => setStatus('ended')}
          onError={onError}
        />
      )}
      {/* A tap on the picture resumes a paused video, and hides or shows the controls of a playing one. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 items-center justify-center"
        onPress={isPlaying ? () => setAreControlsHidden(!areControlsHidden) : togglePlayback}>
        {isPlaying && durationSeconds === null && <Spinner color="white" />}
        {!isPlaying && (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60">
            <Icon name={status === 'ended' ? 'refresh' : 'play'} size={30} color="white" />
          </View>
        )}
      </Pressable>
      {!(isPlaying && areControlsHidden) && (
        <View
          className="absolute w-full max-w-content self-center px-4"
          style={{bottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN)}}>
          <View className="flex-row items-center gap-1 rounded-full border border-border bg-surface py-1 pl-2 pr-5">
            <IconButton
              icon={isPlaying ? 'pause' : 'play'}
              label={isPlaying ? t('library.video.pause') : t('library.video.play')}
              onPress={togglePlayback}
            />
            <SeekBar
              positionSeconds={positionSeconds}
              durationSeconds={durationSeconds ?? 0}
              onSeek={seekTo}
            />
          </View>
        </View>
      )}
    </View>
  );
}
