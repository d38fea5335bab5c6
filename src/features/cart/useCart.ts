import {skipToken} from '@reduxjs/toolkit/query';

import type {QuotationDetails} from '../../database/quotations';
import {resolveDefaultCurrency} from '../../domain/draft';
import {addQuantities} from '../../domain/quantity';
import type {LocalQuotation} from '../../domain/quotation';
import {useCompany} from '../company/useCompany';
import {useAppSelector} from '../hooks';
import {useFindQuotationDetailsQuery} from '../quotations/quotationsApi';
import {selectActiveQuotationId, selectPreferredCurrency} from './cartSlice';

function getEditableCart(details: QuotationDetails | null | undefined): LocalQuotation | null {
  return details?.isEditable ? details.quotation : null;
}

/** Renders again only when the result of selectValue changes. */
function useCartSelector<Value>(selectValue: (cart: LocalQuotation | null) => Value): Value {
  const quotationId = useAppSelector(selectActiveQuotationId);
  const {value} = useFindQuotationDetailsQuery(quotationId ?? skipToken, {
    selectFromResult: ({currentData}) => ({value: selectValue(getEditableCart(currentData))}),
  });
  return value;
}

/** Returns the active draft, or null when the next added product starts a new one. */
export function useCart(): LocalQuotation | null {
  return useCartSelector(cart => cart);
}

/** Returns whether the query for the active draft failed. */
export function useIsCartError(): boolean {
  const quotationId = useAppSelector(selectActiveQuotationId);
  const {isError} = useFindQuotationDetailsQuery(quotationId ?? skipToken, {
    selectFromResult: result => ({isError: result.isError}),
  });
  return isError;
}

export function useCartId(): string | null {
  return useCartSelector(cart => cart?.id ?? null);
}

/** Returns the currency in which an added product is priced. */
export function useCartCurrency(): string {
  const company = useCompany();
  const preferredCurrency = useAppSelector(selectPreferredCurrency);
  const cartCurrency = useCartSelector(cart => cart?.currency);
  return cartCurrency ?? resolveDefaultCurrency(company, preferredCurrency);
}

/** Returns the cart's quantity over all SKUs of the product, or null when it has none. */
export function useCartQty(productId: string): string | null {
  return useCartSelector(cart => {
    const lines = cart?.lines.filter(line => line.catalogState?.productId === productId) ?? [];
    return lines.length === 0 ? null : lines.map(line => line.qty).reduce(addQuantities);
  });
}
