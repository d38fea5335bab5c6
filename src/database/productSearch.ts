import {type RawBuilder, sql} from 'kysely';

import {parseSearchTerms} from '../domain/searchText';
import {type JsonText, parseJson} from './columns';
import type {Database} from './schema';
import {type ProductOrdering, querySortedProducts} from './sortedProducts';

/** SQLite refuses a GLOB pattern above 50,000 bytes. */
const MAX_TERM_LENGTH = 1_000;

export type ProductFilter = {
  query?: string;
  /** Includes the category's descendants. */
  categoryId?: string | null;
  /** A product must have all of them. */
  tagIds?: readonly string[];
  requiresImage?: boolean;
};

export type ProductSearch = ProductFilter & ProductOrdering;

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
    conditions.push(sql`hasImage`);
  }
  return sql.join(conditions, sql` AND `);
}

/**
 * Returns the rowid of every matching product, in order. The rowids cross the native boundary as
 * one JSON value instead of one row each.
 */
export async function searchProductRowIds(db: Database, search: ProductSearch): Promise<number[]> {
  const query = sql<{rowIds: JsonText<number[]>}>`
    SELECT json_group_array(productRowId) AS rowIds
    FROM (SELECT productRowId FROM sortedProducts WHERE ${buildCondition(search)} ORDER BY rowid)
  `;
  const [{rowIds}] = await querySortedProducts(db, search, query);
  return parseJson(rowIds);
}

export async function hasMatchingProduct(db: Database, query: string): Promise<boolean> {
  const condition = buildCondition({query});
  const {rows} = await sql`SELECT 1 FROM products WHERE ${condition} LIMIT 1`.execute(db);
  return rows.length > 0;
}
