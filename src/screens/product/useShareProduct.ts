import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../domain/joinDetails';
import {formatMoney} from '../../domain/money';
import {formatQuantity} from '../../domain/quantity';
import {getVariantName} from '../../domain/variants';
import type {ProductCaption} from '../../features/catalog/drawShareImage';
import {useCreateShareImageMutation} from '../../features/catalog/shareApi';
import {useToast} from '../../features/toast/useToast';
import {useServices} from '../../services/ServicesContext';
import {describeSalesUnit} from './quantityText';
import type {SkuSelection} from './useSkuSelection';

type ProductSharing = {
  shareProduct: (selection: SkuSelection, imageUrl: string | undefined) => Promise<void>;
  isSharing: boolean;
};

function createCaption(
  {product, sku, currentTier, currency}: SkuSelection,
  t: TFunction,
): ProductCaption {
  const tierQty = formatQuantity(currentTier?.minQty ?? product.minBatch);
  // A range price is shared together with the quantity that it requires.
  const isRangePrice = tierQty !== formatQuantity(product.minBatch);
  return {
    title: joinDetails(product.name, getVariantName(sku, product.attributes)),
    subtitle: joinDetails(product.secondaryName, sku.code),
    price: currentTier === null ? '' : formatMoney(currentTier.unitPrice, currency),
    priceTerms: joinDetails(
      describeSalesUnit(product, t),
      isRangePrice && t('catalog.price.andUp', {qty: tierQty}),
    ),
  };
}

export function useShareProduct(): ProductSharing {
  const {t} = useTranslation();
  const {share} = useServices();
  const {showToast} = useToast();
  const [createShareImage, {isLoading}] = useCreateShareImageMutation();

  async function shareProduct(selection: SkuSelection, imageUrl: string | undefined) {
    const caption = createCaption(selection, t);
    try {
      await share.shareFile({
        path: await createShareImage({caption, imageUrl}).unwrap(),
        fileName: `${selection.sku.code}.jpg`,
        contentType: 'image/jpeg',
        message: [
          caption.title,
          caption.subtitle,
          joinDetails(caption.price, caption.priceTerms),
        ].join('\n'),
      });
    } catch {
      showToast({
        type: 'error',
        title: t('catalog.product.shareFailed'),
        message: t('common.saveFailedHint'),
      });
    }
  }

  return {shareProduct, isSharing: isLoading};
}
