import type {Product} from '../api/types';
import {parseJson} from './columns';
import type {Database, Tables} from './schema';
import {selectValues} from './selectValues';

function parseProductRow(row: Tables['products']): Product {
  return {
    ...row,
    active: row.active === 1,
    imageUrls: parseJson(row.imageUrls),
    tagIds: parseJson(row.tagIds),
    relatedIds: parseJson(row.relatedIds),
    attachmentIds: parseJson(row.attachmentIds),
    attributes: parseJson(row.attributes),
    listPrices: parseJson(row.listPrices),
  };
}

/** Returns the products of productIds that exist, in no particular order. */
export async function listProducts(
  db: Database,
  productIds: readonly string[],
): Promise<Product[]> {
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', selectValues(productIds))
    .execute();
  return rows.map(parseProductRow);
}

export async function countProducts(db: Database): Promise<number> {
  const {productCount} = await db
    .selectFrom('products')
    .select(db.fn.countAll<number>().as('productCount'))
    .executeTakeFirstOrThrow();
  return productCount;
}
