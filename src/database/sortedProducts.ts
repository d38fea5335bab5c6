import {type RawBuilder, sql} from 'kysely';

import type {Database} from './schema';

export const PRODUCT_SORT_ORDERS = [
  'name',
  'lowestPrice',
  'highestPrice',
  'newest',
  'code',
] as const;
export type ProductSortOrder = (typeof PRODUCT_SORT_ORDERS)[number];

export type ProductOrdering = {
  sortOrder: ProductSortOrder;
  /** The currency of the price orders. */
  currency: string;
};

/** The inputs from which each database's `sortedProducts` table was filled. */
const cacheKeys = new WeakMap<Database, string>();

function selectActivePromotions(): RawBuilder<unknown> {
  const now = sql`julianday(${new Date().toISOString()})`;
  return sql`(
    SELECT id, type, currency, CAST(value AS REAL) AS reduction FROM promotions
    WHERE julianday(startAt) <= ${now} AND ${now} < julianday(endAt)
  )`;
}

/** Repeats `applyBestPromotion` in SQL, because sorting in JavaScript would read every price. */
function buildPrice(currency: string, activePromotions: RawBuilder<unknown>): RawBuilder<unknown> {
  const listPrice = sql`CAST(listPrices ->> ${currency} AS REAL)`;
  const reducedPrice = sql`(
    SELECT min(CASE
      WHEN type = 'percent' THEN ${listPrice} * (1 - reduction / 100)
      WHEN currency = ${currency} THEN ${listPrice} - reduction
    END)
    FROM productPromotions JOIN ${activePromotions} AS promotion ON promotion.id = promotionId
    WHERE productId = products.id
  )`;
  return sql`max(0, ifnull(${reducedPrice}, ${listPrice}))`;
}

async function fillSortedProducts(
  db: Database,
  {sortOrder, currency}: ProductOrdering,
  activePromotions: RawBuilder<unknown>,
): Promise<void> {
  const price = buildPrice(currency, activePromotions);
  const orderings = {
    name: sql`sortName`,
    lowestPrice: sql`${price} ASC NULLS LAST, sortName`,
    highestPrice: sql`${price} DESC NULLS LAST, sortName`,
    newest: sql`createdAt DESC, sortName`,
    code: sql`code COLLATE NOCASE`,
  };
  await sql`DROP TABLE IF EXISTS sortedProducts`.execute(db);
  await sql`
    CREATE TEMP TABLE sortedProducts AS
    SELECT searchText, rowid AS productRowId, categoryId, tagIds, imageUrls != '[]' AS hasImage
    FROM products ORDER BY ${orderings[sortOrder]}
  `.execute(db);
}

/**
 * Runs `query` while the temporary table `sortedProducts` holds every product's searched columns,
 * with rowids that follow `ordering`. The table is reused until its inputs change, so a keystroke
 * neither sorts nor reads the wide `products` table.
 */
export function querySortedProducts<Row>(
  db: Database,
  ordering: ProductOrdering,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  return db.connection().execute(async connection => {
    const activePromotions = selectActivePromotions();
    const {rows: inputs} = await sql`
      SELECT cursor FROM syncCursors WHERE tableName IN ('products', 'promotions')
      UNION ALL SELECT group_concat(id) FROM ${activePromotions}
    `.execute(connection);
    const cacheKey = JSON.stringify([ordering.sortOrder, ordering.currency, inputs]);
    if (cacheKeys.get(db) !== cacheKey) {
      cacheKeys.delete(db);
      await fillSortedProducts(connection, ordering, activePromotions);
      cacheKeys.set(db, cacheKey);
    }
    return (await query.execute(connection)).rows;
  });
}
