import {clsx} from 'clsx';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useTheme} from '../../../theme/useTheme';

/** The company's picture under brand-colored gradients, for the text and for the status bar. */
export function Backdrop({uri}: {uri: string}) {
  const {brand} = useTheme().colors;
  const isWide = useIsWideLayout();

  // A wide header would crop most of the picture, so there it fades in beside the text.
  return (
    <View
      aria-hidden
      className={clsx('absolute inset-y-0 right-0', isWide ? 'aspect-[2.2] h-full' : 'w-full')}>
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="textScrim" x1="0" y1="0" x2="1" y2="0">
              <Stop offset={0} stopColor={brand} />
              <Stop offset={0.44} stopColor={brand} stopOpacity={isWide ? 0.3 : 0.8} />
              <Stop offset={0.7} stopColor={brand} stopOpacity={0} />
            </LinearGradient>
            <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={brand} stopOpacity={0.8} />
              <Stop offset={isWide ? 0.12 : 0.22} stopColor={brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#textScrim)" />
          <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
        </Svg>
      </View>
    </View>
  );
}
