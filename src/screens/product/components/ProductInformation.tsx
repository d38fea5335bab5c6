import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import type {ProductDetails} from '../../../database/productDetails';
import type {ProductSummary} from '../../../database/productSummaries';
import {joinDetails} from '../../../domain/joinDetails';
import {useAppSelector} from '../../../features/hooks';
import {selectArePricesVisible} from '../../../features/presentation/presentationSlice';
import {ProductCard} from '../../catalog/components/ProductCard';
import type {SkuSelection} from '../useSkuSelection';
import {SkuOptions} from './SkuOptions';
import {UnitPrice} from './UnitPrice';
import {VariantOrderSheet} from './VariantOrderSheet';

function RelatedProducts({products}: {products: ProductSummary[]}) {
  const {t} = useTranslation();

  return (
    <View className="mt-2 gap-2">
      <SectionLabel title={t('catalog.product.related')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-3 px-4">
        {products.map(product => (
          <View key={product.id} className="w-[150px]">
            <ProductCard product={product} displayMode="grid" />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

type Props = {details: ProductDetails; selection: SkuSelection | null};

export function ProductInformation({details, selection}: Props) {
  const {product, relatedProducts} = details;
  const arePricesVisible = useAppSelector(selectArePricesVisible);
  const [isOrderingVariants, setIsOrderingVariants] = useState(false);

  return (
    <View className="gap-3 p-4">
      {/* The price wraps below a name that needs the whole width. */}
      <View className="flex-row flex-wrap justify-end gap-x-3 gap-y-1">
        <View className="shrink grow">
          <Text role="heading" variant="title">
            {product.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(product.secondaryName, selection?.sku.code ?? product.code)}
          </Text>
        </View>
        {selection && arePricesVisible && <UnitPrice selection={selection} />}
      </View>
      <SkuOptions selection={selection} onOrderVariants={() => setIsOrderingVariants(true)} />
      {product.description !== '' && <Text color="gray">{product.description}</Text>}
      {relatedProducts.length > 0 && <RelatedProducts products={relatedProducts} />}
      {isOrderingVariants && (
        <VariantOrderSheet details={details} onClose={() => setIsOrderingVariants(false)} />
      )}
    </View>
  );
}
