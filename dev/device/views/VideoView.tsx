import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';

import type {VideoViewProps} from '../../../src/services/DeviceViews';
import {useServices} from '../../../src/services/ServicesContext';
import {usePlayback} from './usePlayback';

/** A video element cannot send headers, so a stream that needs them is downloaded first. */
function useSourceUri({uri, headers, onError}: VideoViewProps): string | undefined {
  const {network} = useServices();
  const [downloadedUri, setDownloadedUri] = useState<string>();
  const needsDownload = headers !== undefined;

  const downloadVideo = useEffectEvent(async () => {
    try {
      const response = await network.fetch(new Request(uri, {headers}));
      setDownloadedUri(URL.createObjectURL(await response.blob()));
    } catch {
      onError();
    }
  });
  useEffect(() => {
    if (needsDownload) {
      downloadVideo();
    }
  }, [uri, needsDownload]);

  return needsDownload ? downloadedUri : uri;
}

export function VideoView(props: VideoViewProps) {
  const {ref, isPaused, onLoad, onProgress, onEnd, onError} = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const sourceUri = useSourceUri(props);

  usePlayback(videoRef, sourceUri, isPaused);
  useImperativeHandle(ref, () => ({
    seek(positionSeconds) {
      videoRef.current!.currentTime = positionSeconds;
    },
  }));

  return (
    <video
      ref={videoRef}
      className="device-view"
      data-testid="video-view"
      src={sourceUri}
      playsInline
      onLoadedMetadata={event => onLoad?.(event.currentTarget.duration)}
      onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
