import {useState} from 'react';

import type {Product, Sku} from '../../api/types';
import type {ProductDetails} from '../../database/productDetails';
import {roundUpToBatch} from '../../domain/quantity';
import {type SkuPricing, useSkuPricing} from './useSkuPricing';

export type SkuSelection = SkuPricing & {
  product: Product;
  skus: Sku[];
  sku: Sku;
  qty: string;
  selectSku: (skuId: string) => void;
  setQty: (qty: string) => void;
};

/** Holds the chosen SKU and quantity. Returns null for a product without SKUs. */
export function useSkuSelection(details: ProductDetails): SkuSelection | null {
  const {product, skus} = details;
  const priceSku = useSkuPricing(details);
  const [skuId, selectSku] = useState<string | null>(null);
  const [requestedQty, setQty] = useState('0');

  // Both are derived, because a sync can remove the SKU or change minBatch.
  const sku = skus.find(({id}) => id === skuId) ?? skus[0];
  const {qty} = roundUpToBatch(requestedQty, product.minBatch);

  return sku === undefined
    ? null
    : {...priceSku(sku, qty), product, skus, sku, qty, selectSku, setQty};
}
