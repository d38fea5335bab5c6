import {type RawBuilder, sql} from 'kysely';

import type {Database} from './schema';

export const BATCH_ROW_COUNT = 2_000;

/**
 * Calls `run` with conditions that split a table into ranges of its indexed `keyColumn`. Screens
 * share the one connection, so their queries run between the batches instead of after them all.
 */
export async function forEachBatch(
  db: Database,
  tableName: string,
  keyColumn: string,
  run: (isInBatch: RawBuilder<boolean>) => Promise<unknown>,
): Promise<void> {
  const key = sql.id(tableName, keyColumn);
  let isRemaining = sql`true`;
  for (;;) {
    const {rows} = await sql<{lastKey: string | number | null}>`
      SELECT max(key) AS lastKey FROM (
        SELECT ${key} AS key FROM ${sql.table(tableName)}
        WHERE ${isRemaining} ORDER BY key LIMIT ${BATCH_ROW_COUNT}
      )
    `.execute(db);
    const [{lastKey}] = rows;
    if (lastKey === null) {
      return;
    }
    await run(sql`${isRemaining} AND ${key} <= ${lastKey}`);
    isRemaining = sql`${key} > ${lastKey}`;
  }
}
