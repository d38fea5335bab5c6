import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import type {LocalQuotation} from '../../../domain/quotation';
import {useRemoveLines} from '../../../features/cart/useRemoveLines';

export function BlockedLinesBanner({draft}: {draft: LocalQuotation}) {
  const {t} = useTranslation();
  const removeLines = useRemoveLines(draft.id);
  const skuIds = draft.lines.filter(line => line.blockedReason).map(line => line.skuId);

  return skuIds.length === 0 ? null : (
    <Banner
      tone="rose"
      message={t('quotations.cart.blockedLines', {count: skuIds.length})}
      action={{label: t('common.remove'), onPress: () => removeLines(skuIds)}}
    />
  );
}
