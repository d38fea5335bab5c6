import type {Product, Promotion, Sku} from '../api/types';
import {listProducts} from './products';
import {listProductSummaries, type ProductSummary} from './productSummaries';
import {createPromotionLookup} from './promotions';
import type {Database} from './schema';
import {listProductSkus} from './skus';

export type ProductDetails = {
  product: Product;
  skus: Sku[];
  promotions: Promotion[];
  relatedProducts: ProductSummary[];
};

export async function findProductDetails(
  db: Database,
  productId: string,
): Promise<ProductDetails | null> {
  const [product] = await listProducts(db, [productId]);
  if (product === undefined) {
    return null;
  }
  const listPromotions = await createPromotionLookup(db, [productId]);
  return {
    product,
    skus: await listProductSkus(db, productId),
    promotions: listPromotions(productId),
    relatedProducts: await listProductSummaries(db, 'id', product.relatedIds),
  };
}
