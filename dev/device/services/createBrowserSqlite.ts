import {wrap} from 'comlink';

import type {SqliteConnection, SqliteService} from '../../../src/services/SqliteService';
import type {SqliteWorker} from './sqliteWorker';

type BrowserSqlite = SqliteService & {
  /** Returns the signed-in account's database, which the control panel reads. */
  getCurrentConnection(): SqliteConnection | null;
  erase(): Promise<void>;
};

/** SQLite in the origin-private file system, which only a worker can access synchronously. */
export async function createBrowserSqlite(): Promise<BrowserSqlite> {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), {type: 'module'}),
  );
  await worker.waitUntilReady();
  let currentConnection: SqliteConnection | null = null;

  return {
    async openDatabase(fileName) {
      const remoteConnection = await worker.openDatabase(fileName);
      currentConnection = {
        execute: (sql, parameters) => remoteConnection.execute(sql, parameters),
        close() {
          currentConnection = null;
          return remoteConnection.close();
        },
      };
      return currentConnection;
    },
    getCurrentConnection: () => currentConnection,
    erase: () => worker.erase(),
  };
}
