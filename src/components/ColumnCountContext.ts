import {createContext, useContext} from 'react';

import {maxWidths} from '../theme/tokens';

/** How many columns the screen's `ScrollContent` shows side by side. */
export const ColumnCountContext = createContext<1 | 2>(1);

/** Returns the maximum width that aligns a screen's content, banners and bottom bar. */
export function useContentWidthStyle(): {maxWidth: number} {
  const columnCount = useContext(ColumnCountContext);
  return {maxWidth: columnCount === 2 ? maxWidths.columns : maxWidths.content};
}
