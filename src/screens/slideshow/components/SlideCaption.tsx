import {skipToken} from '@reduxjs/toolkit/query';
import {clsx} from 'clsx';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Product} from '../../../api/types';
import {Badge} from '../../../components/Badge';
import {RegularPrice} from '../../../components/RegularPrice';
import {Text} from '../../../components/Text';
import type {ProductSummary} from '../../../database/productSummaries';
import {joinDetails} from '../../../domain/joinDetails';
import {useFindProductDetailsQuery} from '../../../features/catalog/catalogApi';
import {useListPrice} from '../../../features/catalog/useListPrice';
import {useIsLandscape} from '../../../hooks/useIsLandscape';
import {useIsTabletLayout} from '../../../hooks/useIsTabletLayout';
import {describeSalesUnit} from '../../product/quantityText';

/** A slide does not scroll, so its text cannot grow to the app's usual limit. */
const MAX_FONT_SCALE = 1.3;
const MAX_ATTRIBUTE_COUNT = 2;

function CaptionText(props: ComponentProps<typeof Text>) {
  const isLandscape = useIsLandscape();

  return (
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={isLandscape ? 'text-left' : 'text-center'}
      {...props}
    />
  );
}

function ProductFacts({product}: {product: Product}) {
  const isLandscape = useIsLandscape();

  return (
    <View className="mt-4 max-w-content gap-3">
      {product.description !== '' && (
        <CaptionText
          variant="heading"
          weight="regular"
          color="gray"
          numberOfLines={isLandscape ? 6 : 3}>
          {product.description}
        </CaptionText>
      )}
      {product.attributes.slice(0, MAX_ATTRIBUTE_COUNT).map(({name, values}) => (
        <CaptionText key={name} variant="large" weight="semibold" color="accent">
          {joinDetails(...values)}
        </CaptionText>
      ))}
    </View>
  );
}

/** On a tablet, the caption is large enough to read from the aisle, and describes the product. */
export function SlideCaption({product}: {product: ProductSummary}) {
  const {t} = useTranslation();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTabletLayout();
  const price = useListPrice(product);
  const {currentData: details} = useFindProductDetailsQuery(isTablet ? product.id : skipToken);

  return (
    <View className={clsx('gap-1', isLandscape ? 'items-start' : 'items-center')}>
      <CaptionText variant={isTablet ? 'poster' : 'display'} numberOfLines={3}>
        {product.name}
      </CaptionText>
      <CaptionText variant={isTablet ? 'heading' : 'body'} weight="regular" color="textMuted">
        {joinDetails(product.secondaryName, product.code)}
      </CaptionText>
      {price && !price.isMissing && (
        <View className="mt-2 flex-row flex-wrap items-center gap-2.5">
          <CaptionText variant={isTablet ? 'display' : 'title'}>{price.text}</CaptionText>
          {price.promotion && (
            <>
              <RegularPrice variant="large" price={price.promotion.regularPriceText} />
              <Badge tone="rose" label={price.promotion.label} />
            </>
          )}
          {details && (
            <CaptionText variant="large" color="textMuted">
              {describeSalesUnit(details.product, t)}
            </CaptionText>
          )}
        </View>
      )}
      {details && <ProductFacts product={details.product} />}
    </View>
  );
}
