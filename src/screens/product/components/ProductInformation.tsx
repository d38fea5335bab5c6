import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import type {ProductDetails} from '../../../database/productDetails';
import type {ProductSummary} from '../../../database/productSummaries';
import {ProductCard} from '../../catalog/components/ProductCard';
import type {SkuSelection} from '../useSkuSelection';
import {ProductHeading} from './ProductHeading';
import {SkuOptions} from './SkuOptions';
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
  const [isOrderingVariants, setIsOrderingVariants] = useState(false);

  return (
    <View className="gap-3 p-4">
      <ProductHeading product={product} selection={selection} />
      <SkuOptions selection={selection} onOrderVariants={() => setIsOrderingVariants(true)} />
      {product.description !== '' && <Text color="gray">{product.description}</Text>}
      {relatedProducts.length > 0 && <RelatedProducts products={relatedProducts} />}
      {isOrderingVariants && (
        <VariantOrderSheet details={details} onClose={() => setIsOrderingVariants(false)} />
      )}
    </View>
  );
}
