import pLimit from 'p-limit';

import type {Company} from '../api/types';
import {readMediaFile} from '../database/mediaFiles';
import type {Database} from '../database/schema';
import type {LocalQuotation} from '../domain/quotation';
import type {Services} from '../services/Services';
import {renderQuotationHtml} from './quotationHtml';

const CONCURRENT_READ_COUNT = 8;

/** The page reaches the web view as one string, and running out of memory there ends the app. */
const MAX_EMBEDDED_PHOTO_LENGTH = 25_000_000;

export type PdfContext = {
  db: Database;
  company: Company;
  services: Pick<Services, 'files' | 'pdfRenderer'>;
};

function formatDataUri({path, base64}: {path: string; base64: string}): string {
  return `data:${path.endsWith('.png') ? 'image/png' : 'image/jpeg'};base64,${base64}`;
}

/** Returns no photo at all when together they exceed MAX_EMBEDDED_PHOTO_LENGTH. */
async function readPhotos(
  context: PdfContext,
  quotation: LocalQuotation,
): Promise<Map<string, string>> {
  const imageUrls = new Set(quotation.lines.flatMap(line => line.imageUrl ?? []));
  const dataUris = new Map<string, string>();
  let totalLength = 0;
  const exceedsLimit = () => totalLength > MAX_EMBEDDED_PHOTO_LENGTH;

  async function readPhoto(url: string) {
    const photo = exceedsLimit() ? null : await readMediaFile(context, url, 'thumbnail');
    if (photo !== null) {
      totalLength += photo.base64.length;
      dataUris.set(url, formatDataUri(photo));
    }
  }

  const runLimited = pLimit(CONCURRENT_READ_COUNT);
  await Promise.all([...imageUrls].map(url => runLimited(readPhoto, url)));
  return exceedsLimit() ? new Map() : dataUris;
}

/** Prints quotation into the file at path, using only what is on the device. */
export async function renderQuotationPdf(
  context: PdfContext,
  quotation: LocalQuotation,
  path: string,
): Promise<void> {
  const {company, services} = context;
  const {signaturePath} = quotation;
  const logo = await readMediaFile(context, company.logoUrl, 'thumbnail');
  const content = {
    quotation,
    company,
    logoDataUri: logo && formatDataUri(logo),
    signatureDataUri:
      signaturePath &&
      formatDataUri({path: signaturePath, base64: await services.files.readBase64(signaturePath)}),
    photoDataUris: await readPhotos(context, quotation),
  };

  try {
    await services.pdfRenderer.renderPdf(renderQuotationHtml(content), path);
  } catch {
    // Android stops printing after 30 s, and a quotation without a PDF cannot be submitted.
    const html = renderQuotationHtml({...content, photoDataUris: new Map()});
    await services.pdfRenderer.renderPdf(html, path);
  }
}
