import {useImperativeHandle, useRef} from 'react';
import Video, {type VideoRef} from 'react-native-video';

import type {VideoViewProps} from '../../DeviceViews';
import {styles} from './styles';

export function VideoView({
  ref,
  uri,
  headers,
  isPaused,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoViewProps) {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({
    seek: positionSeconds => videoRef.current?.seek(positionSeconds),
  }));

  return (
    <Video
      ref={videoRef}
      style={styles.fill}
      source={{uri, headers}}
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({duration}) => onLoad?.(duration)}
      onProgress={({currentTime}) => onProgress?.(currentTime)}
      onEnd={onEnd}
      onError={onError}
    />
  );
}
