import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {LocalQuotation} from '../../../domain/quotation';
import {useCompany} from '../../../features/company/useCompany';
import {
  type OrderDiscountTexts,
  QuotationTotals,
} from '../../quotations/components/QuotationTotals';
import {OrderDiscountSheet} from './OrderDiscountSheet';

type DiscountButtonProps = {discount: OrderDiscountTexts | null; onPress: () => void};

/** Its touch target overlaps the rows above and below, which are not interactive. */
function OrderDiscountButton({discount, onPress}: DiscountButtonProps) {
  const {t} = useTranslation();
  const {allowDiscountEdit} = useCompany();

  return (
    <Pressable
      role="button"
      disabled={!allowDiscountEdit}
      className="z-10 -my-[11px] min-h-11 flex-row flex-wrap items-center gap-x-1.5 py-[11px] active:opacity-60"
      onPress={onPress}>
      <Text color="textMuted">{t('quotations.totals.orderDiscount')}</Text>
      {allowDiscountEdit ? (
        <Text weight="semibold" color="accent">
          {discount?.percent ?? t('common.add')}
        </Text>
      ) : (
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
      )}
      <Text weight="semibold" color={discount ? 'text' : 'textMuted'} className="ml-auto">
        {discount?.amount ?? '0%'}
      </Text>
    </Pressable>
  );
}

export function CartTotals({draft}: {draft: LocalQuotation}) {
  const [isEditingDiscount, setIsEditingDiscount] = useState(false);

  function renderDiscount(discount: OrderDiscountTexts | null) {
    return <OrderDiscountButton discount={discount} onPress={() => setIsEditingDiscount(true)} />;
  }

  return (
    <>
      <QuotationTotals quotation={draft} renderDiscount={renderDiscount} />
      {isEditingDiscount && (
        <OrderDiscountSheet draft={draft} onClose={() => setIsEditingDiscount(false)} />
      )}
    </>
  );
}
