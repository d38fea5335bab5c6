import {readFile} from 'node:fs/promises';

import {createWasmFonts} from '../../dev/standIns/createWasmFonts';

const fontPaths = [400, 700].map(weight =>
  require.resolve(
    `@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-${weight}-normal.woff2`,
  ),
);

export const testFonts = createWasmFonts(() => Promise.all(fontPaths.map(path => readFile(path))));
