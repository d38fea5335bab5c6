import {sql} from 'kysely';

import {RequestError} from '../api/RequestError';
import type {SyncResponse, SyncTableName, User} from '../api/types';
import {parseJson, type JsonText} from '../database/columns';
import type {Database} from '../database/schema';
import type {RowSource} from './serverRows';
import {SYNC_TABLE_NAMES} from './tables';

export type TableSummary = Omit<SyncResponse['tables'][SyncTableName], 'rows'> & {
  tableName: SyncTableName;
  rowCount: number;
};

/** A response without its rows. */
export type PageSummary = {user: User; tables: TableSummary[]};

async function parsePage(db: Database, pageJson: string): Promise<void> {
  await sql`CREATE TEMP TABLE IF NOT EXISTS stagedPage (page BLOB)`.execute(db);
  try {
    await sql`REPLACE INTO stagedPage (rowid, page) VALUES (1, jsonb(${pageJson}))`.execute(db);
  } catch (error) {
    throw String(error).includes('malformed JSON') ? new RequestError('invalid_response') : error;
  }
}

/** Reads each field by its path, because the `value` of a table would copy all of its rows. */
async function summarizePage(db: Database): Promise<PageSummary> {
  const {rows} = await sql<{summary: JsonText<PageSummary>}>`
    SELECT json_object(
      'user', page -> '$.user',
      'tables', (
        SELECT jsonb_group_array(json_object(
          'tableName', key,
          'rowCount', json_array_length(page, fullkey || '.rows'),
          'removedIds', page -> (fullkey || '.removedIds'),
          'cursor', page -> (fullkey || '.cursor'),
          'hasMore', page -> (fullkey || '.hasMore'),
          'remainingCount', page -> (fullkey || '.remainingCount')
        ))
        FROM jsonb_each(page, '$.tables')
      )
    ) AS summary
    FROM stagedPage
  `.execute(db);
  return parseJson(rows[0].summary);
}

/** Has SQLite parse a response of `GET /sync` once, and keep it for `selectStagedRows`. */
export async function stagePage(db: Database, pageJson: string): Promise<PageSummary> {
  await parsePage(db, pageJson);
  const {user, tables} = await summarizePage(db);
  const knownTables = tables.filter(table => SYNC_TABLE_NAMES.includes(table.tableName));
  if (knownTables.length !== SYNC_TABLE_NAMES.length) {
    throw new RequestError('invalid_response');
  }
  return {user, tables: knownTables};
}

export function selectStagedRows(tableName: SyncTableName): RowSource {
  return sql`stagedPage, jsonb_each(page, ${`$.tables.${tableName}.rows`})`;
}
