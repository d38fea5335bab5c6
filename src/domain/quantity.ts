import Big from 'big.js';

import {formatDecimal} from './decimal';

/** Exclusive upper bound of a line's quantity. */
export const QUANTITY_LIMIT = '10000000';

const BATCH_TOLERANCE = '0.000001';

export type RoundedQuantity = {
  qty: string;
  /** True when qty differs from the input by more than the tolerance. */
  wasRounded: boolean;
};

/** Rounds qty up to a positive multiple of minBatch. */
export function roundUpToBatch(qty: string, minBatch: string): RoundedQuantity {
  const batchCount = new Big(qty).minus(BATCH_TOLERANCE).div(minBatch).round(0, Big.roundUp);
  const roundedQty = batchCount.lt(1) ? new Big(minBatch) : batchCount.times(minBatch);
  return {
    qty: roundedQty.toFixed(),
    wasRounded: roundedQty.minus(qty).abs().gt(BATCH_TOLERANCE),
  };
}

export function addQuantities(first: string, second: string): string {
  return new Big(first).plus(second).toFixed();
}

/** Returns qty minus subtrahend, floored at 0. */
export function subtractQuantity(qty: string, subtrahend: string): string {
  const difference = new Big(qty).minus(subtrahend);
  return difference.gt(0) ? difference.toFixed() : '0';
}

export function isQuantityWithinLimit(qty: string): boolean {
  return new Big(qty).lt(QUANTITY_LIMIT);
}

/** Formats qty with digit grouping and no trailing zeros, such as "1,200.5". */
export function formatQuantity(qty: string): string {
  return formatDecimal(qty, 0);
}
