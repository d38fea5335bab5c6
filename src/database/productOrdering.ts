import {type RawBuilder, sql} from 'kysely';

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

export function selectActivePromotions(): RawBuilder<unknown> {
  const now = sql`julianday(${new Date().toISOString()})`;
  return sql`(
    SELECT id, type, currency, CAST(value AS REAL) AS reduction FROM promotions
    WHERE julianday(startAt) <= ${now} AND ${now} < julianday(endAt)
  )`;
}

/** Selects the largest reductions of each product that has an active promotion. */
function selectReductions(
  currency: string,
  activePromotions: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    SELECT products.rowid AS productRowId,
      max(iif(type = 'percent', reduction, 0)) AS percentage,
      max(iif(type = 'fixedOff' AND currency = ${currency}, reduction, 0)) AS amount
    FROM productPromotions
    JOIN ${activePromotions} AS promotion ON promotion.id = promotionId
    JOIN products ON products.id = productId
    GROUP BY productId
  )`;
}

/** Repeats `applyBestPromotion` in SQL, because sorting in JavaScript would read every price. */
function buildPrice(currency: string): RawBuilder<unknown> {
  const listPrice = sql`CAST(listPrices ->> ${currency} AS REAL)`;
  const reducedPrice = sql`max(0, min(${listPrice} * (1 - percentage / 100), ${listPrice} - amount))`;
  return sql`iif(productRowId IS NULL, ${listPrice}, ${reducedPrice})`;
}

/** Selects every product's `rowId`, in `ordering`. */
export function selectSortedRowIds(
  {sortOrder, currency}: ProductOrdering,
  activePromotions: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const orderByPrice = sql`
    LEFT JOIN ${selectReductions(currency, activePromotions)} ON productRowId = products.rowid
    ORDER BY ${buildPrice(currency)}
  `;
  const orderings = {
    name: sql`ORDER BY sortName`,
    lowestPrice: sql`${orderByPrice} ASC NULLS LAST, sortName`,
    highestPrice: sql`${orderByPrice} DESC NULLS LAST, sortName`,
    newest: sql`ORDER BY createdAt DESC, sortName`,
    code: sql`ORDER BY code COLLATE NOCASE`,
  };
  return sql`SELECT products.rowid AS rowId FROM products ${orderings[sortOrder]}`;
}
