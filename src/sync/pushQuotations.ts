import type {NotNull} from 'kysely';

import {calculateUploadTimeoutMs} from '../api/http';
import {getRefusal, hasErrorCode, RequestError} from '../api/RequestError';
import type {ApiError, Quotation, QuotationSubmission} from '../api/types';
import {parseJson, serializeJson} from '../database/columns';
import {takeNextNumber} from '../database/quotations';
import type {Database} from '../database/schema';
import {getNumberPrefix} from '../domain/quotationNumber';
import {reportFailure, type SyncFailure} from './failures';
import type {PushReport} from './PushReport';
import {upsertServerRow} from './serverRows';
import type {SyncContext} from './SyncContext';

type QuotationReference = Pick<Quotation, 'id' | 'number'>;

function describeRefusal({id, number}: QuotationReference, error: ApiError): SyncFailure {
  return {kind: 'quotation', id, name: number, reason: error.code, isRefused: true};
}

async function loadSubmission(
  {db, services}: SyncContext,
  quotationId: string,
): Promise<QuotationSubmission> {
  const {signaturePath, ...row} = await db
    .selectFrom('quotations')
    .select(['id', 'number', 'originalNumber', 'clientId', 'clientSnapshot', 'createdAt'])
    .select(['currency', 'lines', 'orderDiscountPct', 'subtotal', 'total'])
    .select(['notes', 'terms', 'validUntil', 'pdfLanguage', 'copyRecipientEmail'])
    .select(['signerName', 'signedAt', 'signaturePath'])
    .where('id', '=', quotationId)
    .$narrowType<
      Record<'clientId' | 'clientSnapshot' | 'signerName' | 'signedAt' | 'signaturePath', NotNull>
    >()
    .executeTakeFirstOrThrow();

  return {
    ...row,
    clientSnapshot: parseJson(row.clientSnapshot),
    lines: parseJson(row.lines),
    signaturePng: await services.files.readBase64(signaturePath),
  };
}

/** Takes the next sequence, and keeps the number that the client saw in `originalNumber`. */
function renumberQuotation(db: Database, submission: QuotationSubmission): Promise<void> {
  return db.transaction().execute(async transaction => {
    const number = await takeNextNumber(transaction, getNumberPrefix(submission.number));
    await transaction
      .updateTable('quotations')
      .set({
        number,
        originalNumber: submission.originalNumber ?? submission.number,
      })
      .where('id', '=', submission.id)
      .execute();
  });
}

/** Returns the stored record. The id is the idempotency key, so a repeat stores nothing new. */
async function sendQuotation(context: SyncContext, quotationId: string): Promise<Quotation> {
  const body = await loadSubmission(context, quotationId);
  try {
    const quotation = await context.api.sendRequest(
      client => client.POST('/quotations', {body}),
      context.signal,
      calculateUploadTimeoutMs(JSON.stringify(body).length),
    );
    if (quotation.id !== quotationId) {
      throw new RequestError('invalid_response');
    }
    return quotation;
  } catch (error) {
    if (!hasErrorCode(error, 'number_taken')) {
      throw error;
    }
    await renumberQuotation(context.db, body);
    return sendQuotation(context, quotationId);
  }
}

async function pushQuotation(
  context: SyncContext,
  report: PushReport,
  quotation: QuotationReference,
): Promise<void> {
  const {db, listener, services} = context;
  try {
    await upsertServerRow(db, 'quotations', await sendQuotation(context, quotation.id));
    report.addSent('quotations');
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal === null) {
      report.handleError({kind: 'quotation', id: quotation.id, name: quotation.number}, error);
      return;
    }
    await db
      .updateTable('quotations')
      .set({status: 'signed', submitError: serializeJson(refusal)})
      .where('id', '=', quotation.id)
      .execute();
    report.addFailure(describeRefusal(quotation, refusal));
    reportFailure(services.crashReporter, 'push.quotation', error);
  } finally {
    await listener.onTablesChange(['quotations']);
  }
}

/** Lists the quotations that an earlier sync returned to `signed`. Only the user queues them again. */
export async function listRefusedQuotations(db: Database): Promise<SyncFailure[]> {
  const rows = await db
    .selectFrom('quotations')
    .select(['id', 'number', 'submitError'])
    .where('status', '=', 'signed')
    .execute();
  return rows.flatMap(row =>
    row.submitError === null ? [] : [describeRefusal(row, parseJson(row.submitError))],
  );
}

/** Submits the queued quotations, oldest first. One waits while the server lacks its client. */
export async function pushQuotations(
  context: SyncContext,
  report: PushReport,
  isIncluded: (quotationId: string) => boolean,
): Promise<void> {
  const quotations = await context.db
    .selectFrom('quotations')
    .leftJoin('clients', join =>
      join.onRef('clients.id', '=', 'quotations.clientId').on('clients.updatedAt', 'is', null),
    )
    .select(['quotations.id', 'quotations.number', 'clients.id as unsentClientId'])
    .where('status', '=', 'queued')
    .orderBy('quotations.createdAt')
    .execute();

  for (const {id, number, unsentClientId} of quotations.filter(row => isIncluded(row.id))) {
    if (unsentClientId === null) {
      await pushQuotation(context, report, {id, number});
    } else if (report.findClientFailure(unsentClientId)) {
      report.addFailure({kind: 'quotation', id, name: number, reason: 'client_not_found'});
    }
  }
}
