import {sql} from 'kysely';

import type {Product, Promotion} from '../api/types';
import {parseJson, type SqlBoolean} from './columns';
import {createPromotionLookup} from './promotions';
import type {Database} from './schema';

const SUMMARY_COLUMNS = [
  'code',
  'name',
  'secondaryName',
  'minBatch',
  'imageUrls',
  'tagIds',
  'listPrices',
] as const;

/** What a product card or a slide shows. */
export type ProductSummary = Pick<Product, 'id' | (typeof SUMMARY_COLUMNS)[number]> & {
  /** Set when the product has exactly one SKU. */
  onlySkuId: string | null;
  /** Whether the product's SKUs differ in price. */
  hasSeveralPrices: boolean;
  promotions: Promotion[];
};

/** Returns the products whose keyColumn is in keys, in the order of keys. */
export async function listProductSummaries(
  db: Database,
  keyColumn: 'id' | 'rowid',
  keys: readonly (string | number)[],
): Promise<ProductSummary[]> {
  const rows = await db
    .selectFrom(sql<{key: number; value: string}>`json_each(${JSON.stringify(keys)})`.as('keys'))
    .innerJoin('products', join =>
      join.on('keys.value', '=', sql.ref<string>(`products.${keyColumn}`)),
    )
    .select(['products.id', ...SUMMARY_COLUMNS])
    .select([
      sql<string | null>`(
        SELECT iif(count(*) = 1, skus.id, NULL) FROM skus WHERE productId = products.id
      )`.as('onlySkuId'),
      sql<SqlBoolean | null>`(
        SELECT min(prices) != max(prices) FROM skus WHERE productId = products.id
      )`.as('hasSeveralPrices'),
    ])
    .orderBy('keys.key')
    .execute();
  const listPromotions = await createPromotionLookup(
    db,
    rows.map(row => row.id),
  );

  return rows.map(row => ({
    ...row,
    imageUrls: parseJson(row.imageUrls),
    tagIds: parseJson(row.tagIds),
    listPrices: parseJson(row.listPrices),
    hasSeveralPrices: row.hasSeveralPrices === 1,
    promotions: listPromotions(row.id),
  }));
}
