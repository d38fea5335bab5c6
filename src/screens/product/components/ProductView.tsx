import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {IconButton} from '../../../components/IconButton';
import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import type {ProductDetails} from '../../../database/productDetails';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {ProductAttachments} from '../../library/components/ProductAttachments';
import {useSkuSelection} from '../useSkuSelection';
import {AddControls} from './AddControls';
import {CartClientLabel} from './CartClientLabel';
import {PhoneLayout} from './PhoneLayout';
import {ProductActions} from './ProductActions';
import {ProductHeading} from './ProductHeading';
import {RelatedProducts} from './RelatedProducts';
import {SkuOptions} from './SkuOptions';
import {VariantOrderSheet} from './VariantOrderSheet';
import {WideLayout} from './WideLayout';

/** Holds the screen's state above the layouts, so that a rotation keeps it. */
export function ProductView({details}: {details: ProductDetails}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {product} = details;
  const Layout = useIsWideLayout() ? WideLayout : PhoneLayout;
  const isPresenting = useAppSelector(selectIsPresenting);
  const selection = useSkuSelection(details);
  const [imageIndex, setImageIndex] = useState(0);
  const [isOrderingVariants, setIsOrderingVariants] = useState(false);

  const fullScreenButton = product.imageUrls.length > 0 && (
    <IconButton
      variant="floating"
      icon="expand-outline"
      label={t('catalog.product.fullScreen')}
      onPress={() => navigation.navigate('ProductPhotos', {productId: product.id, imageIndex})}
    />
  );
  const information = (
    <View className="gap-3 p-4">
      <ProductHeading product={product} selection={selection} />
      <SkuOptions selection={selection} onOrderVariants={() => setIsOrderingVariants(true)} />
      {product.description !== '' && (
        <View className="gap-1">
          <SectionLabel title={t('catalog.product.description')} />
          <Text color="gray">{product.description}</Text>
        </View>
      )}
      {!isPresenting && <ProductAttachments attachmentIds={product.attachmentIds} />}
    </View>
  );
  const bottomBar = selection && !isPresenting && (
    <BottomBar avoidsKeyboard summary={<CartClientLabel />}>
      <AddControls selection={selection} />
    </BottomBar>
  );

  return (
    <>
      <Layout
        title={product.name}
        pager={{imageUrls: product.imageUrls, index: imageIndex, onIndexChange: setImageIndex}}
        actions={<ProductActions selection={selection} imageUrl={product.imageUrls[imageIndex]} />}
        fullScreenButton={fullScreenButton}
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
