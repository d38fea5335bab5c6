import type {TFunction} from 'i18next';

import type {Product} from '../../api/types';
import {joinDetails} from '../../domain/joinDetails';
import {formatQuantity, type RoundedQuantity} from '../../domain/quantity';

/** Returns text such as "per pc · sold by 12". */
export function describeSalesUnit(product: Product, t: TFunction): string {
  const minBatch = formatQuantity(product.minBatch);
  return joinDetails(
    product.unit && t('catalog.price.perUnit', {unit: product.unit}),
    minBatch !== '1' && t('catalog.price.soldBy', {minBatch}),
  );
}

/** Repeats the stepper's notice for the toast of an addition, which replaces the stepper's toast. */
export function describeRounding(
  {qty, wasRounded}: RoundedQuantity,
  t: TFunction,
): string | undefined {
  return wasRounded ? t('common.quantity.rounded', {qty: formatQuantity(qty)}) : undefined;
}
