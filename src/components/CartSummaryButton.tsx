import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {formatMoney} from '../domain/money';
import {useCart, useCartCurrency} from '../features/cart/useCart';
import {Icon} from './Icon';
import {Text} from './Text';

/** Shows who receives the next product, and their total. It fills its row and opens `DraftSheet`. */
export function CartSummaryButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const cart = useCart();
  const total = formatMoney(cart?.total ?? '0', useCartCurrency());
  const clientName = cart?.clientSnapshot?.name ?? t('quotations.noClient');

  return (
    <Pressable
      role="button"
      aria-label={t('quotations.drafts.switch', {client: clientName, total})}
      className="min-h-11 flex-1 justify-center active:opacity-60"
      onPress={onPress}>
      <View className="flex-row items-center gap-1">
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          className="shrink">
          {clientName}
        </Text>
        <Icon name="chevron-down" size={14} color="accent" />
      </View>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {total}
      </Text>
    </Pressable>
  );
}
