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
    .selectFrom('productPromotions')
    .innerJoin('promotions', 'promotions.id', 'promotionId')
    .select(['id', 'name', 'type', 'value', 'currency', 'startAt', 'endAt', 'updatedAt'])
    .select(sql<JsonText<string[]>>`json_group_array(productId)`.as('productIds'))
    .where('productId', 'in', selectValues(productIds))
    .groupBy('promotionId')
    .execute();
  const promotions = rows.map(row => ({...row, productIds: parseJson(row.productIds)}));
  return productId => promotions.filter(promotion => promotion.productIds.includes(productId));
}
