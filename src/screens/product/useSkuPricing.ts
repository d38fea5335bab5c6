import type {Sku} from '../../api/types';
import type {ProductDetails} from '../../database/productDetails';
import {findLine} from '../../domain/draftLines';
import {findCurrentPriceTier, listPriceTiers, type PriceTier} from '../../domain/priceTiers';
import {calculateLineTotal} from '../../domain/pricing';
import {addQuantities, roundUpToBatch} from '../../domain/quantity';
import {useCart, useCartCurrency} from '../../features/cart/useCart';
import {useAppSelector} from '../../features/hooks';
import {selectIsPresenting} from '../../features/presentation/presentationSlice';

export type SkuPricing = {
  currency: string;
  tiers: PriceTier[];
  /** The tier of the cart's line after the addition, or null when that line has no price. */
  currentTier: PriceTier | null;
  /** The SKU's quantity in the cart, which counts toward the tier. */
  cartQty: string;
  /** The value of the added quantity, before discounts. */
  total: string | null;
};

/** Returns a function that prices the addition of qty of one of the product's SKUs. */
export function useSkuPricing({
  product,
  promotions,
}: ProductDetails): (sku: Sku, qty: string) => SkuPricing {
  const currency = useCartCurrency();
  const cart = useCart();
  const isPresenting = useAppSelector(selectIsPresenting);

  return (sku, qty) => {
    const line = cart === null || isPresenting ? undefined : findLine(cart, sku.id);
    const cartQty = line?.qty ?? '0';
    const lineQty = roundUpToBatch(addQuantities(cartQty, qty), product.minBatch).qty;
    const tiers = listPriceTiers(sku, product.minBatch, {
      currency,
      promotions,
      pricedAt: new Date(),
    });
    const currentTier = findCurrentPriceTier(tiers, lineQty);
    const total =
      currentTier &&
      calculateLineTotal({qty, unitPrice: currentTier.unitPrice, lineDiscountPct: '0'});
    return {currency, tiers, currentTier, cartQty, total};
  };
}
