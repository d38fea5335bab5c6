import {useEffect} from 'react';

import type {CameraViewProps} from '../../../src/services/DeviceViews';
import sceneUrl from '../../demo/images/MG-101-1.webp';
import {Emitter} from '../../standIns/Emitter';

export const cameraScanEmitter = new Emitter<string>();
export const cameraErrorEmitter = new Emitter<void>();

/** Shows a still picture. The control panel supplies the codes. */
export function CameraView({isTorchOn, onScan, onError}: CameraViewProps) {
  useEffect(() => cameraScanEmitter.subscribe(onScan), [onScan]);
  useEffect(() => cameraErrorEmitter.subscribe(onError), [onError]);

  return <img className="device-view camera-view" src={sceneUrl} alt="" data-torch={isTorchOn} />;
}
