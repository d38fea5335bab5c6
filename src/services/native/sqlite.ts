import {open} from '@op-engineering/op-sqlite';

import type {SqliteService, SqlResult} from '../SqliteService';

export const sqlite: SqliteService = {
  async openDatabase(fileName) {
    const database = open({name: fileName});
    return {
      async execute(sql, parameters = []) {
        const {rows, rowsAffected} = await database.execute(sql, [...parameters]);
        // op-sqlite's row type also allows BLOB values, which the app never selects.
        return {rows: rows as SqlResult['rows'], changeCount: rowsAffected};
      },
      close: () => database.closeAsync(),
    };
  },
};
