import {useWindowDimensions} from 'react-native';

const REGULAR_LAYOUT_MIN_HEIGHT = 500;

/** True on a phone in landscape, which can be as wide as a tablet. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < REGULAR_LAYOUT_MIN_HEIGHT;
}
