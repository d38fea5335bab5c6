import regularFontUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2';
import boldFontUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff2';

import {createWasmFonts} from '../../standIns/createWasmFonts';

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

export const browserFonts = createWasmFonts(() =>
  Promise.all([regularFontUrl, boldFontUrl].map(fetchBytes)),
);
