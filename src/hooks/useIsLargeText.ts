import {useWindowDimensions} from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** Whether the system's text size is so large that side-by-side text needs to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
