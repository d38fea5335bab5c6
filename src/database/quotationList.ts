import {sql} from 'kysely';

import type {LocalQuotation, QuotationStatus} from '../domain/quotation';
import {QUOTATION_STATUSES} from '../domain/quotationStatus';
import {buildSearchCondition} from './quotationSearch';
import type {Database} from './schema';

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
