import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {HorizontalScrollView} from '../../../components/HorizontalScrollView';
import {SectionLabel} from '../../../components/SectionLabel';
import type {ProductSummary} from '../../../database/productSummaries';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {MAX_FONT_SCALE} from '../../../theme/tokens';
import {AddButton} from '../../catalog/components/AddButton';
import {ProductCard} from '../../catalog/components/ProductCard';
import {SkuPickerSheet} from '../SkuPickerSheet';

export function RelatedProducts({products}: {products: ProductSummary[]}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const cardWidth = (useIsWideLayout() ? 188 : 164) * Math.min(fontScale, MAX_FONT_SCALE);
  const [pickerProductId, setPickerProductId] = useState<string | null>(null);

  if (products.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 pb-4">
      <SectionLabel title={t('catalog.product.related')} className="px-4" />
      <HorizontalScrollView contentContainerClassName="gap-3 px-4">
        {products.map(product => (
          <View key={product.id} style={{width: cardWidth}}>
            <ProductCard
              product={product}
              displayMode="grid"
              action={<AddButton product={product} onChooseSku={setPickerProductId} />}
            />
          </View>
        ))}
      </HorizontalScrollView>
      {pickerProductId !== null && (
        <SkuPickerSheet productId={pickerProductId} onClose={() => setPickerProductId(null)} />
      )}
    </View>
  );
}
