import {useTranslation} from 'react-i18next';

import type {Promotion} from '../../../api/types';
import {Banner} from '../../../components/Banner';
import {formatReduction} from '../../../domain/money';
import {getPromotionEnd} from '../../../domain/promotionEnd';
import {useFormatters} from '../../../hooks/useFormatters';

export function PromotionBanner({promotion, currency}: {promotion: Promotion; currency: string}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {lastDay, time} = getPromotionEnd(promotion.endAt);
  const day = formatDate(lastDay);
  const message = t('catalog.promotion.summary', {
    name: promotion.name,
    reduction: formatReduction(promotion, currency),
    date: time === null ? day : t('common.time.dayAndTime', {day, time}),
  });

  return <Banner rounded tone="rose" icon="pricetag-outline" message={message} />;
}
