import {wrap} from 'comlink';

import type {SqliteConnection, SqliteService} from '../../../src/services/SqliteService';
import {StatementFaults} from './StatementFaults';
import type {SqliteWorker} from './sqliteWorker';

type BrowserSqlite = SqliteService & {
  faults: StatementFaults;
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
  const faults = new StatementFaults();
  let currentConnection: SqliteConnection | null = null;

  return {
    async openDatabase(fileName) {
      const remoteConnection = await worker.openDatabase(fileName);
      currentConnection = {
        async execute(sql, parameters) {
          await faults.checkStatement(sql);
          return remoteConnection.execute(sql, parameters);
        },
        close() {
          currentConnection = null;
          return remoteConnection.close();
        },
      };
      return currentConnection;
    },
    faults,
    getCurrentConnection: () => currentConnection,
    erase: () => worker.erase(),
  };
}
