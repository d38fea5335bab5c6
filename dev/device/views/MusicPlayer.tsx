import {useRef} from 'react';

import type {MusicPlayerProps} from '../../../src/services/DeviceViews';
import {usePlayback} from './usePlayback';

export function MusicPlayer({uri, isPaused}: MusicPlayerProps) {
  const audioRef = useRef<HTMLAudioElement>(null);
  usePlayback(audioRef, uri, isPaused);

  return <audio ref={audioRef} data-testid="music-player" src={uri} loop />;
}
