import pLimit from 'p-limit';
import {v7 as createUuid} from 'uuid';

import {downloadFile} from '../../api/transfers';
import {getCompany} from '../../database/company';
import {getQuotation, setPdfPath} from '../../database/quotations';
import {renderQuotationPdf} from '../../pdf/renderQuotationPdf';
import type {AppThunk} from '../../store';
import {getDownloadedPdfDirectory} from '../../sync/cache';
import {requireAccount, type ThunkExtra} from '../session/account';

/** Prevents a second caller from rendering a signed PDF that is still being rendered. */
const runExclusively = pLimit(1);

/** Returns the directory of a quotation's signature and signed PDF. */
export function getQuotationDirectory(accountDirectory: string, quotationId: string): string {
  return `${accountDirectory}/quotations/${quotationId}`;
}

async function findOrCreatePdf(extra: ThunkExtra, quotationId: string): Promise<string | null> {
  const {services} = extra;
  const account = {...requireAccount(extra), services};
  const {db, directory} = account;
  const quotation = await getQuotation(db, quotationId);
  const context = {db, services, company: await getCompany(db)};

  if (quotation.pdfPath !== null && (await services.files.exists(quotation.pdfPath))) {
    return quotation.pdfPath;
  }
  if (quotation.status === 'draft') {
    const previewDirectory = `${directory}/quotations/preview`;
    const path = `${previewDirectory}/${createUuid()}.pdf`;
    await services.files.remove(previewDirectory);
    await renderQuotationPdf(context, quotation, path);
    return path;
  }
  if (quotation.signaturePath !== null && quotation.pdfUrl === null) {
    const path = `${getQuotationDirectory(directory, quotationId)}/${createUuid()}.pdf`;
    await renderQuotationPdf(context, quotation, path);
    await setPdfPath(db, quotation, path);
    return path;
  }
  if (quotation.pdfUrl === null) {
    return null;
  }
  const path = `${getDownloadedPdfDirectory(account)}/${quotationId}.pdf`;
  if (!(await services.files.exists(path))) {
    await downloadFile(account, {url: quotation.pdfUrl, path});
  }
  return path;
}

/**
 * Resolves to the `FileService` path of a quotation's PDF. A draft is rendered on each call and a
 * signed quotation once. One that was signed on another device is downloaded, or resolves to null
 * until that device has uploaded it.
 */
export function prepareQuotationPdf(quotationId: string): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, extra) => runExclusively(() => findOrCreatePdf(extra, quotationId));
}
