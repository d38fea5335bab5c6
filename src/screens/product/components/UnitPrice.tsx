import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RegularPrice} from '../../../components/RegularPrice';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {describeSalesUnit} from '../quantityText';
import type {SkuSelection} from '../useSkuSelection';

type Props = {selection: SkuSelection; alignment: 'start' | 'end'};

export function UnitPrice({selection: {product, currentTier, currency}, alignment}: Props) {
  const {t} = useTranslation();

  return (
    <View className={alignment === 'end' ? 'max-w-[55%] items-end' : 'items-start'}>
      {currentTier === null ? (
        <Text weight="semibold" color="amber" className="py-1">
          {t('catalog.price.missing', {currency})}
        </Text>
      ) : (
        <View className="flex-row flex-wrap items-baseline justify-end gap-x-1.5">
          {currentTier.promotion && (
            <RegularPrice price={formatMoney(currentTier.regularPrice, currency)} />
          )}
          <Text variant="title" color={currentTier.promotion ? 'rose' : 'text'}>
            {formatMoney(currentTier.unitPrice, currency)}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textMuted">
        {describeSalesUnit(product, t)}
      </Text>
    </View>
  );
}
