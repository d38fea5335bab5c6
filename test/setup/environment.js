const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Both WebAssembly modules load once per worker and outside Jest's sandbox, which cannot import an
// ES module without an experimental flag.
const sqlitePromise = import('@sqlite.org/sqlite-wasm').then(sqliteWasm => sqliteWasm.default());
const canvasKitPromise = initializeCanvasKit();

module.exports = class WasmEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await sqlitePromise;
    this.global.CanvasKit = await canvasKitPromise;
  }
};
