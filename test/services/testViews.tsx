import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';

import type {DeviceViews, VideoViewProps} from '../../src/services/DeviceViews';

function VideoView({ref, ...props}: VideoViewProps) {
  const [lastSeekSeconds, setLastSeekSeconds] = useState<number>();
  useImperativeHandle(ref, () => ({seek: setLastSeekSeconds}));
  return <View testID="video-view" {...{...props, lastSeekSeconds}} />;
}

/**
 * Each view exposes its props, for example:
 * `expect(screen.getByTestId('pdf-view')).toHaveProp('uri', uri)` and
 * `fireEvent(screen.getByTestId('camera-view'), 'scan', barcode)`.
 */
export const testViews: DeviceViews = {
  datePickerPresentation: 'inline',
  DatePicker: props => <View testID="date-picker" {...props} />,
  PdfView: props => <View testID="pdf-view" {...props} />,
  VideoView,
  MusicPlayer: props => <View testID="music-player" {...props} />,
  OfficeView: props => <View testID="office-view" {...props} />,
  CameraView: props => <View testID="camera-view" {...props} />,
};
