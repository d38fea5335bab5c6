import type {ApiError} from '../api/types';
import {type LocalQuotation, QuotationError} from '../domain/quotation';
import {getNextQuotationNumber} from '../domain/quotationNumber';
import {parseJson, serializeJson} from './columns';
import type {Database, QuotationsTable} from './schema';

/** A quotation with the state of its client on this device. */
export type QuotationDetails = {
  quotation: LocalQuotation;
  /** True for a draft, unless its client was assigned to another user. */
  isEditable: boolean;
  /** The reason for which the server refused the client, which keeps the quotation queued. */
  clientError: ApiError | null;
};

function parseRow(row: QuotationsTable): LocalQuotation {
  return {
    ...row,
    clientSnapshot: row.clientSnapshot && parseJson(row.clientSnapshot),
    submitError: row.submitError && parseJson(row.submitError),
    statusHistory: parseJson(row.statusHistory),
    reviewFlags: parseJson(row.reviewFlags),
    notices: parseJson(row.notices),
    lines: parseJson(row.lines),
  };
}

function serializeRow(quotation: LocalQuotation): QuotationsTable {
  return {
    ...quotation,
    clientSnapshot: quotation.clientSnapshot && serializeJson(quotation.clientSnapshot),
    submitError: quotation.submitError && serializeJson(quotation.submitError),
    statusHistory: serializeJson(quotation.statusHistory),
    reviewFlags: serializeJson(quotation.reviewFlags),
    notices: serializeJson(quotation.notices),
    lines: serializeJson(quotation.lines),
  };
}

export async function findQuotationDetails(
  db: Database,
  quotationId: string,
): Promise<QuotationDetails | null> {
  const row = await db
    .selectFrom('quotations')
    .leftJoin('clients', 'clients.id', 'quotations.clientId')
    .selectAll('quotations')
    .select(['clients.id as storedClientId', 'clients.syncError as clientError'])
    .where('quotations.id', '=', quotationId)
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  const {storedClientId, clientError, ...quotationRow} = row;
  return {
    quotation: parseRow(quotationRow),
    isEditable: row.status === 'draft' && row.clientId === storedClientId,
    clientError: clientError && parseJson(clientError),
  };
}

export async function getQuotation(db: Database, quotationId: string): Promise<LocalQuotation> {
  const details = await findQuotationDetails(db, quotationId);
  if (details === null) {
    throw new QuotationError('invalidStatus', `quotationId=${quotationId} does not exist`);
  }
  return details.quotation;
}

export async function findEditableDraft(
  db: Database,
  quotationId: string,
): Promise<LocalQuotation | null> {
  const details = await findQuotationDetails(db, quotationId);
  return details?.isEditable ? details.quotation : null;
}

export async function getEditableDraft(db: Database, quotationId: string): Promise<LocalQuotation> {
  const draft = await findEditableDraft(db, quotationId);
  if (draft === null) {
    throw new QuotationError(
      'invalidStatus',
      `quotationId=${quotationId} is not an editable draft`,
    );
  }
  return draft;
}

export async function listDraftIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('quotations')
    .select('id')
    .where('status', '=', 'draft')
    .execute();
  return rows.map(row => row.id);
}

export async function saveQuotation(db: Database, quotation: LocalQuotation): Promise<void> {
  const row = serializeRow({...quotation, updatedAt: new Date().toISOString()});
  await db.replaceInto('quotations').values(row).execute();
}

export async function deleteDraft(db: Database, quotationId: string): Promise<void> {
  await db
    .deleteFrom('quotations')
    .where('id', '=', quotationId)
    .where('status', '=', 'draft')
    .execute();
}

/** Returns the next unused number with prefix. Store it in the same transaction. */
export async function takeNextNumber(db: Database, prefix: string): Promise<string> {
  const rows = await db
    .selectFrom('quotations')
    .select('number')
    // The character ":" sorts directly after "9", so this range holds every sequence.
    .where(({between}) => between('number', prefix, `${prefix}:`))
    .execute();
  const usedNumbers = rows.map(row => row.number);
  return getNextQuotationNumber(prefix, usedNumbers);
}
