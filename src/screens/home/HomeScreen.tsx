import {clsx} from 'clsx';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenStatusBar} from '../../components/ScreenStatusBar';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {HomeHeader} from './components/HomeHeader';
import {CartTile, CatalogTile, ClientsTile, QuotationsTile, SyncTile} from './components/HomeTiles';
import {LibraryTile} from './components/LibraryTile';
import {RecentQuotations} from './components/RecentQuotations';

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <ScreenStatusBar background="brand" />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}>
        <HomeHeader />
        <View
          style={{marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom}}>
          <View
            className={clsx(
              '-mt-6 w-full max-w-5xl gap-3 self-center pb-4',
              isWide ? 'px-8' : 'px-4',
            )}>
            <SessionExpiredBanner rounded />
            <View className="flex-row flex-wrap gap-3">
              <CatalogTile />
              <CartTile />
              <QuotationsTile />
              <ClientsTile />
              <LibraryTile />
              <SyncTile />
            </View>
            <RecentQuotations />
          </View>
        </View>
      </ScrollView>
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-brand" style={{height: insets.top}} />
      )}
    </View>
  );
}
