import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {ProductSummary} from '../../../database/productSummaries';
import {formatQuantity} from '../../../domain/quantity';
import {useAddToCart} from '../../../features/cart/useAddToCart';
import {useCartQty} from '../../../features/cart/useCart';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';

type Props = {product: ProductSummary; onChooseSku: (productId: string) => void};

/** Adds one batch of a single-SKU product. It shows the quantity once the product is in the cart. */
export function AddButton({product: {id, name, onlySkuId}, onChooseSku}: Props) {
  const {t} = useTranslation();
  const addToCart = useAddToCart();
  const cartQty = useCartQty(id);
  const isPresenting = useAppSelector(selectIsPresenting);

  function handlePress() {
    if (onlySkuId === null) {
      onChooseSku(id);
    } else {
      addToCart([{skuId: onlySkuId}]);
    }
  }

  if (isPresenting) {
    return null;
  }
  if (cartQty === null) {
    return (
      <IconButton
        variant="tinted"
        icon="add"
        label={t('catalog.card.add', {name})}
        onPress={handlePress}
      />
    );
  }
  const qty = formatQuantity(cartQty);
  return (
    <Pressable
      role="button"
      aria-label={t('catalog.card.addMore', {name, qty})}
      className="h-11 w-11 items-center justify-center rounded-input bg-button px-0.5 active:opacity-70"
      onPress={handlePress}>
      <Text variant="caption" weight="bold" color="onButton" numberOfLines={1} adjustsFontSizeToFit>
        {qty}
      </Text>
    </Pressable>
  );
}
