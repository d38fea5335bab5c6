import {Kysely} from 'kysely';

import {createDialect} from '../../src/database/dialect';
import {migrateDatabase, MIGRATIONS} from '../../src/database/migrate';
import type {Tables} from '../../src/database/schema';
import {MemorySqlite} from '../services/MemorySqlite';

/** Returns an empty database with the schema of an earlier release. */
export async function openDatabaseAtVersion(version: number) {
  const connection = await new MemorySqlite().openDatabase('test.sqlite');
  const db = new Kysely<Tables>({dialect: createDialect(connection)});
  await migrateDatabase(db, MIGRATIONS.slice(0, version));
  return db;
}
