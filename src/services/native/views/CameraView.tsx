import {Camera, CameraType} from 'react-native-camera-kit';

import type {CameraViewProps} from '../../DeviceViews';
import {styles} from './styles';

const REPEAT_SCAN_DELAY_MS = 2_000;

export function CameraView({isTorchOn, onScan, onError}: CameraViewProps) {
  return (
    <Camera
      style={styles.fill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      scanThrottleDelay={REPEAT_SCAN_DELAY_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      onError={onError}
    />
  );
}
