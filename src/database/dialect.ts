import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type {SqliteConnection, SqlValue} from '../services/SqliteService';

function createDriver(sqliteConnection: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({sql, parameters}: CompiledQuery) {
      const {rows, changeCount} = await sqliteConnection.execute(sql, parameters as SqlValue[]);
      return {rows: rows as Row[], numAffectedRows: BigInt(changeCount)};
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streamQuery');
    },
  };

  return {
    async init() {},
    acquireConnection: async () => connection,
    async releaseConnection() {},
    async beginTransaction() {
      await sqliteConnection.execute('BEGIN IMMEDIATE');
    },
    async commitTransaction() {
      await sqliteConnection.execute('COMMIT');
    },
    async rollbackTransaction() {
      // After SQLITE_FULL, SQLite may already have rolled back. The resulting "no transaction is
      // active" error must not replace the original one.
      await sqliteConnection.execute('ROLLBACK').catch(() => {});
    },
    destroy: () => sqliteConnection.close(),
  };
}

/** Kysely queues queries and transactions, because `SqliteAdapter` declares one connection. */
export function createDialect(connection: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
