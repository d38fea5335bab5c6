import {useTranslation} from 'react-i18next';

import {useCart, useCartCurrency} from '../features/cart/useCart';
import {useSetCartCurrency} from '../features/cart/useSetCartCurrency';
import {useCompany} from '../features/company/useCompany';
import {OptionSheet} from './OptionSheet';

/** Sets the cart's currency, in which the catalog shows its prices too. */
export function CurrencySheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {currencies} = useCompany();
  const currency = useCartCurrency();
  const setCartCurrency = useSetCartCurrency();
  const hasAgreedPrice = useCart()?.lines.some(line => line.agreedUnitPrice !== null);
  const options = currencies.map(code => ({
    value: code,
    label: code,
    description:
      hasAgreedPrice && code !== currency ? t('quotations.cart.clearsAgreedPrices') : undefined,
  }));

  return (
    <OptionSheet
      title={t('catalog.price.currency')}
      options={options}
      value={currency}
      onSelect={setCartCurrency}
      onClose={onClose}
    />
  );
}
