import {useEffect, useEffectEvent, useState} from 'react';

import type {ProductSummary} from '../../database/productSummaries';
import type {SearchResults} from '../../features/catalog/catalogApi';
import {useSearchResult} from '../../features/catalog/useSearchResult';

type SlidePosition = {
  /** Increases with every slide, across loops. */
  sequence: number;
  productIndex: number;
  imageIndex: number;
};

export type Slide = SlidePosition & {product: ProductSummary};

/** Each is null while it does not exist or its product has not been read. */
type Slides = {previous: Slide | null; current: Slide | null; next: Slide | null};

/** Loops over every image of every product in results. A null intervalMs pauses the loop. */
export function useSlides(results: SearchResults, intervalMs: number | null): Slides {
  const [position, setPosition] = useState<SlidePosition>({
    sequence: 0,
    productIndex: 0,
    imageIndex: 0,
  });
  const [previous, setPrevious] = useState<Slide | null>(null);
  const productCount = results.rowIds.length;
  // A sync can shorten results.
  const productIndex = position.productIndex % productCount;
  const product = useSearchResult(results, productIndex);

  const hasNextImage = position.imageIndex + 1 < (product?.imageUrls.length ?? 0);
  const nextPosition = {
    sequence: position.sequence + 1,
    productIndex: hasNextImage ? productIndex : (productIndex + 1) % productCount,
    imageIndex: hasNextImage ? position.imageIndex + 1 : 0,
  };
  const nextProduct = useSearchResult(results, nextPosition.productIndex);
  const current = product ? {...position, productIndex, product} : null;

  const showNextSlide = useEffectEvent(() => {
    setPrevious(current);
    setPosition(nextPosition);
  });

  useEffect(() => {
    if (intervalMs !== null) {
      const timer = setTimeout(() => showNextSlide(), intervalMs);
      return () => clearTimeout(timer);
    }
  }, [intervalMs, position]);

  return {previous, current, next: nextProduct ? {...nextPosition, product: nextProduct} : null};
}
