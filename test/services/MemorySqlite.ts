import {randomUUID} from 'node:crypto';

import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';

import {createWasmConnection} from '../../dev/standIns/createWasmConnection';
import type {SqliteConnection, SqliteService} from '../../src/services/SqliteService';

/** Set by test/setup/environment.js. */
declare const sqlite3: Sqlite3Static;

/** Real SQLite on an in-memory file system, so a database outlives its connections. */
export class MemorySqlite implements SqliteService {
  private readonly fileNamePrefix = randomUUID();
  private readonly connections = new Set<SqliteConnection>();
  private failingSqlPattern: RegExp | null = null;

  async openDatabase(fileName: string): Promise<SqliteConnection> {
    const database = new sqlite3.oo1.DB(`/${this.fileNamePrefix}-${fileName}`, 'c');
    const connection = createWasmConnection(database);
    this.connections.add(connection);

    return {
      close: connection.close,
      execute: async (sql, parameters) => {
        if (!this.connections.has(connection)) {
          // The app that opened this connection was terminated, so its code must never resume.
          return new Promise(() => {});
        }
        if (this.failingSqlPattern?.test(sql)) {
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
        // An error from outside Jest's sandbox fails `instanceof Error`, so it is created again.
        return connection.execute(sql, parameters).catch(error => {
          throw new Error(error.message);
        });
      },
    };
  }

  /** Fails every statement that matches `pattern` until called with null. */
  failStatements(pattern: RegExp | null): void {
    this.failingSqlPattern = pattern;
  }

  /** Closes every connection, which rolls back its open transaction. */
  simulateTermination(): void {
    this.connections.forEach(connection => connection.close());
    this.connections.clear();
  }
}
