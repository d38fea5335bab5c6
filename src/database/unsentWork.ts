import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';

import {UNSENT_STATUSES} from '../domain/quotationStatus';
import type {ClientsTable, Database, Tables} from './schema';

export type UnsentCounts = {
  clients: number;
  /** Signed, queued and refused quotations. */
  quotations: number;
  /** Signed PDFs of submitted quotations. */
  pdfs: number;
};

/**
 * Queues a client for the next push. Call it in the transaction that inserts or updates the row.
 * An `edit` of `notes` only appended a note, and therefore never conflicts.
 */
export async function markClientPending(
  db: Database,
  clientId: string,
  edit: 'fields' | 'notes',
): Promise<void> {
  await db
    .updateTable('clients')
    .set({
      pendingEdit: edit === 'fields' ? edit : sql`coalesce(pendingEdit, ${edit})`,
      syncError: null,
    })
    .where('id', '=', clientId)
    .execute();
}

/** True if the server may have the client, which includes a push whose response was lost. */
export function wasClientSent(
  row: Pick<Selectable<ClientsTable>, 'updatedAt' | 'mutation'>,
): boolean {
  return row.updatedAt !== null || row.mutation !== null;
}

export function selectUnsentPdfs(db: Database): SelectQueryBuilder<Tables, 'quotations', object> {
  return db
    .selectFrom('quotations')
    .where('submittedAt', 'is not', null)
    .where('pdfPath', 'is not', null)
    .where('pdfUrl', 'is', null);
}

export async function countUnsentWork(db: Database): Promise<UnsentCounts> {
  const rowCount = db.fn.countAll<number>().as('rowCount');
  const clients = db.selectFrom('clients').where('syncState', 'in', ['pending', 'error']);
  const quotations = db.selectFrom('quotations').where('status', 'in', UNSENT_STATUSES);
  return db
    .selectNoFrom([
      clients.select(rowCount).as('clients'),
      quotations.select(rowCount).as('quotations'),
      selectUnsentPdfs(db).select(rowCount).as('pdfs'),
    ])
    .$castTo<UnsentCounts>()
    .executeTakeFirstOrThrow();
}
