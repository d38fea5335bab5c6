import {sql} from 'kysely';

import {RequestError} from '../api/RequestError';
import type {SyncResponse, SyncTableName, User} from '../api/types';
import {parseJson, type JsonText} from '../database/columns';
import type {Database, SyncCursorsTable} from '../database/schema';
import {getLastSyncAt} from '../database/syncCursors';
import {removeServerRows, upsertServerRows} from './serverRows';
import type {SyncStatus, TableProgress} from './status';
import type {SyncContext} from './SyncContext';
import {SYNC_TABLE_NAMES, SYNC_TABLES} from './tables';

type TableSummary = Omit<SyncResponse['tables'][SyncTableName], 'rows'> & {
  tableName: SyncTableName;
  rowCount: number;
};

/** A response without its rows. */
type PageSummary = {user: User; tables: TableSummary[]};

const STAGED_PAGE = sql`(SELECT page FROM stagedPage)`;

function countChanges(table: TableSummary): number {
  return table.rowCount + table.removedIds.length;
}

/** The server counts for the first page only. Rows that change during the pull add to the total. */
function addProgress(previous: TableProgress | undefined, table: TableSummary): TableProgress {
  const {receivedCount = 0, remainingCount = 0} = previous ?? {};
  const changeCount = countChanges(table);
  const estimatedCount = table.hasMore ? Math.max(remainingCount - changeCount, 1) : 0;
  return {
    receivedCount: receivedCount + changeCount,
    remainingCount: table.remainingCount ?? estimatedCount,
  };
}

/** Parses the response once. The other statements read the result as `STAGED_PAGE`. */
async function stagePage(db: Database, pageJson: string): Promise<void> {
  await sql`
    REPLACE INTO stagedPage (rowid, page)
    SELECT 1, iif(json_valid(body), jsonb(body), NULL) FROM (SELECT ${pageJson} AS body)
  `.execute(db);
}

async function summarizePage(db: Database): Promise<PageSummary> {
  const {rows} = await sql<{summary: JsonText<PageSummary>}>`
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
    FROM stagedPage
  `.execute(db);

  const summary = parseJson(rows[0].summary);
  if (summary.tables.length !== SYNC_TABLE_NAMES.length) {
    throw new RequestError('invalid_response');
  }
  return summary;
}

/** Returns the table's new cursor, which the caller saves in the same transaction. */
async function saveTablePage(
  db: Database,
  user: User,
  {tableName, rowCount, removedIds, cursor, hasMore}: TableSummary,
  previous: SyncCursorsTable | undefined,
): Promise<SyncCursorsTable> {
  const previousSyncAt = previous?.lastSyncAt ?? null;
  if (removedIds.length > 0) {
    await removeServerRows(db, tableName, removedIds);
  }
  if (rowCount > 0) {
    await upsertServerRows(db, tableName, {json: STAGED_PAGE, path: `$.tables.${tableName}.rows`});
  }
  if (cursor !== previous?.cursor) {
    await SYNC_TABLES[tableName].afterChange?.(db, {user, isFirstPull: previousSyncAt === null});
  }
  const lastSyncAt = hasMore ? previousSyncAt : new Date().toISOString();
  return {tableName, cursor, lastSyncAt};
}

/** Requests the next page and commits its rows together with its cursors. */
async function pullPage(
  {db, api, signal}: SyncContext,
  includeCounts: boolean,
): Promise<PageSummary> {
  const cursors = await db.selectFrom('syncCursors').selectAll().execute();
  const since = JSON.stringify(Object.fromEntries(cursors.map(row => [row.tableName, row.cursor])));
  const pageJson = await api.sendRequest(
    client => client.GET('/sync', {params: {query: {since, includeCounts}}, parseAs: 'text'}),
    signal,
  );

  await stagePage(db, pageJson);
  const summary = await summarizePage(db);
  await db.transaction().execute(async transaction => {
    const newCursors = [];
    for (const table of summary.tables) {
      const previous = cursors.find(row => row.tableName === table.tableName);
      newCursors.push(await saveTablePage(transaction, summary.user, table, previous));
    }
    await transaction.replaceInto('syncCursors').values(newCursors).execute();
  });
  return summary;
}

/** Pulls pages until no table has more. An interrupted pull resumes at its last committed page. */
export async function pullTables(context: SyncContext): Promise<void> {
  const {db, listener} = context;
  const received: SyncStatus['received'] = {};
  let hasMore = true;

  await sql`CREATE TEMP TABLE IF NOT EXISTS stagedPage (page BLOB)`.execute(db);
  for (let pageIndex = 0; hasMore; pageIndex++) {
    const {user, tables} = await pullPage(context, pageIndex === 0);
    for (const table of tables) {
      received[table.tableName] = addProgress(received[table.tableName], table);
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
