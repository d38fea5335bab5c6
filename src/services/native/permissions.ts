import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type {Permission, PermissionStatus} from '../Permission';

// The library's `denied` means that the permission can still be requested.
const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function createPermission(
  checkStatus: () => Promise<NativeStatus>,
  requestStatus: () => Promise<NativeStatus>,
): Permission {
  return {
    getStatus: async () => STATUS_BY_NATIVE_STATUS[await checkStatus()],
    requestPermission: async () =>
      STATUS_BY_NATIVE_STATUS[await requestStatus()] === 'granted' ? 'granted' : 'denied',
  };
}

export const cameraPermission = createPermission(
  () => check(CAMERA),
  () => request(CAMERA),
);

export const notificationPermission = createPermission(
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'sound'])).status,
);
