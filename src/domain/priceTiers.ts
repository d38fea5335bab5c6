import Big from 'big.js';

import {type PricingContext, type ResolvedPrice, resolvePrice, type SkuPrices} from './pricing';
import {roundUpToBatch} from './quantity';

export type PriceTier = ResolvedPrice & {
  /** The smallest multiple of minBatch that gets this price. */
  minQty: string;
};

/** Lists each price that an orderable quantity can get, in ascending order of minQty. */
export function listPriceTiers(
  sku: SkuPrices,
  minBatch: string,
  context: PricingContext,
): PriceTier[] {
  const rangeQuantities = sku.rangePrices
    .filter(range => range.currency === context.currency)
    .map(range => range.minQty);
  const minQuantities = [minBatch, ...rangeQuantities]
    .map(qty => roundUpToBatch(qty, minBatch).qty)
    .sort((first, second) => new Big(first).cmp(second));

  return [...new Set(minQuantities)].flatMap(minQty => {
    const price = resolvePrice(sku, minQty, context);
    return price === null ? [] : [{...price, minQty}];
  });
}

/** Returns the tier that contains qty, or null when qty is below every tier. */
export function findCurrentPriceTier(tiers: readonly PriceTier[], qty: string): PriceTier | null {
  return tiers.filter(tier => new Big(tier.minQty).lte(qty)).pop() ?? null;
}

/** Returns the first tier above qty whose unitPrice is lower than the price at qty. */
export function findNextPriceBreak(tiers: readonly PriceTier[], qty: string): PriceTier | null {
  const currentTier = findCurrentPriceTier(tiers, qty);
  const nextTier = tiers.find(
    tier =>
      new Big(tier.minQty).gt(qty) &&
      (currentTier === null || new Big(tier.unitPrice).lt(currentTier.unitPrice)),
  );
  return nextTier ?? null;
}

/** Returns the whole percentage by which unitPrice is below basePrice, never overstated. */
export function calculateSavingPercent(basePrice: string, unitPrice: string): number {
  const saving = new Big(basePrice).minus(unitPrice);
  return saving.gt(0) ? saving.times(100).div(basePrice).round(0, Big.roundDown).toNumber() : 0;
}
