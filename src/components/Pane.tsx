import {useContext, useMemo, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {SideInsetsContext} from './SideInsetsContext';

type Props = PropsWithChildren<{
  /** The side of the screen that the pane touches. */
  side: 'left' | 'right' | 'both';
  className: string;
}>;

/** A column of a `Screen`. Its bars and banners extend to the window's edge on `side` only. */
export function Pane({side, className, children}: Props) {
  const {left, right} = useContext(SideInsetsContext);
  const insets = useMemo(
    () => ({left: side === 'right' ? 0 : left, right: side === 'left' ? 0 : right}),
    [left, right, side],
  );

  return (
    <View className={className}>
      <SideInsetsContext value={insets}>{children}</SideInsetsContext>
    </View>
  );
}
