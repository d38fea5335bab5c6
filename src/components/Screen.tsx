import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsTabletLayout} from '../hooks/useIsTabletLayout';
import {maxWidths} from '../theme/tokens';
import {ColumnCountContext} from './ColumnCountContext';
import {SideInsetsContext} from './SideInsetsContext';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /**
   * Set it when the controls are in centered columns, so bars and viewers may reach the window's
   * edges. Only a tablet shows a second column.
   */
  maxColumnCount?: 1 | 2;
}>;

/** A screen's root. `header` spans the window; the children stay inside the side safe areas. */
export function Screen({header, maxColumnCount, children}: Props) {
  const {left, right} = useSafeAreaInsets();
  const isTablet = useIsTabletLayout();
  const isLargeText = useIsLargeText();
  const columnCount = maxColumnCount === 2 && isTablet && !isLargeText ? 2 : 1;
  const columnMargin = (useWindowDimensions().width - maxWidths.content) / 2;
  const isEdgeToEdge =
    maxColumnCount !== undefined && columnCount === 1 && columnMargin >= Math.max(left, right);
  const insets = useMemo(
    () => (isEdgeToEdge ? {left: 0, right: 0} : {left, right}),
    [isEdgeToEdge, left, right],
  );

  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{marginLeft: insets.left, marginRight: insets.right}}>
        <SideInsetsContext value={insets}>
          <ColumnCountContext value={columnCount}>{children}</ColumnCountContext>
        </SideInsetsContext>
      </View>
    </View>
  );
}
