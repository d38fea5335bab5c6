import {sql, type RawBuilder} from 'kysely';

import type {SyncResponse, SyncTableName} from '../api/types';
import type {Database} from '../database/schema';
import {selectValues} from '../database/selectValues';
import {SYNC_TABLES} from './tables';

/** A FROM clause whose `value` column holds each row as JSONB. */
export type RowSource = RawBuilder<unknown>;

function getWritableCondition(tableName: SyncTableName): RawBuilder<boolean> {
  return SYNC_TABLES[tableName].writableCondition ?? sql`true`;
}

/** Inserts or updates the server's rows in one statement. Local columns keep their values. */
export async function upsertServerRows(
  db: Database,
  tableName: SyncTableName,
  rows: RowSource,
): Promise<void> {
  const {columns, clearedColumns = []} = SYNC_TABLES[tableName];
  const names = ['id', ...columns];
  const values = names.map(name => `value ->> '$.${name}'`);
  const assignments = [
    ...columns.map(name => `${name} = excluded.${name}`),
    ...clearedColumns.map(name => `${name} = NULL`),
  ];
  // Without "WHERE true", SQLite parses ON CONFLICT as a join constraint.
  await sql`
    INSERT INTO ${sql.table(tableName)} (${sql.raw(names.join())})
    SELECT ${sql.raw(values.join())} FROM ${rows} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(assignments.join())}
    WHERE ${getWritableCondition(tableName)}
  `.execute(db);
}

export function upsertServerRow<Name extends SyncTableName>(
  db: Database,
  tableName: Name,
  row: SyncResponse['tables'][Name]['rows'][number],
): Promise<void> {
  return upsertServerRows(db, tableName, sql`jsonb_each(${JSON.stringify([row])})`);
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
