import {type RawBuilder, sql} from 'kysely';

import {parseSearchTerms} from '../domain/searchText';
import {type JsonText, parseJson} from './columns';
import type {Database} from './schema';

/** SQLite refuses a GLOB pattern above 50,000 bytes. */
const MAX_TERM_LENGTH = 1_000;

export const PRODUCT_SORT_ORDERS = [
  'name',
  'lowestPrice',
  'highestPrice',
  'newest',
  'code',
] as const;
export type ProductSortOrder = (typeof PRODUCT_SORT_ORDERS)[number];

export type ProductFilter = {
  query?: string;
  /** Includes the category's descendants. */
  categoryId?: string | null;
  /** A product must have all of them. */
  tagIds?: readonly string[];
  requiresImage?: boolean;
};

export type ProductSearch = ProductFilter & {
  sortOrder: ProductSortOrder;
  /** The currency of the price orders. */
  currency: string;
};

/** GLOB scans about twice as fast as instr(). Brackets make its wildcards literal. */
function buildTermCondition(term: string): RawBuilder<unknown> {
  const pattern = term.slice(0, MAX_TERM_LENGTH).replace(/[*?[]/g, '[$&]');
  return sql`searchText GLOB ${`*${pattern}*`}`;
}

function buildCondition({
  query = '',
  categoryId,
  tagIds = [],
  requiresImage,
}: ProductFilter): RawBuilder<unknown> {
  const conditions = [
    sql`true`,
    ...parseSearchTerms(query).map(buildTermCondition),
    ...tagIds.map(tagId => sql`instr(tagIds, ${JSON.stringify(tagId)})`),
  ];
  if (categoryId) {
    conditions.push(sql`categoryId IN (
      WITH RECURSIVE subtree(id) AS (
        SELECT ${categoryId}
        UNION SELECT categories.id FROM categories JOIN subtree ON categories.parentId = subtree.id
      )
      SELECT id FROM subtree
    )`);
  }
  if (requiresImage) {
    conditions.push(sql`json_array_length(imageUrls) > 0`);
  }
  return sql.join(conditions, sql` AND `);
}

/**
 * Joins each product's largest active reductions. The price orders repeat `applyBestPromotion` in
 * SQL, because sorting in JavaScript would read the price of every match.
 */
function joinReductions(currency: string): RawBuilder<unknown> {
  const now = sql`julianday(${new Date().toISOString()})`;
  const value = sql`CAST(promotions.value AS REAL)`;
  // Without the cast to TEXT, SQLite builds no automatic index for the join.
  return sql`LEFT JOIN (
    SELECT CAST(product.value AS TEXT) AS productId,
      max(${value}) FILTER (WHERE promotions.type = 'percent') AS percentOff,
      max(${value}) FILTER (WHERE promotions.type = 'fixedOff' AND currency = ${currency}) AS amountOff
    FROM promotions, json_each(productIds) AS product
    WHERE julianday(startAt) <= ${now} AND ${now} < julianday(endAt)
    GROUP BY productId
  ) ON productId = products.id`;
}

function buildOrdering({sortOrder, currency}: ProductSearch): {
  join?: RawBuilder<unknown>;
  orderBy: RawBuilder<unknown>;
} {
  const join = joinReductions(currency);
  const listPrice = sql`CAST(listPrices ->> ${currency} AS REAL)`;
  const price = sql`max(0, min(
    ${listPrice} * (1 - ifnull(percentOff, 0) / 100),
    ${listPrice} - ifnull(amountOff, 0)
  ))`;
  const orderings = {
    name: {orderBy: sql`sortName`},
    lowestPrice: {join, orderBy: sql`${price} ASC NULLS LAST, sortName`},
    highestPrice: {join, orderBy: sql`${price} DESC NULLS LAST, sortName`},
    newest: {orderBy: sql`createdAt DESC, sortName`},
    code: {orderBy: sql`code COLLATE NOCASE`},
  };
  return orderings[sortOrder];
}

/**
 * Returns the rowid of every matching product, in order, from one scan of the covering index.
 * The rowids cross the native boundary as one JSON value instead of one row each.
 */
export async function searchProductRowIds(db: Database, search: ProductSearch): Promise<number[]> {
  const {join = sql``, orderBy} = buildOrdering(search);
  const {rows} = await sql<{rowIds: JsonText<number[]>}>`
    SELECT json_group_array(rowid) AS rowIds FROM (
      SELECT products.rowid AS rowid FROM products INDEXED BY products_search ${join}
      WHERE ${buildCondition(search)}
      ORDER BY ${orderBy}
    )`.execute(db);
  return rows[0] === undefined ? [] : parseJson(rows[0].rowIds);
}

export async function hasMatchingProduct(db: Database, filter: ProductFilter): Promise<boolean> {
  const {rows} = await sql`SELECT 1 FROM products WHERE ${buildCondition(filter)} LIMIT 1`.execute(
    db,
  );
  return rows.length > 0;
}
