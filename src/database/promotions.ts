import {sql} from 'kysely';

import type {Promotion} from '../api/types';
import {type JsonText, parseJson} from './columns';
import type {Database} from './schema';
import {selectValues} from './selectValues';

/**
 * Returns a function that lists the promotions of one of productIds, active or not.
 * Each promotion's own productIds is narrowed to productIds, since it can name the whole catalog.
 */
export async function createPromotionLookup(
  db: Database,
  productIds: readonly string[],
): Promise<(productId: string) => Promotion[]> {
  const rows = await db
    .selectFrom(['promotions', sql<{value: string}>`json_each(productIds)`.as('product')])
    .select(['promotions.id', 'promotions.type', 'promotions.value'])
    .select(['name', 'currency', 'startAt', 'endAt', 'updatedAt'])
    .select(sql<JsonText<string[]>>`json_group_array(product.value)`.as('productIds'))
    .where('product.value', 'in', selectValues(productIds))
    .groupBy('promotions.id')
    .execute();
  const promotions = rows.map(row => ({...row, productIds: parseJson(row.productIds)}));
  return productId => promotions.filter(promotion => promotion.productIds.includes(productId));
}
