import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {formatMoney} from '../domain/money';
import type {LocalQuotation} from '../domain/quotation';
import {useCart} from '../features/cart/useCart';
import {useToastOffset} from '../features/toast/useToastOffset';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsShortLayout} from '../hooks/useIsShortLayout';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Button} from './Button';
import {Text} from './Text';

const MIN_BOTTOM_MARGIN = 12;
const PILL_HEIGHT = 70;

/** The padding, above the bottom safe area, that keeps the end of a list clear of the pill. */
export const CART_PILL_CLEARANCE = PILL_HEIGHT + 2 * MIN_BOTTOM_MARGIN;

function FloatingPill({cart}: {cart: LocalQuotation}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const isLargeText = useIsLargeText();
  const bottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  useToastOffset(bottom + PILL_HEIGHT);
  const lineCount = cart.lines.length;
  const clientName = cart.clientSnapshot?.name ?? t('quotations.noClient');

  const cartLabel = t('quotations.cart.pill', {lineCount});
  const buttonProps = isLargeText
    ? ({icon: 'cart-outline', label: String(lineCount)} as const)
    : ({trailingIcon: 'chevron-forward', label: cartLabel} as const);

  return (
    <View
      className={clsx(
        'absolute right-4 flex-row items-center gap-3 rounded-3xl border border-gray-soft bg-surface p-2 shadow-lg shadow-black/20',
        !isShort && (isWide ? 'w-[360px]' : 'left-4'),
      )}
      style={{bottom, minHeight: PILL_HEIGHT}}>
      {!isShort && (
        <View className="flex-1 pl-3">
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {clientName}
          </Text>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(cart.total, cart.currency)}
          </Text>
        </View>
      )}
      <Button
        {...buttonProps}
        aria-label={cartLabel}
        onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
      />
    </View>
  );
}

/** Floats over the bottom of its parent while the cart has a line. */
export function CartPill() {
  const cart = useCart();
  return cart !== null && cart.lines.length > 0 ? <FloatingPill cart={cart} /> : null;
}
