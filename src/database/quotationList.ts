import {type RawBuilder, sql} from 'kysely';

import type {LocalQuotation, QuotationStatus} from '../domain/quotation';
import {QUOTATION_STATUSES} from '../domain/quotationStatus';
import {normalizeSearchText, parseSearchTerms} from '../domain/searchText';
import type {Database} from './schema';
import {selectValues} from './selectValues';

export type QuotationSummary = Pick<
  LocalQuotation,
  'id' | 'number' | 'status' | 'ownerId' | 'ownerName' | 'currency' | 'total' | 'createdAt'
> & {clientName: string | null; isRefused: boolean};

export type QuotationFilter = {
  clientId?: string;
  statuses?: readonly QuotationStatus[];
  /** Matches both numbers, the client and the salesperson. */
  search?: string;
  limit?: number;
};

export type QuotationCounts = Record<QuotationStatus, number>;

/** SQLite returns all rows for a negative limit. */
const NO_LIMIT = -1;

/** Matches in JavaScript, because SQLite folds neither diacritics nor the case of non-ASCII text. */
async function buildSearchCondition(db: Database, search: string): Promise<RawBuilder<boolean>> {
  const terms = parseSearchTerms(search);
  if (terms.length === 0) {
    return sql`true`;
  }
  const searchableText = sql<string>`concat_ws(' ', number, originalNumber, ownerName,
    clientSnapshot ->> 'name', clientSnapshot ->> 'contact', clients.searchText)`;
  const rows = await db
    .selectFrom('quotations')
    .leftJoin('clients', 'clients.id', 'quotations.clientId')
    .select(['quotations.id', searchableText.as('text')])
    .execute();
  const matchingIds = rows
    .filter(row => {
      const text = normalizeSearchText(row.text);
      return terms.every(term => text.includes(term));
    })
    .map(row => row.id);
  return sql`id IN ${selectValues(matchingIds)}`;
}

/** Lists the newest quotations first. */
export async function listQuotations(
  db: Database,
  {clientId, statuses, search = '', limit = NO_LIMIT}: QuotationFilter,
): Promise<QuotationSummary[]> {
  let query = db
    .selectFrom('quotations')
    .select(['id', 'number', 'status', 'ownerId', 'ownerName', 'currency', 'total', 'createdAt'])
    .select(['submitError', sql<string | null>`clientSnapshot ->> 'name'`.as('clientName')])
    .where(await buildSearchCondition(db, search));
  if (clientId !== undefined) {
    query = query.where('clientId', '=', clientId);
  }
  if (statuses !== undefined) {
    query = query.where('status', 'in', statuses);
  }
  const rows = await query.orderBy('createdAt', 'desc').limit(limit).execute();
  return rows.map(({submitError, ...row}) => ({...row, isRefused: submitError !== null}));
}

export async function countQuotations(db: Database, search: string): Promise<QuotationCounts> {
  const rows = await db
    .selectFrom('quotations')
    .select(['status', db.fn.countAll<number>().as('rowCount')])
    .where(await buildSearchCondition(db, search))
    .groupBy('status')
    .execute();
  const entries = QUOTATION_STATUSES.map(status => [
    status,
    rows.find(row => row.status === status)?.rowCount ?? 0,
  ]);
  return Object.fromEntries(entries);
}
