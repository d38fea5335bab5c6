import Video from 'react-native-video';

import type {MusicPlayerProps} from '../../DeviceViews';
import {styles} from './styles';

export function MusicPlayer({uri, isPaused}: MusicPlayerProps) {
  return (
    <Video
      style={styles.invisible}
      source={{uri}}
      paused={isPaused}
      repeat
      ignoreSilentSwitch="ignore"
    />
  );
}
