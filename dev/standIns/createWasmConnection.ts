import type {Database} from '@sqlite.org/sqlite-wasm';

import type {SqliteConnection, SqlResult} from '../../src/services/SqliteService';

export function createWasmConnection(database: Database): SqliteConnection {
  return {
    async execute(sql, parameters = []) {
      // sqlite-wasm rejects an empty list for a statement that has no parameters.
      const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
      return {rows: rows as SqlResult['rows'], changeCount: database.changes()};
    },
    async close() {
      database.close();
    },
  };
}
