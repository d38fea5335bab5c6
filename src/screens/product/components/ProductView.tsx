import clsx from 'clsx';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomBar} from '../../../components/BottomBar';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenStatusBar} from '../../../components/ScreenStatusBar';
import {Text} from '../../../components/Text';
import type {ProductDetails} from '../../../database/productDetails';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSkuSelection} from '../useSkuSelection';
import {AddControls} from './AddControls';
import {ImagePager, type PagerProps} from './ImagePager';
import {ProductActions} from './ProductActions';
import {ProductInformation} from './ProductInformation';
import {Thumbnails} from './Thumbnails';

/** How far the details overlap the photo on a phone. */
const DETAILS_OVERLAP = 24;
const MAX_PHOTO_HEIGHT_RATIO = 0.5;

type LayoutProps = {
  title: string;
  pager: PagerProps;
  actions: ReactNode;
  information: ReactNode;
  bottomBar: ReactNode;
};

function PageDots({imageUrls, index}: PagerProps) {
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-8 max-w-[80%] flex-row flex-wrap gap-1.5 self-center rounded-full bg-white/70 p-1.5">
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

function PhoneLayout({title, pager, actions, information, bottomBar}: LayoutProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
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
        </View>
        <View className="rounded-t-3xl bg-background" style={{marginTop: -DETAILS_OVERLAP}}>
          {information}
        </View>
      </ScrollView>
      {bottomBar}
    </Screen>
  );
}

function WideLayout({title, pager, actions, information, bottomBar}: LayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <Screen header={<Header title={title} actions={actions} />}>
      <View className="flex-1 flex-row">
        <View className="w-[52%] gap-3 p-5 pr-1" style={{marginBottom: insets.bottom}}>
          <View className="aspect-square w-full shrink overflow-hidden rounded-card bg-surface-raised">
            <ImagePager resizeMode="cover" {...pager} />
          </View>
          <Thumbnails {...pager} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerStyle={{paddingBottom: insets.bottom}}>
          <View className="p-1">{information}</View>
        </ScrollView>
      </View>
      {bottomBar}
    </Screen>
  );
}

export function ProductView({details}: {details: ProductDetails}) {
  const {product} = details;
  const isWide = useIsWideLayout();
  const isPresenting = useAppSelector(selectIsPresenting);
  const selection = useSkuSelection(details);
  const [imageIndex, setImageIndex] = useState(0);
  const Layout = isWide ? WideLayout : PhoneLayout;

  return (
    <Layout
      title={product.name}
      pager={{imageUrls: product.imageUrls, index: imageIndex, onIndexChange: setImageIndex}}
      actions={<ProductActions product={product} selection={selection} imageIndex={imageIndex} />}
      information={<ProductInformation details={details} selection={selection} />}
      bottomBar={
        selection &&
        !isPresenting && (
          <BottomBar avoidsKeyboard>
            <AddControls selection={selection} />
          </BottomBar>
        )
      }
    />
  );
}
