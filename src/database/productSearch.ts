import {type RawBuilder, sql} from 'kysely';

import {parseSearchTerms} from '../domain/searchText';
import {DatabaseCache} from './DatabaseCache';
import {type ProductOrdering, selectActivePromotions, selectSortedRowIds} from './productOrdering';
import {readRowIds, readRowTexts} from './readColumns';
import type {Database} from './schema';
import {SearchTexts} from './SearchTexts';

type ProductScope = {
  /** Includes the category's descendants. */
  categoryId?: string | null;
  /** A product must have all of them. */
  tagIds?: readonly string[];
  requiresImage?: boolean;
};

export type ProductFilter = ProductScope & {query?: string};

export type ProductSearch = ProductFilter & ProductOrdering;

type Versions = Record<
  'products' | 'categories' | 'promotions' | 'activePromotionIds',
  string | null
>;

// Each step is reused until its inputs change, so a keystroke reads no product.
const sortedRowIdCache = new DatabaseCache<number[]>();
const scopedRowIdCache = new DatabaseCache<number[]>();
const textCache = new DatabaseCache<SearchTexts>();

function listScopeConditions({
  categoryId,
  tagIds = [],
  requiresImage,
}: ProductScope): RawBuilder<unknown>[] {
  const conditions = tagIds.map(tagId => sql`instr(tagIds, ${JSON.stringify(tagId)})`);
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
    conditions.push(sql`imageUrls != '[]'`);
  }
  return conditions;
}

async function filterByScope(
  db: Database,
  rowIds: number[],
  scope: ProductScope,
): Promise<number[]> {
  const conditions = listScopeConditions(scope);
  if (conditions.length === 0) {
    return rowIds;
  }
  const query = sql`SELECT rowid AS rowId FROM products WHERE ${sql.join(conditions, sql` AND `)}`;
  const scopedRowIds = new Set(await readRowIds(db, query));
  return rowIds.filter(rowId => scopedRowIds.has(rowId));
}

async function readSearchTexts(db: Database): Promise<SearchTexts> {
  const query = sql`SELECT rowid AS rowId, searchText AS text FROM products`;
  const {rowIds, lines} = await readRowTexts(db, query);
  return new SearchTexts(rowIds, lines);
}

/** Returns values that change whenever the result of a search can have changed. */
async function readVersions(
  db: Database,
  activePromotions: RawBuilder<unknown>,
): Promise<Versions> {
  const {rows} = await sql<Versions>`
    SELECT
      (SELECT cursor FROM syncCursors WHERE tableName = 'products') AS products,
      (SELECT cursor FROM syncCursors WHERE tableName = 'categories') AS categories,
      (SELECT cursor FROM syncCursors WHERE tableName = 'promotions') AS promotions,
      (SELECT group_concat(id) FROM ${activePromotions}) AS activePromotionIds
  `.execute(db);
  return rows[0];
}

/** Returns the rowid of every matching product, in order. Do not modify the array. */
export function searchProductRowIds(db: Database, search: ProductSearch): Promise<number[]> {
  const {query = '', sortOrder, currency, categoryId, tagIds, requiresImage} = search;
  const scope = {categoryId, tagIds, requiresImage};
  // Holding the connection keeps a pull from committing between the reads.
  return db.connection().execute(async connection => {
    const activePromotions = selectActivePromotions();
    const versions = await readVersions(connection, activePromotions);
    const sortInputs = [versions, sortOrder, currency];
    const sortedRowIds = await sortedRowIdCache.getValue(db, sortInputs, () =>
      readRowIds(connection, selectSortedRowIds(search, activePromotions)),
    );
    const scopedRowIds = await scopedRowIdCache.getValue(db, [sortInputs, scope], () =>
      filterByScope(connection, sortedRowIds, scope),
    );
    const terms = parseSearchTerms(query);
    if (terms.length === 0) {
      return scopedRowIds;
    }
    const texts = await textCache.getValue(db, versions.products, () =>
      readSearchTexts(connection),
    );
    return texts.filterRows(scopedRowIds, terms);
  });
}

export function hasMatchingProduct(db: Database, query: string): Promise<boolean> {
  return db.connection().execute(async connection => {
    const versions = await readVersions(connection, selectActivePromotions());
    const texts = await textCache.getValue(db, versions.products, () =>
      readSearchTexts(connection),
    );
    return texts.filterRows(texts.rowIds, parseSearchTerms(query)).length > 0;
  });
}
