import {getViewedKind, type LocalDocument} from '../../../domain/document';
import {useIsShortLayout} from '../../../hooks/useIsShortLayout';

/** On a phone in landscape, a video takes the place of the header and the banner. */
export function useIsFullHeightVideo(document: LocalDocument | undefined): boolean {
  const isShort = useIsShortLayout();
  return isShort && document !== undefined && getViewedKind(document) === 'video';
}
