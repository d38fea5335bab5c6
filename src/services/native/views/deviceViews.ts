import {Platform} from 'react-native';

import type {DeviceViews} from '../../DeviceViews';
import {CameraView} from './CameraView';
import {DialogDatePicker, InlineDatePicker} from './DatePicker';
import {MusicPlayer} from './MusicPlayer';
import {OfficeView} from './OfficeView';
import {PdfView} from './PdfView';
import {VideoView} from './VideoView';

const sharedViews = {CameraView, MusicPlayer, PdfView, VideoView};

export const deviceViews: DeviceViews =
  Platform.OS === 'ios'
    ? {...sharedViews, datePickerPresentation: 'inline', DatePicker: InlineDatePicker, OfficeView}
    : {
        ...sharedViews,
        datePickerPresentation: 'dialog',
        DatePicker: DialogDatePicker,
        OfficeView: null,
      };
