import type {SkParagraphBuilder, SkParagraphStyle} from '@shopify/react-native-skia';

/** The system's fonts, for text that Skia draws. */
export interface FontService {
  /** The builder falls back to any system font that has a character, so it can draw Chinese. */
  createParagraphBuilder(style: SkParagraphStyle): Promise<SkParagraphBuilder>;
}
