import type {ScaledSize} from 'react-native';

import type {DisplayMode} from '../../features/catalog/catalogSlice';

/** A narrower card clips the price beside its button. */
const MIN_CELL_WIDTH = 160;

/** `heightRatio` caps `width` at a part of the window's height, for a phone in landscape. */
const TARGET_CELL_SIZES = {
  grid: {width: 210, heightRatio: 0.38},
  list: {width: 520, heightRatio: Infinity},
  large: {width: 420, heightRatio: 0.6},
};

export function calculateColumnCount(
  displayMode: DisplayMode,
  listWidth: number,
  window: Pick<ScaledSize, 'height' | 'fontScale'>,
): number {
  const {width, heightRatio} = TARGET_CELL_SIZES[displayMode];
  const scaledListWidth = listWidth / Math.max(1, window.fontScale);
  const targetCount = Math.round(scaledListWidth / Math.min(width, window.height * heightRatio));
  return Math.max(1, Math.min(targetCount, Math.floor(scaledListWidth / MIN_CELL_WIDTH)));
}
