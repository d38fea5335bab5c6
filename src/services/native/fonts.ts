import {Skia} from '@shopify/react-native-skia';

import type {FontService} from '../FontService';

export const fonts: FontService = {
  // Without a font provider, Skia uses the system's fonts.
  createParagraphBuilder: async style => Skia.ParagraphBuilder.Make(style),
};
