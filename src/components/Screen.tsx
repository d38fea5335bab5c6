import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = PropsWithChildren<{header?: ReactNode}>;

/** A screen's root. `header` spans the window; the children stay inside the side safe areas. */
export function Screen({header, children}: Props) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{marginLeft: insets.left, marginRight: insets.right}}>
        {children}
      </View>
    </View>
  );
}
