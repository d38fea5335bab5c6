import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {HorizontalScrollView} from '../../../components/HorizontalScrollView';
import {MediaImage} from '../../../components/MediaImage';
import type {PagerProps} from './ImagePager';

export function Thumbnails({imageUrls, index, onIndexChange}: PagerProps) {
  const {t} = useTranslation();

  if (imageUrls.length < 2) {
    return null;
  }
  return (
    <HorizontalScrollView
      className="shrink-0 grow-0"
      contentContainerClassName="grow justify-center gap-2">
      {imageUrls.map((url, imageIndex) => (
        <Pressable
          key={imageIndex}
          role="button"
          aria-label={t('catalog.product.showPhoto', {number: imageIndex + 1})}
          aria-selected={imageIndex === index}
          className={clsx(
            'rounded-button border-2 p-0.5 active:opacity-70',
            imageIndex === index ? 'border-accent' : 'border-transparent',
          )}
          onPress={() => onIndexChange(imageIndex)}>
          <MediaImage url={url} size="thumbnail" className="h-16 w-16 rounded-input" />
        </Pressable>
      ))}
    </HorizontalScrollView>
  );
}
