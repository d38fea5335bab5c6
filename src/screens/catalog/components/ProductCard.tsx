import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Keyboard, Pressable, View} from 'react-native';

import {Card} from '../../../components/Card';
import {MediaImage} from '../../../components/MediaImage';
import {RegularPrice} from '../../../components/RegularPrice';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import type {ProductSummary} from '../../../database/productSummaries';
import {joinDetails} from '../../../domain/joinDetails';
import {formatQuantity} from '../../../domain/quantity';
import {useListTagsQuery} from '../../../features/catalog/catalogApi';
import type {DisplayMode} from '../../../features/catalog/catalogSlice';
import {type ListPrice, useListPrice} from '../../../features/catalog/useListPrice';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** A longer price does not fit beside the action of a grid card on a small phone. */
const MAX_INLINE_PRICE_LENGTH = 9;

const layouts = {
  grid: {
    cardClass: '',
    imageClass: 'aspect-square w-full',
    imageSize: 'thumbnail',
    titleVariant: 'body',
  },
  list: {
    cardClass: 'flex-row items-center',
    imageClass: 'my-2 ml-2 h-[72px] w-[72px] rounded-input',
    imageSize: 'thumbnail',
    titleVariant: 'body',
  },
  large: {
    cardClass: '',
    imageClass: 'aspect-square w-full',
    imageSize: 'large',
    titleVariant: 'heading',
  },
} as const;

function PhotoLabel({product, price}: {product: ProductSummary; price: ListPrice | null}) {
  const {data: tags} = useListTagsQuery();
  const promotion = price?.promotion;
  const label = promotion?.label ?? tags?.find(tag => product.tagIds.includes(tag.id))?.name;

  if (label === undefined) {
    return null;
  }
  return (
    <View
      className={clsx(
        'absolute left-2.5 top-2.5 max-w-[80%] rounded-lg px-2 py-[3px]',
        promotion ? 'bg-rose-soft' : 'bg-white',
      )}>
      <Text variant="small" weight="bold" color={promotion ? 'rose' : 'black'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

function CardPrice({price, showsRegularPrice}: {price: ListPrice; showsRegularPrice: boolean}) {
  if (price.isMissing) {
    return (
      <Text variant="caption" color="textMuted" className="py-0.5">
        {price.text}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text
        variant="large"
        weight="bold"
        color={price.promotion ? 'rose' : 'text'}
        className="shrink">
        {price.text}
      </Text>
      {showsRegularPrice && price.promotion && (
        <RegularPrice price={price.promotion.regularPriceText} />
      )}
    </View>
  );
}

type Props = {
  product: ProductSummary;
  displayMode: DisplayMode;
  /** A 44-point button. It is outside the card's own button, so that a screen reader reaches it. */
  action?: ReactNode;
};

export function ProductCard({product, displayMode, action}: Props) {
  const navigation = useAppNavigation();
  const price = useListPrice(product);
  const {cardClass, imageClass, imageSize, titleVariant} = layouts[displayMode];
  const isCompact = displayMode === 'grid';
  const isRow = displayMode === 'list';
  const isPriceAboveAction =
    isCompact && Boolean(action) && price !== null && price.text.length > MAX_INLINE_PRICE_LENGTH;
  const minBatch = formatQuantity(product.minBatch);

  function openProduct() {
    Keyboard.dismiss();
    navigation.push('Product', {productId: product.id});
  }

  return (
    <Card className="grow justify-center">
      <Pressable
        role="button"
        className={clsx('grow active:opacity-70', cardClass)}
        onPress={openProduct}>
        <MediaImage url={product.imageUrls[0]} size={imageSize} className={imageClass} />
        <View className={clsx('justify-between gap-0.5 px-3 py-2.5', isRow ? 'flex-1' : 'grow')}>
          <Text
            variant={titleVariant}
            weight="bold"
            numberOfLines={2}
            className={clsx(isRow && 'pr-12')}>
            {product.name}
          </Text>
          <View
            className={clsx(
              price && 'min-h-10',
              isPriceAboveAction ? 'flex-col-reverse' : action && 'pr-11',
            )}>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              className={clsx(isPriceAboveAction && 'pb-3 pr-11 pt-4')}>
              {joinDetails(
                product.code,
                minBatch !== '1' && `×${minBatch}`,
                !isCompact && product.secondaryName,
              )}
            </Text>
            {price && <CardPrice price={price} showsRegularPrice={!isCompact} />}
          </View>
        </View>
        {!isRow && <PhotoLabel product={product} price={price} />}
      </Pressable>
      <View className={clsx('absolute right-2', !isRow && 'bottom-2')}>{action}</View>
    </Card>
  );
}

export function ProductCardSkeleton({displayMode}: {displayMode: DisplayMode}) {
  const {cardClass, imageClass} = layouts[displayMode];

  return (
    <Card className={clsx('grow', cardClass)}>
      <Skeleton className={imageClass} />
      <View className="grow gap-2 px-3 py-3.5">
        <Skeleton className="h-3.5 w-4/5 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
        <Skeleton className="h-3.5 w-1/3 rounded-full" />
      </View>
    </Card>
  );
}
