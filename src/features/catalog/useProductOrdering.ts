import type {ProductOrdering} from '../../database/productOrdering';
import {useCartCurrency} from '../cart/useCart';
import {useAppSelector} from '../hooks';
import {selectCatalogPreferences} from './catalogSlice';

/** Returns the order that the catalog and the slideshow share. */
export function useProductOrdering(): ProductOrdering {
  const {sortOrder} = useAppSelector(selectCatalogPreferences);
  return {sortOrder, currency: useCartCurrency()};
}
