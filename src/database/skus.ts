import {type Expression, sql} from 'kysely';

import type {Sku} from '../api/types';
import {listEquivalentGtins} from '../domain/barcode';
import type {SkuDetails} from '../domain/draftPricing';
import {parseJson} from './columns';
import {listProducts} from './products';
import {createPromotionLookup} from './promotions';
import type {Database} from './schema';
import {selectValues} from './selectValues';

async function listSkus(db: Database, condition: Expression<boolean>): Promise<Sku[]> {
  const rows = await db
    .selectFrom('skus')
    .selectAll()
    .where(condition)
    .orderBy('sort')
    .orderBy('code')
    .execute();
  return rows.map(row => ({
    ...row,
    combo: parseJson(row.combo),
    prices: parseJson(row.prices),
    rangePrices: parseJson(row.rangePrices),
  }));
}

/** Omits a SKU whose product is missing, which happens between two pages of a sync. */
async function loadDetails(db: Database, skus: Sku[]): Promise<SkuDetails[]> {
  const productIds = skus.map(sku => sku.productId);
  const products = await listProducts(db, productIds);
  const productsById = new Map(products.map(product => [product.id, product]));
  const listPromotions = await createPromotionLookup(db, productIds);
  return skus.flatMap(sku => {
    const product = productsById.get(sku.productId);
    return product === undefined ? [] : [{sku, product, promotions: listPromotions(product.id)}];
  });
}

export function listProductSkus(db: Database, productId: string): Promise<Sku[]> {
  return listSkus(db, sql`productId = ${productId}`);
}

/** Returns the SKUs of skuIds that exist, in no particular order. */
export async function listSkuDetails(
  db: Database,
  skuIds: readonly string[],
): Promise<SkuDetails[]> {
  return loadDetails(db, await listSkus(db, sql`id IN ${selectValues(skuIds)}`));
}

/** Returns the matches of the first of these that has any: barcode, GTIN, SKU code, product code. */
export async function findSkusByCode(db: Database, code: string): Promise<SkuDetails[]> {
  const conditions: Expression<boolean>[] = [
    sql`barcode = ${code}`,
    sql`barcode IN ${selectValues(listEquivalentGtins(code))}`,
    sql`code = ${code} COLLATE NOCASE`,
    sql`productId IN (SELECT id FROM products WHERE code = ${code} COLLATE NOCASE)`,
  ];
  for (const condition of conditions) {
    const skus = await listSkus(db, condition);
    if (skus.length > 0) {
      return loadDetails(db, skus);
    }
  }
  return [];
}
