// A column of 20,000 rows crosses the native boundary much faster as one value than as rows.
import {type RawBuilder, sql} from 'kysely';

import {type JsonText, parseJson} from './columns';
import type {Database} from './schema';

/** Returns the column `rowId` of `query`, in the order of `query`. */
export async function readRowIds(db: Database, query: RawBuilder<unknown>): Promise<number[]> {
  const {rows} = await sql<{rowIds: JsonText<number[]>}>`
    SELECT json_group_array(rowId) AS rowIds FROM (${query})
  `.execute(db);
  return parseJson(rows[0].rowIds);
}

/** Returns the columns `rowId` and `text` of `query`. Each text must be a single line. */
export async function readRowTexts(
  db: Database,
  query: RawBuilder<unknown>,
): Promise<{rowIds: number[]; lines: string}> {
  const {rows} = await sql<{rowIds: JsonText<number[]>; lines: string | null}>`
    SELECT json_group_array(rowId) AS rowIds, group_concat(text, char(10)) AS lines FROM (${query})
  `.execute(db);
  return {rowIds: parseJson(rows[0].rowIds), lines: rows[0].lines ?? ''};
}
