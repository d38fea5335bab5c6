import type {SyncResponse, SyncTableName} from '../../src/api/types';

export type ServerRow<Name extends SyncTableName> = SyncResponse['tables'][Name]['rows'][number];

export type StoredRow<Name extends SyncTableName> = {
  row: ServerRow<Name>;
  isRemoved: boolean;
  /** Increases with each write to any table. */
  revision: number;
  /** Every user who has owned the row. */
  ownerIds: string[];
};

export type StoredFile = {contentType: string; bytes: Uint8Array<ArrayBuffer>};

/** The in-memory server's tables and files. Each write gets a later `updatedAt` than the last. */
export class ServerData {
  /** By URL path, such as `/media/<id>` or `/quotations/<id>/pdf`. */
  readonly files = new Map<string, StoredFile>();

  private readonly tables = new Map<SyncTableName, Map<string, unknown>>();
  private readonly startTime = Date.now();
  private revision = 0;

  saveRow<Name extends SyncTableName>(tableName: Name, values: ServerRow<Name>): ServerRow<Name> {
    const revision = ++this.revision;
    const row = {...values, updatedAt: new Date(this.startTime + revision).toISOString()};
    const previousOwnerIds = this.getTable(tableName).get(row.id)?.ownerIds ?? [];
    const ownerIds = 'ownerId' in row ? [...previousOwnerIds, String(row.ownerId)] : [];
    this.getTable(tableName).set(row.id, {row, isRemoved: false, revision, ownerIds});
    return row;
  }

  updateRow<Name extends SyncTableName>(
    tableName: Name,
    id: string,
    changes: Partial<ServerRow<Name>>,
  ) {
    return this.saveRow(tableName, {...this.getRow(tableName, id), ...changes});
  }

  removeRow(tableName: SyncTableName, id: string) {
    this.updateRow(tableName, id, {});
    this.getTable(tableName).get(id)!.isRemoved = true;
  }

  findRow<Name extends SyncTableName>(tableName: Name, id: string) {
    return this.getTable(tableName).get(id)?.row;
  }

  getRow<Name extends SyncTableName>(tableName: Name, id: string) {
    const row = this.findRow(tableName, id);
    if (row === undefined) {
      throw new Error(`No row with id=${id} in tableName=${tableName}`);
    }
    return row;
  }

  listRows<Name extends SyncTableName>(tableName: Name) {
    return this.listStoredRows(tableName).flatMap(stored => (stored.isRemoved ? [] : [stored.row]));
  }

  listStoredRows<Name extends SyncTableName>(tableName: Name) {
    return [...this.getTable(tableName).values()];
  }

  hasOwnedClient(userId: string, clientId: string) {
    return this.getTable('clients').get(clientId)?.ownerIds.includes(userId) ?? false;
  }

  private getTable<Name extends SyncTableName>(tableName: Name) {
    if (!this.tables.has(tableName)) {
      this.tables.set(tableName, new Map());
    }
    return this.tables.get(tableName) as Map<string, StoredRow<Name>>;
  }
}
