import pLimit from 'p-limit';
import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfRenderer} from '../PdfRenderer';
import {getAbsolutePath, moveFile} from './fileSystem';

const A4_SIZE_POINTS = {width: 595, height: 842};
// Android takes page margins from `@page` and ignores these options.
const IOS_MARGINS_POINTS = {paddingTop: 36, paddingBottom: 36, paddingLeft: 0, paddingRight: 0};
// Longer than the library's own 30 s limit on Android. On iOS it has none.
const RENDER_TIMEOUT_MS = 60_000;

export function createPdfRenderer(): PdfRenderer {
  // Android rejects a concurrent call, and iOS loses the earlier call's promise.
  const runExclusively = pLimit(1);
  let renderCount = 0;

  return {
    renderPdf: (html, path) =>
      runExclusively(async () => {
        renderCount += 1;
        const temporaryPath = await printToTemporaryFile(html, `render-${renderCount}`);
        await moveFile(temporaryPath, getAbsolutePath(path));
      }),
  };
}

function printToTemporaryFile(html: string, fileName: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF did not finish in ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    // Without `bgColor`, iOS fills each page with beige.
    generatePDF({html, fileName, ...A4_SIZE_POINTS, ...IOS_MARGINS_POINTS, bgColor: '#FFFFFF'})
      .finally(() => clearTimeout(timer))
      .then(({filePath}) => resolve(filePath), reject);
  });
}
