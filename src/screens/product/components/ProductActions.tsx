import {useTranslation} from 'react-i18next';

import type {Product} from '../../../api/types';
import {IconButton} from '../../../components/IconButton';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useShareProduct} from '../useShareProduct';
import type {SkuSelection} from '../useSkuSelection';

type Props = {product: Product; selection: SkuSelection | null; imageIndex: number};

export function ProductActions({product, selection, imageIndex}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const {shareProduct, isSharing} = useShareProduct();
  const appearance = useIsWideLayout()
    ? ({color: 'onBrand'} as const)
    : ({variant: 'floating'} as const);

  return (
    <>
      {product.imageUrls.length > 0 && (
        <IconButton
          {...appearance}
          icon="expand-outline"
          label={t('catalog.product.fullScreen')}
          onPress={() => navigation.navigate('ProductPhotos', {productId: product.id, imageIndex})}
        />
      )}
      {/* The share sheet suggests the salesperson's contacts, which a buyer must not see. */}
      {selection && !isPresenting && (
        <IconButton
          {...appearance}
          icon="share-outline"
          label={t('common.share')}
          disabled={isSharing}
          onPress={() => shareProduct(selection, product.imageUrls[imageIndex])}
        />
      )}
    </>
  );
}
