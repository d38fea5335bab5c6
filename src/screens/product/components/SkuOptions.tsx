import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {SectionLabel} from '../../../components/SectionLabel';
import {listAttributeOptions} from '../../../domain/variants';
import {useAppSelector} from '../../../features/hooks';
import {
  selectArePricesVisible,
  selectIsPresenting,
} from '../../../features/presentation/presentationSlice';
import type {SkuSelection} from '../useSkuSelection';
import {PriceTable} from './PriceTable';
import {PromotionBanner} from './PromotionBanner';

type Props = {selection: SkuSelection | null; onOrderVariants: () => void};

/** The active promotion, a picker for each attribute, and the selected SKU's prices. */
export function SkuOptions({selection, onOrderVariants}: Props) {
  const {t} = useTranslation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const arePricesVisible = useAppSelector(selectArePricesVisible);

  if (selection === null) {
    return <Banner rounded message={t('catalog.product.noSkus')} />;
  }
  const {product, skus, sku: selectedSku, selectSku, currentTier, currency} = selection;
  const canOrderVariants = skus.length > 1 && !isPresenting;
  const orderAction = {
    label: t('catalog.variants.title'),
    icon: 'chevron-forward',
    onPress: onOrderVariants,
  } as const;

  return (
    <>
      {arePricesVisible && currentTier?.promotion && (
        <PromotionBanner promotion={currentTier.promotion} currency={currency} />
      )}
      {listAttributeOptions(product.attributes, skus, selectedSku).map(({name, options}, index) => (
        <View key={name} className="gap-1">
          <SectionLabel
            title={name}
            action={index === 0 && canOrderVariants ? orderAction : undefined}
          />
          <View className="flex-row flex-wrap gap-x-2">
            {options.map(({value, sku}) => (
              <Chip
                key={value}
                label={value}
                selected={value === selectedSku.combo[name]}
                disabled={sku === null}
                onPress={() => sku && selectSku(sku.id)}
              />
            ))}
          </View>
        </View>
      ))}
      {arePricesVisible && <PriceTable selection={selection} />}
    </>
  );
}
