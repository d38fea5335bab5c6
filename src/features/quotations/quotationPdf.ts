import pLimit from 'p-limit';
import {v7 as createUuid} from 'uuid';

import {downloadFile} from '../../api/transfers';
import {getCompany} from '../../database/company';
import {getQuotation} from '../../database/quotations';
import type {LocalQuotation} from '../../domain/quotation';
import {renderQuotationPdf} from '../../pdf/renderQuotationPdf';
import type {AppDispatch, AppThunk} from '../../store';
import {getDownloadedPdfDirectory} from '../../sync/cache';
import {requireAccount, type ThunkExtra} from '../session/account';
import {requestSync} from '../sync/syncThunks';

/** Prevents a second caller from rendering a signed PDF that is still being rendered. */
const runExclusively = pLimit(1);

/** Returns the directory of a quotation's signature and signed PDF. */
export function getQuotationDirectory(accountDirectory: string, quotationId: string): string {
  return `${accountDirectory}/quotations/${quotationId}`;
}

/** The name holds `signedAt`, so the PDF of a cleared signature is never used for a later one. */
export function getSignedPdfPath(accountDirectory: string, quotation: LocalQuotation): string {
  const fileName = `${quotation.signedAt?.replace(/\D/g, '')}.pdf`;
  return (
    quotation.pdfPath ?? `${getQuotationDirectory(accountDirectory, quotation.id)}/${fileName}`
  );
}

async function findOrCreatePdf(
  extra: ThunkExtra,
  dispatch: AppDispatch,
  quotationId: string,
): Promise<string | null> {
  const {services} = extra;
  const account = {...requireAccount(extra), services};
  const {db, directory} = account;
  const quotation = await getQuotation(db, quotationId);
  const context = {db, services, company: await getCompany(db)};

  if (quotation.status === 'draft') {
    const previewDirectory = `${directory}/quotations/preview`;
    const path = `${previewDirectory}/${createUuid()}.pdf`;
    await services.files.remove(previewDirectory);
    await renderQuotationPdf(context, quotation, path);
    return path;
  }
  const signedPdfPath = getSignedPdfPath(directory, quotation);
  if (await services.files.exists(signedPdfPath)) {
    return signedPdfPath;
  }
  if (quotation.signaturePath !== null && quotation.pdfUrl === null) {
    await renderQuotationPdf(context, quotation, signedPdfPath);
    // Submit does not wait for the PDF, so the sync that it requested may have found no file.
    if ((await getQuotation(db, quotationId)).status !== 'signed') {
      dispatch(requestSync());
    }
    return signedPdfPath;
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
  return (dispatch, _getState, extra) =>
    runExclusively(() => findOrCreatePdf(extra, dispatch, quotationId));
}
