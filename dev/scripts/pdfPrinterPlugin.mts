import {text} from 'node:stream/consumers';

import {chromium} from 'playwright-core';
import type {Connect, Plugin} from 'vite';

import {getLaunchOptions} from './chromium.mts';

export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    // Offline, so that an image that is not embedded is missing, as it would be on a phone.
    const page = await browser.newPage({offline: true, javaScriptEnabled: false});
    await page.setContent(html);
    return await page.pdf({format: 'A4'});
  } finally {
    await browser.close();
  }
}

function addPrintRoute({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use('/preview/print', (request, response, next) => {
    text(request)
      .then(printPdf)
      .then(pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf), next);
  });
}

/** Adds `POST /preview/print`, which prints the HTML in its body through Chromium. */
export const pdfPrinterPlugin: Plugin = {
  name: 'pdf-printer',
  configureServer: addPrintRoute,
  configurePreviewServer: addPrintRoute,
};
