/**
 * Prepares Jest to load index.js. Most libraries run their own JavaScript over a mock of their
 * native module, so that a failure at import or a wrong call shows on the platform where it happens.
 */
import {AppRegistry, NativeModules, Platform} from 'react-native';

/** Methods that are not in `members` resolve with nothing. */
function mockNativeModule(name: string, members: object = {}) {
  NativeModules[name] = new Proxy(
    {getConstants: () => ({}), ...members},
    {get: (target, key) => (target[key] ??= jest.fn(async () => {}))},
  );
}

[
  'NotifeeApiModule',
  'RNBackgroundFetch',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNCWebViewModule',
  'RNCameraKitModule',
  'RNShare',
  'ReactNativeBlobUtil',
  'ReactNativeKCKeepAwake',
].forEach(name => mockNativeModule(name));

mockNativeModule('HtmlToPdf', {
  async convert({html, fileName}) {
    require('./mocks/reactNativeFs').storedFiles.set(`/caches/${fileName}`, html);
    return {filePath: `/caches/${fileName}`};
  },
});
mockNativeModule('RNCNetInfo', {getCurrentState: async () => ({type: 'wifi', isConnected: true})});
mockNativeModule('RNLocalize', {getLocales: () => [{languageCode: 'en'}]});
mockNativeModule('RNPermissions', {
  check: async () => 'granted',
  checkNotifications: async () => ({status: 'granted'}),
});
if (Platform.OS === 'android') {
  mockNativeModule('RNBluetoothClassic');
}

jest.spyOn(AppRegistry, 'registerComponent');
jest.spyOn(AppRegistry, 'registerHeadlessTask');

jest.mock('../../global.css', () => ({}));
jest.mock('../../src/services/native/buildSettings', () => ({
  buildSettings: {
    domesticServerUrl: 'https://domestic.test',
    overseasServerUrl: 'https://overseas.test',
    isRelease: true,
  },
}));
jest.mock('../../src/services/pushSocket', () => ({connectPushSocket: () => () => {}}));
jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));
// Metro loads this library's source. Its compiled files, which Jest would load, fail in Babel.
jest.mock('react-native-camera-kit', () => require('react-native-camera-kit/src'));
jest.mock('react-native-fs', () => require('./mocks/reactNativeFs'));
jest.mock('react-native-keychain', () => require('./mocks/reactNativeKeychain'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  open({name}) {
    const {MemorySqlite} = require('../services/MemorySqlite');
    const connection = new MemorySqlite().openDatabase(name);
    return {
      closeAsync: async () => (await connection).close(),
      async execute(sql, parameters) {
        const {rows, changeCount} = await (await connection).execute(sql, parameters);
        return {rows, rowsAffected: changeCount};
      },
    };
  },
}));

// React Native's polyfills, which implement less than Node's classes.
const {Headers, Request} = require('whatwg-fetch');
const {AbortController} = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, {AbortController, Headers, Request});
