import {sql} from 'kysely';

import {QUOTATION_TEXT} from './quotationSearch';
import type {Database} from './schema';

/**
 * Rows do not arrive in the order of these indexes, so each page of the first pull would rewrite them
 * whole. Queries must also work without them. A test compares them with the migrations.
 */
const DEFERRED_INDEXES = {
  products_search: `products (sortName, listPrices, tagIds, imageUrls != '[]', searchText)`,
  skus_barcode: 'skus (barcode)',
  skus_code: 'skus (code COLLATE NOCASE)',
  quotations_number: 'quotations (number)',
  quotations_search: `quotations (clientId, ${QUOTATION_TEXT})`,
};

export async function dropDeferredIndexes(db: Database): Promise<void> {
  for (const name of Object.keys(DEFERRED_INDEXES)) {
    await sql.raw(`DROP INDEX IF EXISTS ${name}`).execute(db);
  }
}

export async function createDeferredIndexes(db: Database): Promise<void> {
  for (const [name, definition] of Object.entries(DEFERRED_INDEXES)) {
    await sql.raw(`CREATE INDEX IF NOT EXISTS ${name} ON ${definition}`).execute(db);
  }
}
