import {sql} from 'kysely';

import {createTables} from './migrations/001-createTables';
import {addDocumentSearchText} from './migrations/002-addDocumentSearchText';
import {tuneLargeCatalogs} from './migrations/003-tuneLargeCatalogs';
import type {Database} from './schema';

/** The statements of each schema version, from version 1. Never edit a released migration. */
export const MIGRATIONS = [createTables, addDocumentSearchText, tuneLargeCatalogs];

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(db: Database, migrations = MIGRATIONS): Promise<void> {
  const {rows} = await sql<{user_version: number}>`PRAGMA user_version`.execute(db);
  const storedVersion = rows[0].user_version;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }

  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await db.transaction().execute(async transaction => {
      for (const statement of migrations[version - 1]) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`PRAGMA user_version = ${sql.lit(version)}`.execute(transaction);
    });
  }
}
