import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {expose, proxy} from 'comlink';

import {createWasmConnection} from '../../standIns/createWasmConnection';

/** Only one worker can hold the pool's files, so this waits for that of another tab or page load. */
function acquireStorageLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request('sqlite', () => {
      resolve();
      // The browser releases the lock when this worker ends.
      return new Promise(() => {});
    });
  });
}

const poolPromise = Promise.all([initializeSqlite(), acquireStorageLock()]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({initialCapacity: 32}),
);

const sqliteWorker = {
  async waitUntilReady() {
    await poolPromise;
  },
  async openDatabase(fileName: string) {
    const pool = await poolPromise;
    return proxy(createWasmConnection(new pool.OpfsSAHPoolDb(`/${fileName}`)));
  },
  async erase() {
    const pool = await poolPromise;
    await pool.wipeFiles();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
