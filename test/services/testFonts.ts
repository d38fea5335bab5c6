import {readFile} from 'node:fs/promises';

import type {FontService} from '../../src/services/FontService';

const fontPaths = [400, 700].map(weight =>
  require.resolve(
    `@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-${weight}-normal.woff2`,
  ),
);

let wasmFonts: FontService | undefined;

export const testFonts: FontService = {
  createParagraphBuilder(style) {
    // Required on first use, so that a test that draws no text does not load Skia.
    const {createWasmFonts} = require('../../dev/standIns/createWasmFonts');
    wasmFonts ??= createWasmFonts(() => Promise.all(fontPaths.map(path => readFile(path))));
    return wasmFonts.createParagraphBuilder(style);
  },
};
