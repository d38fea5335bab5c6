import type {SyncResponse, SyncTableName, User} from '../../src/api/types';
import {SYNC_TABLE_NAMES} from '../../src/sync/tables';
import type {ServerData, StoredRow} from './ServerData';

type Cursors = Partial<Record<SyncTableName, string | null>>;

function listVisibleRows(
  data: ServerData,
  tableName: SyncTableName,
  user: User,
): StoredRow<SyncTableName>[] {
  switch (tableName) {
    case 'clients':
      return data
        .listStoredRows('clients')
        .filter(stored => stored.ownerIds.includes(user.id))
        .map(stored => ({...stored, isRemoved: stored.row.ownerId !== user.id}));
    case 'quotations':
      return data
        .listStoredRows('quotations')
        .filter(stored => user.role === 'admin' || stored.row.ownerId === user.id);
    default:
      return data.listStoredRows(tableName);
  }
}

/** Returns at most `pageSize` changes over all tables. A cursor is the last revision sent. */
export function pullChanges(
  data: ServerData,
  user: User,
  cursors: Cursors,
  {pageSize, includeCounts}: {pageSize: number; includeCounts: boolean},
): SyncResponse {
  let availableCount = pageSize;
  const tables = SYNC_TABLE_NAMES.map(tableName => {
    const cursor = cursors[tableName] ?? null;
    const changes = listVisibleRows(data, tableName, user)
      .filter(stored => stored.revision > Number(cursor))
      .sort((first, second) => first.revision - second.revision);
    const page = changes.slice(0, availableCount);
    availableCount -= page.length;
    return [
      tableName,
      {
        rows: page.filter(stored => !stored.isRemoved).map(stored => stored.row),
        removedIds: page.filter(stored => stored.isRemoved).map(stored => stored.row.id),
        cursor: page.at(-1)?.revision.toString() ?? cursor,
        hasMore: changes.length > page.length,
        remainingCount: includeCounts ? changes.length - page.length : null,
      },
    ];
  });
  return {user, tables: Object.fromEntries(tables)};
}
