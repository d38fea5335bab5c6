import {Kysely} from 'kysely';

import type {SqliteService} from '../services/SqliteService';
import {createDialect} from './dialect';
import {migrateDatabase} from './migrate';
import type {Database, Tables} from './schema';

export const PRAGMAS = [
  // Nearly halves the cost of a first sync's commits. It has no effect after journal_mode.
  'PRAGMA page_size = 16384',
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can undo the last commits, such as a signature.
  'PRAGMA synchronous = FULL',
  // 32 MB holds the rows of 20,000 products.
  'PRAGMA cache_size = -32000',
  'PRAGMA temp_store = MEMORY',
];

/** Opens or creates a database and migrates it to the current schema. */
export async function openDatabase(sqlite: SqliteService, fileName: string): Promise<Database> {
  const connection = await sqlite.openDatabase(fileName);
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(pragma);
    }
    const db = new Kysely<Tables>({dialect: createDialect(connection)});
    await migrateDatabase(db);
    return db;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Closes the database after the queries and transactions that are already queued. */
export async function closeDatabase(db: Database): Promise<void> {
  await db.connection().execute(() => db.destroy());
}
