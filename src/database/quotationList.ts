import {sql} from 'kysely';

import type {LocalQuotation, QuotationStatus} from '../domain/quotation';
import {QUOTATION_STATUSES} from '../domain/quotationStatus';
import {withSearchCondition} from './quotationSearch';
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

export type QuotationTotals = {totalCount: number; draftCount: number};

/** SQLite returns all rows for a negative limit. */
const NO_LIMIT = -1;

/** Lists the newest quotations first. */
export async function listQuotations(
  db: Database,
  {clientId, statuses, search = '', limit = NO_LIMIT}: QuotationFilter,
): Promise<QuotationSummary[]> {
  const rows = await withSearchCondition(db, search, (connection, condition) => {
    let query = connection
      .selectFrom('quotations')
      .select(['id', 'number', 'status', 'ownerId', 'ownerName', 'currency', 'total', 'createdAt'])
      .select(['submitError', sql<string | null>`clientSnapshot ->> 'name'`.as('clientName')])
      .where(condition);
    if (clientId !== undefined) {
      query = query.where('clientId', '=', clientId);
    }
    if (statuses !== undefined) {
      query = query.where('status', 'in', statuses);
    }
    return query.orderBy('createdAt', 'desc').limit(limit).execute();
  });
  return rows.map(({submitError, ...row}) => ({...row, isRefused: submitError !== null}));
}

export async function countQuotations(db: Database, search: string): Promise<QuotationCounts> {
  const rows = await withSearchCondition(db, search, (connection, condition) =>
    connection
      .selectFrom('quotations')
      .select(['status', db.fn.countAll<number>().as('rowCount')])
      .where(condition)
      .groupBy('status')
      .execute(),
  );
  const entries = QUOTATION_STATUSES.map(status => [
    status,
    rows.find(row => row.status === status)?.rowCount ?? 0,
  ]);
  return Object.fromEntries(entries);
}

/** Unlike `countQuotations`, this visits only the drafts: SQLite counts a whole table by page. */
export async function getQuotationTotals(db: Database): Promise<QuotationTotals> {
  const quotationCount = db.selectFrom('quotations').select(db.fn.countAll().as('rowCount'));
  return db
    .selectNoFrom([
      quotationCount.as('totalCount'),
      quotationCount.where('status', '=', 'draft').as('draftCount'),
    ])
    .$castTo<QuotationTotals>()
    .executeTakeFirstOrThrow();
}
