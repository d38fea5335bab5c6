import {useIsShortLayout} from './useIsShortLayout';
import {useIsWideLayout} from './useIsWideLayout';

/** True for a wide window that is not a phone in landscape. */
export function useIsTabletLayout(): boolean {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  return isWide && !isShort;
}
