import {createContext, useContext} from 'react';
import type {ViewStyle} from 'react-native';

/** The safe area insets between the enclosing `Screen` or `Pane` and the window's side edges. */
export const SideInsetsContext = createContext({left: 0, right: 0});

/** Returns a style that extends a bar's background to the window's edges, but not its content. */
export function useEdgeToEdgeStyle(): ViewStyle {
  const {left, right} = useContext(SideInsetsContext);
  return {marginLeft: -left, paddingLeft: left, marginRight: -right, paddingRight: right};
}
