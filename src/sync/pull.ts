import {sql} from 'kysely';

import {RequestError} from '../api/RequestError';
import type {SyncResponse, SyncTableName, User} from '../api/types';
import {parseJson, type JsonText} from '../database/columns';
import type {Database, SyncCursorsTable} from '../database/schema';
import {getLastSyncAt} from '../database/syncCursors';
import {removeServerRows, upsertServerRows} from './serverRows';
import type {SyncStatus} from './status';
import type {SyncContext} from './SyncContext';
import {SYNC_TABLE_NAMES, SYNC_TABLES} from './tables';

type TableSummary = Omit<SyncResponse['tables'][SyncTableName], 'rows'> & {
  tableName: SyncTableName;
  rowCount: number;
};

/** A response without its rows. */
type PageSummary = {user: User; tables: TableSummary[]};

function countChanges(table: TableSummary): number {
  return table.rowCount + table.removedIds.length;
}

async function summarizePage(db: Database, pageJson: string): Promise<PageSummary> {
  const {rows} = await sql<{summary: JsonText<PageSummary>}>`
    WITH pages AS MATERIALIZED (
      SELECT jsonb(body) AS page FROM (SELECT ${pageJson} AS body) WHERE json_valid(body)
    )
    SELECT json_object(
      'user', page -> '$.user',
      'tables', (
        SELECT jsonb_group_array(jsonb_set(
          jsonb_remove(value, '$.rows'),
          '$.tableName', key,
          '$.rowCount', json_array_length(value, '$.rows')
        ))
        FROM jsonb_each(page, '$.tables')
        WHERE key IN (${sql.join(SYNC_TABLE_NAMES)})
      )
    ) AS summary
    FROM pages
  `.execute(db);

  const summary = rows.length > 0 ? parseJson(rows[0].summary) : null;
  if (summary?.tables.length !== SYNC_TABLE_NAMES.length) {
    throw new RequestError('invalid_response');
  }
  return summary;
}

async function saveTablePage(
  db: Database,
  {pageJson, user}: {pageJson: string; user: User},
  {tableName, rowCount, removedIds, cursor, hasMore}: TableSummary,
  previous: SyncCursorsTable | undefined,
): Promise<void> {
  const previousSyncAt = previous?.lastSyncAt ?? null;
  if (removedIds.length > 0) {
    await removeServerRows(db, tableName, removedIds);
  }
  if (rowCount > 0) {
    await upsertServerRows(db, tableName, {json: pageJson, path: `$.tables.${tableName}.rows`});
  }
  if (cursor !== previous?.cursor) {
    await SYNC_TABLES[tableName].afterChange?.(db, {user, isFirstPull: previousSyncAt === null});
  }
  const lastSyncAt = hasMore ? previousSyncAt : new Date().toISOString();
  await db.replaceInto('syncCursors').values({tableName, cursor, lastSyncAt}).execute();
}

/** Requests the next page and commits its rows together with its cursors. */
async function pullPage({db, api, signal}: SyncContext): Promise<PageSummary> {
  const cursors = await db.selectFrom('syncCursors').selectAll().execute();
  const since = JSON.stringify(Object.fromEntries(cursors.map(row => [row.tableName, row.cursor])));
  const pageJson = await api.sendRequest(
    client => client.GET('/sync', {params: {query: {since}}, parseAs: 'text'}),
    signal,
  );

  const summary = await summarizePage(db, pageJson);
  await db.transaction().execute(async transaction => {
    for (const table of summary.tables) {
      const previous = cursors.find(row => row.tableName === table.tableName);
      await saveTablePage(transaction, {pageJson, user: summary.user}, table, previous);
    }
  });
  return summary;
}

/** Pulls pages until no table has more. An interrupted pull resumes at its last committed page. */
export async function pullTables(context: SyncContext): Promise<void> {
  const {db, listener} = context;
  const received: SyncStatus['received'] = {};
  let hasMore = true;

  while (hasMore) {
    const {user, tables} = await pullPage(context);
    for (const table of tables) {
      received[table.tableName] = {
        receivedCount: (received[table.tableName]?.receivedCount ?? 0) + countChanges(table),
        remainingCount: table.remainingCount,
      };
    }
    listener.onUserReceive(user);
    listener.onStatusChange({received: {...received}});
    await listener.onTablesChange(
      tables.filter(table => countChanges(table) > 0).map(table => table.tableName),
    );
    hasMore = tables.some(table => table.hasMore);
  }
  listener.onStatusChange({lastSyncAt: await getLastSyncAt(db)});
  listener.onPullComplete(SYNC_TABLE_NAMES.filter(name => received[name]?.receivedCount));
}
