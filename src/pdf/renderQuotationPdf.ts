import pLimit from 'p-limit';

import type {Company} from '../api/types';
import {findMediaFile} from '../database/mediaFiles';
import type {Database} from '../database/schema';
import type {LocalQuotation} from '../domain/quotation';
import type {FileService} from '../services/FileService';
import type {Services} from '../services/Services';
import {renderQuotationHtml} from './quotationHtml';

const CONCURRENT_READ_COUNT = 8;

export type PdfContext = {
  db: Database;
  company: Company;
  services: Pick<Services, 'files' | 'pdfRenderer'>;
};

async function readDataUri(files: FileService, path: string): Promise<string> {
  const contentType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${contentType};base64,${await files.readBase64(path)}`;
}

/** Returns null for an image that is not cached or not readable, which must not prevent a sale. */
async function readCachedImage({db, services}: PdfContext, url: string): Promise<string | null> {
  const mediaFile = await findMediaFile(db, url, 'thumbnail');
  return mediaFile && readDataUri(services.files, mediaFile.path).catch(() => null);
}

async function readPhotos(
  context: PdfContext,
  quotation: LocalQuotation,
): Promise<Map<string, string>> {
  const imageUrls = new Set(quotation.lines.flatMap(line => line.imageUrl ?? []));
  const dataUris = new Map<string, string>();
  const runLimited = pLimit(CONCURRENT_READ_COUNT);
  async function readPhoto(url: string) {
    const dataUri = await readCachedImage(context, url);
    if (dataUri !== null) {
      dataUris.set(url, dataUri);
    }
  }
  await Promise.all([...imageUrls].map(url => runLimited(readPhoto, url)));
  return dataUris;
}

/** Prints quotation into the file at path, using only what is on the device. */
export async function renderQuotationPdf(
  context: PdfContext,
  quotation: LocalQuotation,
  path: string,
): Promise<void> {
  const {company, services} = context;
  const {signaturePath} = quotation;
  const html = renderQuotationHtml({
    quotation,
    company,
    logoDataUri: company.logoUrl && (await readCachedImage(context, company.logoUrl)),
    signatureDataUri: signaturePath && (await readDataUri(services.files, signaturePath)),
    photoDataUris: await readPhotos(context, quotation),
  });
  await services.pdfRenderer.renderPdf(html, path);
}
