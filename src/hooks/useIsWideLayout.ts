import {useWindowDimensions} from 'react-native';

import {WIDE_LAYOUT_MIN_WIDTH} from '../theme/tokens';

/** Whether the window is wide enough for two panes. Follows rotation and split screen. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
