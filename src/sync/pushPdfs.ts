import type {NotNull} from 'kysely';

import {hasErrorCode} from '../api/RequestError';
import {uploadQuotationPdf} from '../api/transfers';
import {selectUnsentPdfs} from '../database/unsentWork';
import type {PushReport} from './PushReport';
import {upsertServerRow} from './serverRows';
import type {SyncContext} from './SyncContext';

type UnsentPdf = {quotationId: string; number: string; path: string; byteCount: number};

/** Smallest first, so that a PDF that is too large for the connection delays no other. */
async function listUnsentPdfs({db, services}: SyncContext): Promise<UnsentPdf[]> {
  const rows = await selectUnsentPdfs(db)
    .select(['id as quotationId', 'number', 'pdfPath as path'])
    .$narrowType<{path: NotNull}>()
    .execute();
  const pdfs = await Promise.all(
    rows.map(async row => ({...row, byteCount: await services.files.getByteCount(row.path)})),
  );
  // A PDF that is not printed yet has no file.
  return pdfs
    .filter(pdf => pdf.byteCount > 0)
    .sort((first, second) => first.byteCount - second.byteCount);
}

/** Uploads the signed PDFs of submitted quotations. */
export async function pushPdfs(
  context: SyncContext,
  report: PushReport,
  isIncluded: (quotationId: string) => boolean,
): Promise<void> {
  const pdfs = await listUnsentPdfs(context);
  for (const pdf of pdfs.filter(({quotationId}) => isIncluded(quotationId))) {
    try {
      const quotation = await uploadQuotationPdf(context, pdf, context.signal);
      await upsertServerRow(context.db, 'quotations', quotation);
      report.addSent('pdfs');
      await context.listener.onTablesChange(['quotations']);
    } catch (error) {
      const item = {kind: 'pdf', id: pdf.quotationId, name: pdf.number} as const;
      if (hasErrorCode(error, 'network')) {
        // A proxy that refuses a large body drops the connection. The pull must still run.
        report.addFailure({...item, reason: 'network'});
        return;
      }
      report.handleError(item, error);
    }
  }
}
