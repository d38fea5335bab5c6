import {useWindowDimensions} from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True on the smallest phones, and on others with enlarged text. */
export function useIsNarrowLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
