import {Skia, type SkTypefaceFontProvider} from '@shopify/react-native-skia';

import type {FontService} from '../../src/services/FontService';

function createFontProvider(fontFiles: Uint8Array[]): SkTypefaceFontProvider {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [index, bytes] of fontFiles.entries()) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (typeface === null) {
      throw new Error(`fontFiles[${index}] is not a font`);
    }
    provider.registerFont(typeface, 'System');
  }
  return provider;
}

/** Skia's WebAssembly build cannot read the system's fonts, so it gets font files on first use. */
export function createWasmFonts(loadFontFiles: () => Promise<Uint8Array[]>): FontService {
  let providerPromise: Promise<SkTypefaceFontProvider> | undefined;
  return {
    async createParagraphBuilder(style) {
      providerPromise ??= loadFontFiles().then(createFontProvider);
      return Skia.ParagraphBuilder.Make(style, await providerPromise);
    },
  };
}
