import {clsx} from 'clsx';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenStatusBar} from '../../components/ScreenStatusBar';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsTabletLayout} from '../../hooks/useIsTabletLayout';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {HomeHeader} from './components/HomeHeader';
import {HomeTiles} from './components/HomeTiles';
import {RecentQuotations} from './components/RecentQuotations';

function HomeSections() {
  const isWide = useIsWideLayout();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTabletLayout();
  const isLargeText = useIsLargeText();
  const narrowColumnCount = isLargeText ? 1 : 2;
  const isSideBySide = isTablet && isLandscape && !isLargeText;

  if (isSideBySide) {
    return (
      <View className="flex-row gap-6">
        <View className="flex-1">
          <HomeTiles columnCount={2} />
        </View>
        <View className="flex-1 gap-3 pt-10">
          <RecentQuotations limit={5} />
        </View>
      </View>
    );
  }
  return (
    <>
      <HomeTiles columnCount={isWide ? 3 : narrowColumnCount} />
      <RecentQuotations limit={isWide ? 7 : 3} />
    </>
  );
}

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
              '-mt-6 w-full max-w-columns gap-3 self-center pb-4',
              isWide ? 'px-8' : 'px-4',
            )}>
            <SessionExpiredBanner rounded />
            <HomeSections />
          </View>
        </View>
      </ScrollView>
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-brand" style={{height: insets.top}} />
      )}
    </View>
  );
}
