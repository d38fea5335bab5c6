import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../../components/SegmentedControl';
import {TextField} from '../../../components/TextField';
import {type DiscountKind, parseLineDiscount} from '../../../domain/discounts';
import {formatAmount, formatMoney} from '../../../domain/money';
import {useCompany} from '../../../features/company/useCompany';
import {PercentField} from './PercentField';

/** The typed text of both kinds of discount, and the kind that applies. */
export type DiscountInput = Record<DiscountKind, string> & {kind: DiscountKind};

type Props = {
  value: DiscountInput;
  unitPrice: string;
  currency: string;
  onChange: (value: DiscountInput) => void;
  onSubmitEditing: () => void;
};

export function LineDiscountFields({value, unitPrice, currency, onChange, onSubmitEditing}: Props) {
  const {t} = useTranslation();
  const {allowDiscountEdit} = useCompany();
  const agreedPriceError = parseLineDiscount('agreedUnitPrice', value.agreedUnitPrice, unitPrice)
    ? undefined
    : t('quotations.discount.agreedPriceInvalid', {price: formatMoney(unitPrice, currency)});

  if (!allowDiscountEdit) {
    return (
      <TextField
        label={t('quotations.discount.percentLabel')}
        hint={t('quotations.discount.locked')}
        value="0"
        editable={false}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('quotations.discount.kind')}
        options={[
          {value: 'lineDiscountPct', label: t('quotations.discount.percentage')},
          {value: 'agreedUnitPrice', label: t('quotations.agreedPrice')},
        ]}
        value={value.kind}
        onChange={kind => onChange({...value, kind})}
      />
      {value.kind === 'lineDiscountPct' ? (
        <PercentField
          value={value.lineDiscountPct}
          onChangeText={lineDiscountPct => onChange({...value, lineDiscountPct})}
          onSubmitEditing={onSubmitEditing}
        />
      ) : (
        <TextField
          label={t('quotations.discount.agreedPriceLabel', {currency})}
          value={value.agreedUnitPrice}
          placeholder={formatAmount(unitPrice, currency)}
          inputMode="decimal"
          autoFocus={value.agreedUnitPrice === ''}
          selectTextOnFocus
          error={agreedPriceError}
          onChangeText={agreedUnitPrice => onChange({...value, agreedUnitPrice})}
          onSubmitEditing={onSubmitEditing}
        />
      )}
    </>
  );
}
