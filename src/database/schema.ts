import type {GeneratedAlways, Kysely} from 'kysely';

import type {
  ApiError,
  Category,
  Client,
  ClientMutation,
  Company,
  Media,
  MediaSize,
  Product,
  Promotion,
  Sku,
  SyncTableName,
  Tag,
} from '../api/types';
import type {LocalDocument} from '../domain/document';
import type {LocalQuotation} from '../domain/quotation';
import type {JsonText, SqlBoolean} from './columns';

type Column<Value> = Value extends boolean
  ? SqlBoolean
  : Value extends object
    ? JsonText<Value>
    : Value;

/** An API record as SQLite stores it: one column for each field, under the field's name. */
type Columns<ApiRecord> = {[Field in keyof ApiRecord]: Column<ApiRecord[Field]>};

type WithNullable<Table, Name extends keyof Table> = Omit<Table, Name> & {
  [Field in Name]: Table[Field] | null;
};

export type ClientSyncState = 'pending' | 'synced' | 'error';

/** `updatedAt` is the server's value, and null until the server has acknowledged the client. */
export type ClientsTable = WithNullable<Columns<Client>, 'updatedAt'> & {
  /** What has changed since the last mutation was created. Set by `markClientPending`. */
  pendingEdit: 'fields' | 'notes' | null;
  /** The mutation that is sent, unchanged, until the server acknowledges it. */
  mutation: JsonText<ClientMutation> | null;
  syncError: JsonText<ApiError> | null;
  syncState: GeneratedAlways<ClientSyncState>;
};

/** The signed PDF at `pdfPath` is unsent work while `pdfUrl` is null. */
export type QuotationsTable = Columns<LocalQuotation>;

/** The media files that are complete on this device. */
export type MediaFilesTable = {mediaId: string; size: MediaSize; path: string};

/** The download queue. A trigger deletes a row when its file enters `mediaFiles`. */
export type MissingMediaFilesTable = {
  queueIndex: number;
  mediaId: string;
  size: MediaSize;
  byteCount: number;
  contentType: string;
  /** The name of the product, or of the company. */
  name: string;
  /** Null for a branding file. */
  photoNumber: number | null;
};

/** The scan that filled `missingMediaFiles`. A trigger deletes it when a file leaves the cache. */
type MediaScanTable = {catalogVersion: string; mediaCount: number; byteCount: number};

export type SyncCursorsTable = {
  tableName: SyncTableName;
  cursor: string | null;
  /** The device's time when the table last had no further page; null during the first sync. */
  lastSyncAt: string | null;
};

export type Tables = {
  company: Columns<Company>;
  categories: Columns<Category>;
  tags: Columns<Tag>;
  promotions: Columns<Promotion>;
  /** Maintained by triggers on `promotions`. */
  productPromotions: {productId: string; promotionId: string};
  products: Columns<Product>;
  /** Triggers count the deleted products, and the changes to a name, photo or attachment. */
  productFileChanges: {changeCount: number};
  skus: Columns<Sku>;
  media: Columns<Media>;
  documents: Columns<LocalDocument>;
  clients: ClientsTable;
  quotations: QuotationsTable;
  mediaFiles: MediaFilesTable;
  missingMediaFiles: MissingMediaFilesTable;
  mediaScan: MediaScanTable;
  syncCursors: SyncCursorsTable;
};

/** A database or a transaction. Inside a transaction, a query on the outer handle deadlocks. */
export type Database = Kysely<Tables>;
