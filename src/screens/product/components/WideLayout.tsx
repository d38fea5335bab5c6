import {clsx} from 'clsx';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from '../../../components/Header';
import {Pane} from '../../../components/Pane';
import {Screen} from '../../../components/Screen';
import {useIsLandscape} from '../../../hooks/useIsLandscape';
import {useIsShortLayout} from '../../../hooks/useIsShortLayout';
import {ImagePager} from './ImagePager';
import type {ProductLayoutProps} from './ProductLayoutProps';
import {Thumbnails} from './Thumbnails';

export function WideLayout({
  title,
  pager,
  actions,
  fullScreenButton,
  information,
  relatedProducts,
  bottomBar,
}: ProductLayoutProps) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isShort = useIsShortLayout();
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {paddingBottom: insets.bottom},
  } as const;
  const gallery = (
    <View
      className={clsx('gap-3 p-4', isShort ? 'w-[42%]' : 'w-[52%]')}
      style={{marginBottom: insets.bottom}}>
      <View className="aspect-square w-full shrink self-center overflow-hidden rounded-card bg-surface-raised">
        <ImagePager resizeMode="contain" {...pager} />
        <View className="absolute bottom-3 right-3">{fullScreenButton}</View>
      </View>
      {!isShort && <Thumbnails {...pager} />}
    </View>
  );

  // In landscape the gallery fills the height. In portrait, related products span the space below.
  return (
    <Screen header={<Header title={title} actions={actions} />}>
      {isLandscape ? (
        <View className="flex-1 flex-row">
          {gallery}
          <Pane side="right" className="flex-1 border-l border-border">
            <ScrollView {...scrollProps}>
              {information}
              {relatedProducts}
            </ScrollView>
            {bottomBar}
          </Pane>
        </View>
      ) : (
        <>
          <ScrollView {...scrollProps}>
            <View className="flex-row items-start">
              {gallery}
              <View className="-ml-3 flex-1">{information}</View>
            </View>
            {relatedProducts}
          </ScrollView>
          {bottomBar}
        </>
      )}
    </Screen>
  );
}
