import type {User} from '../api/types';
import {createDeferredIndexes, dropDeferredIndexes} from '../database/deferredIndexes';
import type {Database, SyncCursorsTable} from '../database/schema';
import {getLastSyncAt} from '../database/syncCursors';
import {removeServerRows, upsertServerRows} from './serverRows';
import {selectStagedRows, stagePage, type PageSummary, type TableSummary} from './stagedPage';
import type {SyncStatus, TableProgress} from './status';
import type {SyncContext} from './SyncContext';
import {SYNC_TABLE_NAMES, SYNC_TABLES} from './tables';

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
    await upsertServerRows(db, tableName, selectStagedRows(tableName));
  }
  if (cursor !== previous?.cursor) {
    await SYNC_TABLES[tableName].afterChange?.(db, {user, isFirstPull: previousSyncAt === null});
  }
  const lastSyncAt = hasMore ? previousSyncAt : new Date().toISOString();
  return {tableName, cursor, lastSyncAt};
}

async function stageNextPage(
  {db, api, signal}: SyncContext,
  cursors: SyncCursorsTable[],
  includeCounts: boolean,
): Promise<PageSummary> {
  const since = JSON.stringify(Object.fromEntries(cursors.map(row => [row.tableName, row.cursor])));
  const pageJson = await api.sendRequest(
    client => client.GET('/sync', {params: {query: {since, includeCounts}}, parseAs: 'text'}),
    signal,
  );
  return stagePage(db, pageJson);
}

/** Commits the rows of the staged page together with its cursors, and returns those cursors. */
function commitPage(
  db: Database,
  {user, tables}: PageSummary,
  previousCursors: SyncCursorsTable[],
): Promise<SyncCursorsTable[]> {
  return db.transaction().execute(async transaction => {
    const cursors = [];
    for (const table of tables) {
      const previous = previousCursors.find(row => row.tableName === table.tableName);
      cursors.push(await saveTablePage(transaction, user, table, previous));
    }
    await transaction.replaceInto('syncCursors').values(cursors).execute();
    return cursors;
  });
}

/** Pulls pages until no table has more. An interrupted pull resumes at its last committed page. */
export async function pullTables(context: SyncContext): Promise<void> {
  const {db, listener} = context;
  const received: SyncStatus['received'] = {};
  let cursors = await db.selectFrom('syncCursors').selectAll().execute();
  let hasMore = true;

  if (cursors.length === 0) {
    await dropDeferredIndexes(db);
  }
  for (let pageIndex = 0; hasMore; pageIndex++) {
    const {user, tables} = await stageNextPage(context, cursors, pageIndex === 0);
    cursors = await commitPage(db, {user, tables}, cursors);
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
  await createDeferredIndexes(db);
  listener.onStatusChange({lastSyncAt: await getLastSyncAt(db)});
  listener.onPullComplete(SYNC_TABLE_NAMES.filter(name => received[name]?.receivedCount));
}
