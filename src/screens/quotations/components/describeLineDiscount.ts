import type {TFunction} from 'i18next';

import {formatDecimal} from '../../../domain/decimal';
import {isZero, type LineDiscount} from '../../../domain/discounts';

/** Returns "10% off", "Agreed price", or null for a line without a discount. */
export function describeLineDiscount(line: LineDiscount, t: TFunction): string | null {
  if (line.agreedUnitPrice !== null) {
    return t('quotations.agreedPrice');
  }
  return isZero(line.lineDiscountPct)
    ? null
    : t('quotations.percentOff', {percent: formatDecimal(line.lineDiscountPct, 0)});
}
