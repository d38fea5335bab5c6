import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {maxWidths} from '../theme/tokens';
import {SideInsetsContext} from './SideInsetsContext';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** The controls are in one centered column, so bars and viewers may reach the window's edges. */
  isSingleColumn?: boolean;
}>;

/** A screen's root. `header` spans the window; the children stay inside the side safe areas. */
export function Screen({header, isSingleColumn = false, children}: Props) {
  const {left, right} = useSafeAreaInsets();
  const columnMargin = (useWindowDimensions().width - maxWidths.content) / 2;
  const isEdgeToEdge = isSingleColumn && columnMargin >= Math.max(left, right);
  const insets = useMemo(
    () => (isEdgeToEdge ? {left: 0, right: 0} : {left, right}),
    [isEdgeToEdge, left, right],
  );

  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{marginLeft: insets.left, marginRight: insets.right}}>
        <SideInsetsContext value={insets}>{children}</SideInsetsContext>
      </View>
    </View>
  );
}
