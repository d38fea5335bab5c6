import {memo} from 'react';
import {View} from 'react-native';

import {useFindProductDetailsQuery} from '../../../features/catalog/catalogApi';
import {RelatedProducts} from '../../product/components/RelatedProducts';

/** The related products of productId. They are optional, so a failed read shows nothing. */
export const SuggestedProducts = memo(function SuggestedProductsView({
  productId,
}: {
  productId: string;
}) {
  const {data: details} = useFindProductDetailsQuery(productId);

  return (
    <View className="-mx-4 pt-2">
      <RelatedProducts products={details?.relatedProducts ?? []} />
    </View>
  );
});
