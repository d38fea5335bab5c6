import type {Selectable} from 'kysely';
import {v7 as createUuid} from 'uuid';

import type {ApiError, ClientMutation, ClientPushResult} from '../api/types';
import {parseClientContent} from '../database/clients';
import {parseJson, serializeJson} from '../database/columns';
import type {ClientsTable, Database} from '../database/schema';
import {markClientPending} from '../database/unsentWork';
import {removeServerRows, upsertServerRow} from './serverRows';

function createMutation(row: Selectable<ClientsTable>): ClientMutation {
  return {
    ...parseClientContent(row),
    mutationId: createUuid(),
    baseUpdatedAt: row.updatedAt,
    notesOnly: row.pendingEdit === 'notes',
  };
}

/**
 * Returns one mutation for each unsent client. A mutation is stored before it is sent, so that it
 * can be sent again unchanged. An edit made in the meantime waits in `pendingEdit`.
 */
export function prepareClientMutations(db: Database): Promise<ClientMutation[]> {
  return db.transaction().execute(async transaction => {
    const rows = await transaction
      .selectFrom('clients')
      .selectAll()
      .where('syncState', 'in', ['pending', 'error'])
      .execute();

    const mutations = [];
    for (const row of rows) {
      const mutation = row.mutation ?? serializeJson(createMutation(row));
      if (row.mutation === null) {
        await transaction
          .updateTable('clients')
          .set({mutation, pendingEdit: null})
          .where('id', '=', row.id)
          .execute();
      }
      mutations.push(parseJson(mutation));
    }
    return mutations;
  });
}

/** The server stored nothing, so the mutation becomes a pending edit again. */
export async function rejectClientMutation(
  transaction: Database,
  mutation: ClientMutation,
  error: ApiError,
): Promise<void> {
  await markClientPending(transaction, mutation.id, mutation.notesOnly ? 'notes' : 'fields');
  await transaction
    .updateTable('clients')
    .set({mutation: null, syncError: serializeJson(error)})
    .where('id', '=', mutation.id)
    .execute();
}

/** The server has applied the mutation, or has kept it as a conflict copy. */
export async function acknowledgeClientMutation(
  transaction: Database,
  mutation: ClientMutation,
  result: ClientPushResult,
): Promise<void> {
  // This is the base of a later edit. The current row's `updatedAt` would let that edit overwrite
  // a version that the user has never seen.
  const updatedAt = result.appliedUpdatedAt ?? mutation.baseUpdatedAt;
  await transaction
    .updateTable('clients')
    .set({mutation: null, syncError: null, updatedAt})
    .where('id', '=', mutation.id)
    .execute();

  // Neither statement touches a row that has a later edit.
  if (result.client === null) {
    await removeServerRows(transaction, 'clients', [mutation.id]);
  } else {
    await upsertServerRow(transaction, 'clients', result.client);
  }
}

export async function hasLaterClientEdits(db: Database): Promise<boolean> {
  const row = await db
    .selectFrom('clients')
    .select('id')
    .where('syncState', '=', 'pending')
    .where('mutation', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
