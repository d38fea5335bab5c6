import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Promotion} from '../../../api/types';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/joinDetails';
import {formatReduction} from '../../../domain/money';
import {getPromotionEnd} from '../../../domain/promotionEnd';
import {useFormatters} from '../../../hooks/useFormatters';

export function PromotionBanner({promotion, currency}: {promotion: Promotion; currency: string}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {lastDay, time} = getPromotionEnd(promotion.endAt);
  const day = formatDate(lastDay);
  const offer = t('catalog.promotion.off', {reduction: formatReduction(promotion, currency)});
  const date = time === null ? day : t('common.time.dayAndTime', {day, time});

  return (
    <View className="flex-row items-center gap-3 rounded-input bg-rose-soft px-3 py-2">
      <Icon name="pricetag-outline" color="rose" />
      <View className="flex-1">
        <Text weight="semibold" color="rose">
          {joinDetails(promotion.name, offer)}
        </Text>
        <Text variant="caption" color="rose">
          {t('catalog.promotion.ends', {date})}
        </Text>
      </View>
    </View>
  );
}
