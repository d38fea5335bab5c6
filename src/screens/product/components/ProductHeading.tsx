import {View} from 'react-native';

import type {Product} from '../../../api/types';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/joinDetails';
import {useAppSelector} from '../../../features/hooks';
import {selectArePricesVisible} from '../../../features/presentation/presentationSlice';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import type {SkuSelection} from '../useSkuSelection';
import {UnitPrice} from './UnitPrice';

/** A longer name takes the whole width, and the price goes below it. */
const MAX_INLINE_NAME_LENGTH = 32;

export function ProductHeading({
  product,
  selection,
}: {
  product: Product;
  selection: SkuSelection | null;
}) {
  const isLargeText = useIsLargeText();
  const arePricesVisible = useAppSelector(selectArePricesVisible);
  const isInline = product.name.length <= MAX_INLINE_NAME_LENGTH && !isLargeText;

  return (
    <View className={isInline ? 'flex-row gap-3' : 'gap-2'}>
      <View className={isInline ? 'flex-1' : 'w-full'}>
        <Text role="heading" variant={isInline ? 'title' : 'heading'}>
          {product.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(product.secondaryName, selection?.sku.code ?? product.code)}
        </Text>
      </View>
      {selection && arePricesVisible && (
        <UnitPrice selection={selection} alignment={isInline ? 'end' : 'start'} />
      )}
    </View>
  );
}
