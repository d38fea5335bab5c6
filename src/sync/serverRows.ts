import {sql, type RawBuilder} from 'kysely';

import type {SyncResponse, SyncTableName} from '../api/types';
import type {Database} from '../database/schema';
import {selectValues} from '../database/selectValues';
import {SYNC_TABLES} from './tables';

/** An array inside JSON text or JSONB. SQLite reads it, so JavaScript never parses a page of rows. */
type JsonArray = {json: string | RawBuilder<unknown>; path: string};

function getWritableCondition(tableName: SyncTableName): RawBuilder<boolean> {
  return SYNC_TABLES[tableName].writableCondition ?? sql`true`;
}

/** Inserts or updates the server's rows in one statement. Local columns keep their values. */
export async function upsertServerRows(
  db: Database,
  tableName: SyncTableName,
  rows: JsonArray,
): Promise<void> {
  const {columns, clearedColumns = []} = SYNC_TABLES[tableName];
  const names = columns.map(column => sql.id(column));
  const values = columns.map(column => sql`value ->> ${sql.lit(`$.${column}`)}`);
  const assignments = [
    ...names.map(name => sql`${name} = excluded.${name}`),
    ...clearedColumns.map(column => sql`${sql.id(column)} = NULL`),
  ];
  // Without "WHERE true", SQLite parses ON CONFLICT as a join constraint.
  await sql`
    INSERT INTO ${sql.table(tableName)} (id, ${sql.join(names)})
    SELECT value ->> '$.id', ${sql.join(values)}
    FROM jsonb_each(${rows.json}, ${rows.path}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.join(assignments)}
    WHERE ${getWritableCondition(tableName)}
  `.execute(db);
}

export function upsertServerRow<Name extends SyncTableName>(
  db: Database,
  tableName: Name,
  row: SyncResponse['tables'][Name]['rows'][number],
): Promise<void> {
  return upsertServerRows(db, tableName, {json: JSON.stringify([row]), path: '$'});
}

export async function removeServerRows(
  db: Database,
  tableName: SyncTableName,
  ids: string[],
): Promise<void> {
  await sql`
    DELETE FROM ${sql.table(tableName)}
    WHERE id IN ${selectValues(ids)} AND ${getWritableCondition(tableName)}
  `.execute(db);
}
