import {sql, type RawBuilder} from 'kysely';

import type {SyncResponse, SyncTableName, User} from '../api/types';
import type {Database} from '../database/schema';

type TableDescriptor<Name extends SyncTableName> = {
  /** The server's fields, apart from `id`. */
  columns: (keyof SyncResponse['tables'][Name]['rows'][number])[];
  /** Local columns that the server's row makes obsolete. They are set to null. */
  clearedColumns?: string[];
  /** Selects the existing rows that a pull may update or remove. By default, all. */
  writableCondition?: RawBuilder<boolean>;
  /** Runs in the transaction of each page that changes the table's cursor. */
  afterChange?: (db: Database, pull: {user: User; isFirstPull: boolean}) => Promise<void>;
};

// prettier-ignore
export const SYNC_TABLES: {[Name in SyncTableName]: TableDescriptor<Name>} = {
  company: {
    columns: [
      'name', 'address', 'contact', 'timeZone', 'logoUrl', 'bgImageUrl', 'musicUrl',
      'primaryColor', 'buttonColor', 'allowDiscountEdit', 'baseCurrency', 'currencies',
      'quotationTerms', 'quotationValidDays', 'clientFieldDefs', 'updatedAt',
    ],
  },
  categories: {columns: ['parentId', 'name', 'sort', 'updatedAt']},
  tags: {columns: ['name', 'color', 'updatedAt']},
  promotions: {
    columns: ['name', 'productIds', 'type', 'value', 'currency', 'startAt', 'endAt', 'updatedAt'],
  },
  products: {
    columns: [
      'categoryId', 'code', 'name', 'secondaryName', 'description', 'unit', 'minBatch',
      'imageUrls', 'tagIds', 'relatedIds', 'attachmentIds', 'attributes', 'active', 'searchText',
      'sortName', 'listPrices', 'createdAt', 'updatedAt',
    ],
  },
  skus: {
    columns: [
      'productId', 'code', 'name', 'combo', 'barcode', 'prices', 'rangePrices', 'sort', 'updatedAt',
    ],
  },
  media: {columns: ['contentType', 'originalSize', 'largeSize', 'thumbnailSize', 'updatedAt']},
  documents: {
    columns: [
      'folder', 'title', 'fileName', 'fileType', 'contentType', 'url', 'size', 'version',
      'searchText', 'createdAt', 'updatedAt',
    ],
    // The documents that exist at the first sync get no badge and no notification.
    async afterChange(db, {isFirstPull}) {
      if (isFirstPull) {
        await sql`UPDATE documents SET seenVersion = version, notifiedVersion = version`.execute(db);
      }
    },
  },
  clients: {
    columns: [
      'companyId', 'ownerId', 'name', 'contact', 'important', 'active', 'custom', 'hiddenKeys',
      'notes', 'searchText', 'updatedAt',
    ],
    // A skipped change is not lost: the result of the client's push carries the current row.
    writableCondition: sql`clients.syncState = 'synced'`,
  },
  quotations: {
    columns: [
      'number', 'originalNumber', 'status', 'ownerId', 'ownerName', 'clientId', 'clientSnapshot',
      'currency', 'lines', 'orderDiscountPct', 'subtotal', 'total', 'notes', 'terms', 'validUntil',
      'signerName', 'signedAt', 'signatureUrl', 'pdfLanguage', 'pdfUrl', 'copyRecipientEmail',
      'rejectionReason', 'trackingNumber', 'statusHistory', 'reviewFlags', 'createdAt',
      'submittedAt', 'updatedAt',
    ],
    // A delayed request can be stored after its retry was refused.
    clearedColumns: ['submitError'],
    // The server gives a former administrator a new cursor, but no removals.
    async afterChange(db, {user}) {
      if (user.role !== 'admin') {
        await db.deleteFrom('quotations').where('ownerId', '!=', user.id).execute();
      }
    },
  },
};

export const SYNC_TABLE_NAMES = Object.keys(SYNC_TABLES) as SyncTableName[];
