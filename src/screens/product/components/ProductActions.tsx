import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useCart} from '../../../features/cart/useCart';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useShareProduct} from '../useShareProduct';
import type {SkuSelection} from '../useSkuSelection';

type Props = {selection: SkuSelection | null; imageUrl: string | undefined};

export function ProductActions({selection, imageUrl}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const lineCount = useCart()?.lines.length ?? 0;
  const {shareProduct, isSharing} = useShareProduct();
  const appearance = useIsWideLayout()
    ? ({color: 'onBrand'} as const)
    : ({variant: 'floating'} as const);

  return (
    <>
      {!isPresenting && (
        <IconButton
          {...appearance}
          icon="barcode-outline"
          label={t('catalog.camera.title')}
          onPress={() => navigation.navigate('CameraScanner')}
        />
      )}
      {/* The share sheet suggests the salesperson's contacts, which a buyer must not see. */}
      {selection && !isPresenting && (
        <IconButton
          {...appearance}
          icon="share-outline"
          label={t('common.share')}
          disabled={isSharing}
          onPress={() => shareProduct(selection, imageUrl)}
        />
      )}
      {lineCount > 0 && !isPresenting && (
        <View>
          <IconButton
            {...appearance}
            icon="cart-outline"
            label={t('quotations.cart.pill', {lineCount})}
            onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
          />
          <View
            aria-hidden
            pointerEvents="none"
            className="absolute -top-0.5 right-0 min-w-5 items-center rounded-full border border-surface bg-button px-1 py-px">
            <Text variant="small" weight="bold" color="onButton" allowFontScaling={false}>
              {lineCount}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}
