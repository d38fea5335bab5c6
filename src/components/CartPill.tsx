import {clsx} from 'clsx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCart} from '../features/cart/useCart';
import {useToastOffset} from '../features/toast/useToastOffset';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Button} from './Button';
import {CartSummaryButton} from './CartSummaryButton';
import {DraftSheet} from './DraftSheet';

const MIN_BOTTOM_MARGIN = 12;
const PILL_HEIGHT = 70;

/** The padding, above the bottom safe area, that keeps the end of a list clear of the pill. */
export const CART_PILL_CLEARANCE = PILL_HEIGHT + 2 * MIN_BOTTOM_MARGIN;

function FloatingPill({lineCount, onSwitch}: {lineCount: number; onSwitch: () => void}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const bottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  useToastOffset(bottom + PILL_HEIGHT);

  const cartLabel = t('quotations.cart.pill', {lineCount});
  const buttonProps = isLargeText
    ? ({icon: 'cart-outline', label: String(lineCount)} as const)
    : ({trailingIcon: 'chevron-forward', label: cartLabel} as const);

  return (
    <View
      className={clsx(
        'absolute right-4 flex-row items-center gap-3 rounded-3xl border border-gray-soft bg-surface p-2 pl-5 shadow-lg shadow-black/20',
        isWide ? 'w-[340px]' : 'left-4',
      )}
      style={{bottom, minHeight: PILL_HEIGHT}}>
      <CartSummaryButton onPress={onSwitch} />
      <Button
        {...buttonProps}
        aria-label={cartLabel}
        onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
      />
    </View>
  );
}

/** Floats over the bottom of its parent while there is a cart. */
export function CartPill() {
  const cart = useCart();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <>
      {cart && <FloatingPill lineCount={cart.lines.length} onSwitch={() => setIsSwitching(true)} />}
      {isSwitching && <DraftSheet onClose={() => setIsSwitching(false)} />}
    </>
  );
}
