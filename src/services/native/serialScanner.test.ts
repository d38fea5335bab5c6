import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {check} from 'react-native-permissions';

import {serialScanner} from './serialScanner';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
// The library's JavaScript runs over a mock of its native module.
jest.mock('react-native-bluetooth-classic', () => {
  require('react-native').NativeModules.RNBluetoothClassic = {};
  return jest.requireActual('react-native-bluetooth-classic');
});
jest.useFakeTimers();

const ADDRESS = '00:11:22:33:44:55';
const nativeModule = NativeModules.RNBluetoothClassic;

async function connectScanner() {
  const listeners = {onScan: jest.fn(), onDisconnect: jest.fn()};
  return {...listeners, connection: await serialScanner.connect(ADDRESS, listeners)};
}

function emitChunk(data: string) {
  DeviceEventEmitter.emit(`DEVICE_READ@${ADDRESS}`, {data});
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  Object.assign(nativeModule, {
    addListener: jest.fn(),
    removeListener: jest.fn(),
    isBluetoothAvailable: jest.fn(async () => true),
    isBluetoothEnabled: jest.fn(async () => true),
    isDeviceConnected: jest.fn(async () => true),
    connectToDevice: jest.fn(async address => ({address})),
    disconnectFromDevice: jest.fn(async () => true),
  });
});

test('is unsupported on iOS, where the native module is not linked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await serialScanner.getStatus()).toBe('unsupported');
  expect(nativeModule.isBluetoothAvailable).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'ready'],
  ['unavailable', 'ready'],
  ['denied', 'permissionDenied'],
] as const)('reports the permission status %s as %s', async (permissionStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(permissionStatus);

  expect(await serialScanner.getStatus()).toBe(expectedStatus);
});

test('reports that Bluetooth is off', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValue(false);

  expect(await serialScanner.getStatus()).toBe('off');
});

test('connects without a native delimiter, so that CR alone can end a scan', async () => {
  await connectScanner();

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith(ADDRESS, {
    delimiter: '',
    charset: 'utf-8',
  });
});

test('joins a scan that arrives in two chunks', async () => {
  const {onScan} = await connectScanner();

  emitChunk('690123');
  emitChunk('4567892\r');

  expect(onScan.mock.calls).toEqual([['6901234567892']]);
});

test.each([
  ['the socket closes', async () => false],
  ['Bluetooth is turned off', () => Promise.reject(new Error('BLUETOOTH_NOT_ENABLED'))],
])('reports one disconnection when %s', async (_description, isDeviceConnected) => {
  const {onDisconnect} = await connectScanner();

  nativeModule.isDeviceConnected.mockImplementation(isDeviceConnected);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('calls no listener after disconnect', async () => {
  const {connection, onScan, onDisconnect} = await connectScanner();

  await connection.disconnect();
  nativeModule.isDeviceConnected.mockResolvedValue(false);
  emitChunk('6901234567892\r');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onScan).not.toHaveBeenCalled();
  expect(onDisconnect).not.toHaveBeenCalled();
});

test('keeps a new connection when the previous one is disconnected again', async () => {
  const {connection} = await connectScanner();
  await connection.disconnect();
  await connectScanner();

  await connection.disconnect();

  expect(nativeModule.disconnectFromDevice).toHaveBeenCalledTimes(1);
  expect(nativeModule.removeListener).toHaveBeenCalledTimes(1);
});
