import type {TFunction} from 'i18next';

import type {Product} from '../../api/types';
import {joinDetails} from '../../domain/joinDetails';
import {formatQuantity} from '../../domain/quantity';

/** Returns text such as "per pc · sold by 12". */
export function describeSalesUnit(product: Product, t: TFunction): string {
  const minBatch = formatQuantity(product.minBatch);
  return joinDetails(
    product.unit && t('catalog.price.perUnit', {unit: product.unit}),
    minBatch !== '1' && t('catalog.price.soldBy', {minBatch}),
  );
}
