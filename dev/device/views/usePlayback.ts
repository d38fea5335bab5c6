import {useEffect, type RefObject} from 'react';

export function usePlayback(
  mediaRef: RefObject<HTMLMediaElement | null>,
  sourceUri: string | undefined,
  isPaused: boolean,
): void {
  useEffect(() => {
    if (isPaused || sourceUri === undefined) {
      mediaRef.current?.pause();
    } else {
      // play() rejects when a pause interrupts it or when the browser blocks autoplay.
      mediaRef.current?.play().catch(console.info);
    }
  }, [mediaRef, sourceUri, isPaused]);
}
