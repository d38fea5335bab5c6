import {useTranslation} from 'react-i18next';

import type {ProductSummary} from '../../database/productSummaries';
import {formatMoney, formatReduction} from '../../domain/money';
import {applyBestPromotion} from '../../domain/pricing';
import {useCartCurrency} from '../cart/useCart';
import {useAppSelector} from '../hooks';
import {selectArePricesVisible} from '../presentation/presentationSlice';

export type ListPrice = {
  /** The price, or the reason that there is none. */
  text: string;
  isMissing: boolean;
  promotion: {label: string; regularPriceText: string} | null;
};

/** Describes the product's lowest price in the cart's currency. Null while prices are hidden. */
export function useListPrice({
  listPrices,
  promotions,
  hasSeveralPrices,
}: ProductSummary): ListPrice | null {
  const {t} = useTranslation();
  const currency = useCartCurrency();
  const arePricesVisible = useAppSelector(selectArePricesVisible);
  const regularPrice = listPrices[currency];

  if (!arePricesVisible) {
    return null;
  }
  if (regularPrice === undefined) {
    return {text: t('catalog.price.missing', {currency}), isMissing: true, promotion: null};
  }
  const {unitPrice, promotion} = applyBestPromotion(regularPrice, {
    currency,
    promotions,
    pricedAt: new Date(),
  });
  const price = formatMoney(unitPrice, currency);
  return {
    text: hasSeveralPrices ? t('catalog.price.from', {price}) : price,
    isMissing: false,
    promotion: promotion && {
      label: t('catalog.promotion.off', {reduction: formatReduction(promotion, currency)}),
      regularPriceText: formatMoney(regularPrice, currency),
    },
  };
}
