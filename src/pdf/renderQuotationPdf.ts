import pLimit from 'p-limit';

import type {Company} from '../api/types';
import {readMediaFile} from '../database/mediaFiles';
import type {Database} from '../database/schema';
import type {LocalQuotation} from '../domain/quotation';
import type {Services} from '../services/Services';
import {renderQuotationHtml} from './quotationHtml';
import {shrinkPhoto} from './shrinkPhoto';

const CONCURRENT_READ_COUNT = 8;

type PdfContext = {
  db: Database;
  company: Company;
  services: Pick<Services, 'files' | 'pdfRenderer'>;
};

function formatDataUri({path, base64}: {path: string; base64: string}): string {
  return `data:${path.endsWith('.png') ? 'image/png' : 'image/jpeg'};base64,${base64}`;
}

/** The page reaches the web view as one string, so full thumbnails could exhaust its memory. */
async function readPhotos(
  context: PdfContext,
  quotation: LocalQuotation,
): Promise<Map<string, string>> {
  const imageUrls = new Set(quotation.lines.flatMap(line => line.imageUrl ?? []));
  const dataUris = new Map<string, string>();

  async function readPhoto(url: string) {
    const photo = await readMediaFile(context, url, 'thumbnail');
    const jpegBase64 = photo && shrinkPhoto(photo.base64);
    if (jpegBase64 !== null) {
      dataUris.set(url, `data:image/jpeg;base64,${jpegBase64}`);
    }
  }

  const runLimited = pLimit(CONCURRENT_READ_COUNT);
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
    // Android stops printing after 30 s. A page without photos is much smaller.
    const html = renderQuotationHtml({...content, photoDataUris: new Map()});
    await services.pdfRenderer.renderPdf(html, path);
  }
}
