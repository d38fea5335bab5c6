import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {isZero, parseDiscountPct} from '../../../domain/discounts';
import type {LocalQuotation} from '../../../domain/quotation';
import {useEditDraft} from '../../../features/cart/useEditDraft';
import {QuotationTotals} from '../../quotations/components/QuotationTotals';
import {FormSheet} from './FormSheet';
import {PercentField} from './PercentField';

export function OrderDiscountSheet({draft, onClose}: {draft: LocalQuotation; onClose: () => void}) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);
  const storedText = isZero(draft.orderDiscountPct) ? '' : draft.orderDiscountPct;
  const [text, setText] = useState(storedText);
  const orderDiscountPct = parseDiscountPct(text);

  async function applyDiscount() {
    if (
      orderDiscountPct !== null &&
      (await editDraft({type: 'setOrderDiscount', orderDiscountPct}))
    ) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('quotations.totals.orderDiscount')}
      hasChanges={text !== storedText}
      onSubmit={applyDiscount}
      onClose={onClose}>
      <PercentField value={text} onChangeText={setText} onSubmitEditing={applyDiscount} />
      <Card className="px-3.5 py-3">
        <QuotationTotals quotation={{...draft, orderDiscountPct: orderDiscountPct ?? '0'}} />
      </Card>
    </FormSheet>
  );
}
