import {useState} from 'react';
import {View} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Text} from '../../../components/Text';
import type {ProductDetails} from '../../../database/productDetails';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useSkuSelection} from '../useSkuSelection';
import {AddControls} from './AddControls';
import {ProductActions} from './ProductActions';
import {ProductHeading} from './ProductHeading';
import {PhoneLayout, WideLayout} from './ProductLayouts';
import {RelatedProducts} from './RelatedProducts';
import {SkuOptions} from './SkuOptions';
import {VariantOrderSheet} from './VariantOrderSheet';

/** Holds the screen's state above the layouts, so that a rotation keeps it. */
export function ProductView({details}: {details: ProductDetails}) {
  const {product} = details;
  const Layout = useIsWideLayout() ? WideLayout : PhoneLayout;
  const isPresenting = useAppSelector(selectIsPresenting);
  const selection = useSkuSelection(details);
  const [imageIndex, setImageIndex] = useState(0);
  const [isOrderingVariants, setIsOrderingVariants] = useState(false);

  const information = (
    <View className="gap-3 p-4">
      <ProductHeading product={product} selection={selection} />
      <SkuOptions selection={selection} onOrderVariants={() => setIsOrderingVariants(true)} />
      {product.description !== '' && <Text color="gray">{product.description}</Text>}
    </View>
  );
  const bottomBar = selection && !isPresenting && (
    <BottomBar avoidsKeyboard>
      <AddControls selection={selection} />
    </BottomBar>
  );

  return (
    <>
      <Layout
        title={product.name}
        pager={{imageUrls: product.imageUrls, index: imageIndex, onIndexChange: setImageIndex}}
        actions={<ProductActions product={product} selection={selection} imageIndex={imageIndex} />}
        information={information}
        relatedProducts={<RelatedProducts products={details.relatedProducts} />}
        bottomBar={bottomBar}
      />
      {isOrderingVariants && (
        <VariantOrderSheet details={details} onClose={() => setIsOrderingVariants(false)} />
      )}
    </>
  );
}
