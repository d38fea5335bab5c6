import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDecimal} from '../../../domain/decimal';
import {isZero} from '../../../domain/discounts';
import {formatMoney} from '../../../domain/money';
import {calculateOrderTotals} from '../../../domain/pricing';
import type {LocalQuotation} from '../../../domain/quotation';
import {LabeledValue} from './LabeledValue';

/** The order discount as it is displayed, such as "5%" and "−$96.78". */
export type OrderDiscountTexts = {percent: string; amount: string};

type Props = {
  quotation: Pick<LocalQuotation, 'currency' | 'subtotal' | 'orderDiscountPct'>;
  /** Replaces the order discount's row. Receives null when the discount is 0. */
  renderDiscount?: (discount: OrderDiscountTexts | null) => ReactNode;
};

export function QuotationTotals({quotation, renderDiscount}: Props) {
  const {t} = useTranslation();
  const {currency, subtotal, orderDiscountPct} = quotation;
  const {discountAmount, total} = calculateOrderTotals([subtotal], orderDiscountPct);
  const discount = isZero(orderDiscountPct)
    ? null
    : {
        percent: `${formatDecimal(orderDiscountPct, 0)}%`,
        amount: formatMoney(`-${discountAmount}`, currency),
      };
  const discountRow = discount && (
    <LabeledValue
      label={`${t('quotations.totals.orderDiscount')} ${discount.percent}`}
      value={discount.amount}
    />
  );

  return (
    <View className="gap-1">
      <LabeledValue
        label={t('quotations.totals.subtotal')}
        value={formatMoney(subtotal, currency)}
      />
      {renderDiscount ? renderDiscount(discount) : discountRow}
      <LabeledValue
        isEmphasized
        label={t('quotations.totals.total')}
        value={formatMoney(total, currency)}
      />
    </View>
  );
}
