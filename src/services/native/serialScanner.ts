import {Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {check, PERMISSIONS, request} from 'react-native-permissions';

import {createScanSplitter} from '../../domain/scanSplitter';
import type {BluetoothStatus, SerialScannerService} from '../SerialScannerService';

const LINK_CHECK_INTERVAL_MS = 2_000;

export const serialScanner: SerialScannerService = {
  getStatus: () => getBluetoothStatus(check),
  requestPermission: () => getBluetoothStatus(request),
  openBluetoothSettings: async () => Bluetooth.openBluetoothSettings(),

  async listPairedDevices() {
    const devices = await Bluetooth.getBondedDevices();
    return devices.map(({address, name}) => ({address, name: name || address}));
  },

  async connect(address, {onScan, onDisconnect}) {
    // With the default delimiter, LF, a scanner that sends only CR would never deliver a code.
    const device = await Bluetooth.connectToDevice(address, {delimiter: '', charset: 'utf-8'});
    const splitChunk = createScanSplitter(onScan);
    const subscription = device.onDataReceived(({data}) => splitChunk(data));
    // The library's disconnection event misses a closed socket, and every loss in the background.
    const linkTimer = setInterval(checkLink, LINK_CHECK_INTERVAL_MS);
    let isListening = true;

    async function checkLink() {
      // Rejects while Bluetooth is off.
      const isConnected = await device.isConnected().catch(() => false);
      if (isListening && !isConnected) {
        stopListening();
        onDisconnect();
      }
    }

    function stopListening() {
      isListening = false;
      clearInterval(linkTimer);
      subscription.remove();
    }

    return {
      async disconnect() {
        // The library identifies a connection by address, so a repeated call would end a newer one.
        if (!isListening) {
          return;
        }
        stopListening();
        // Rejects only when the link is already down.
        await device.disconnect().catch(() => {});
      },
    };
  },
};

async function getBluetoothStatus(getPermissionStatus: typeof check): Promise<BluetoothStatus> {
  if (Platform.OS !== 'android' || !(await Bluetooth.isBluetoothAvailable())) {
    return 'unsupported';
  }
  // Below Android 12 the permission is `unavailable`, and none is needed.
  const permissionStatus = await getPermissionStatus(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  if (permissionStatus === 'denied' || permissionStatus === 'blocked') {
    return 'permissionDenied';
  }
  return (await Bluetooth.isBluetoothEnabled()) ? 'ready' : 'off';
}
