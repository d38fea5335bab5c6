import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {LocalQuotation} from '../../../domain/quotation';
import {findSigningBlocker} from '../../../domain/quotationStatus';
import {useCompany} from '../../../features/company/useCompany';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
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

type Props = {draft: LocalQuotation; onSave: () => void; onSign: () => void};

export function CartTotalsBar({draft, onSave, onSign}: Props) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [isEditingDiscount, setIsEditingDiscount] = useState(false);

  function renderDiscount(discount: OrderDiscountTexts | null) {
    return <OrderDiscountButton discount={discount} onPress={() => setIsEditingDiscount(true)} />;
  }

  return (
    <>
      <BottomBar summary={<QuotationTotals quotation={draft} renderDiscount={renderDiscount} />}>
        <Button
          variant="secondary"
          label={isNarrow ? t('common.save') : t('quotations.cart.saveDraft')}
          onPress={onSave}
        />
        <Button
          label={t('quotations.cart.reviewAndSign')}
          disabled={findSigningBlocker(draft) === 'blockedLines'}
          className="flex-1"
          onPress={onSign}
        />
      </BottomBar>
      {isEditingDiscount && (
        <OrderDiscountSheet draft={draft} onClose={() => setIsEditingDiscount(false)} />
      )}
    </>
  );
}
