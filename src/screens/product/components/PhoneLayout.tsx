import {clsx} from 'clsx';
import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen} from '../../../components/Screen';
import {ScreenStatusBar} from '../../../components/ScreenStatusBar';
import {Text} from '../../../components/Text';
import {FloatingBackButton} from './FloatingBackButton';
import {ImagePager, type PagerProps} from './ImagePager';
import type {ProductLayoutProps} from './ProductLayoutProps';

/** How far the details overlap the photo on a phone. */
const DETAILS_OVERLAP = 24;
const MAX_PHOTO_HEIGHT_RATIO = 0.5;

function PageDots({imageUrls, index}: PagerProps) {
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-8 max-w-[60%] flex-row flex-wrap gap-1.5 self-center rounded-full bg-white/70 p-1.5">
      {imageUrls.map((_, imageIndex) => (
        <View
          key={imageIndex}
          className={clsx(
            'h-1.5 rounded-full',
            imageIndex === index ? 'w-4 bg-black' : 'w-1.5 bg-black/30',
          )}
        />
      ))}
    </View>
  );
}

export function PhoneLayout({
  title,
  pager,
  actions,
  fullScreenButton,
  information,
  relatedProducts,
  bottomBar,
}: ProductLayoutProps) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [isScrolled, setIsScrolled] = useState(false);
  const photoHeight = Math.min(
    window.width + DETAILS_OVERLAP,
    window.height * MAX_PHOTO_HEIGHT_RATIO,
  );
  const isOverPhoto = !isScrolled && pager.imageUrls.length > 0;

  return (
    <Screen>
      <ScreenStatusBar background={isOverPhoto ? 'white' : 'surface'} />
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 border-b px-4 pb-1.5',
          isScrolled ? 'border-border bg-surface' : 'border-transparent',
        )}
        style={{paddingTop: insets.top + 6}}>
        <FloatingBackButton />
        <View pointerEvents="none" className="flex-1">
          {isScrolled && (
            <Text variant="large" weight="bold" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > photoHeight / 2)}>
        <View className="bg-surface-raised" style={{height: photoHeight}}>
          <ImagePager resizeMode="cover" {...pager} />
          {pager.imageUrls.length > 1 && <PageDots {...pager} />}
          <View className="absolute bottom-9 right-4">{fullScreenButton}</View>
        </View>
        <View className="rounded-t-3xl bg-background" style={{marginTop: -DETAILS_OVERLAP}}>
          {information}
          {relatedProducts}
        </View>
      </ScrollView>
      {bottomBar}
    </Screen>
  );
}
