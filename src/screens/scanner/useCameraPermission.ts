import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import type {PermissionStatus} from '../../services/Permission';
import {useServices} from '../../services/ServicesContext';

/** Requests the camera permission, and detects a later grant in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const {cameraPermission} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    cameraPermission.requestPermission().then(setStatus, () => setStatus('denied'));
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await cameraPermission.getStatus()) === 'granted') {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return status;
}
