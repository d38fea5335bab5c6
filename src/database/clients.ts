import type {Selectable} from 'kysely';
import {v7 as createUuid} from 'uuid';

import type {ApiError, Client, ClientFieldDef, ClientNote, User} from '../api/types';
import {
  applyClientEdit,
  type ClientEdit,
  type ClientValues,
  NEW_CLIENT_VALUES,
  overwritesNewerValue,
} from '../domain/client';
import {createClientSnapshot} from '../domain/clientFields';
import {parseJson, serializeJson, toSqlBoolean} from './columns';
import type {ClientsTable, ClientSyncState, Database} from './schema';
import {markClientPending, wasClientSent} from './unsentWork';

/** As `baseUpdatedAt`, this is older than every version on the server. */
const EPOCH = new Date(0).toISOString();

export type LocalClient = ClientValues &
  Pick<Client, 'id' | 'notes'> & {
    /** The server's version, or null before its first acknowledgement. */
    updatedAt: string | null;
    syncState: ClientSyncState;
    syncError: ApiError | null;
    /** True when the client was never sent and has only drafts, so that Delete removes it. */
    isRemovable: boolean;
  };

export type ClientSummary = Pick<
  LocalClient,
  'id' | 'name' | 'contact' | 'important' | 'active' | 'searchText' | 'syncState'
>;

/** What the user edits and a push sends. */
export function parseClientContent(
  row: Selectable<ClientsTable>,
): Omit<ClientValues, 'searchText'> & Pick<Client, 'id' | 'notes'> {
  return {
    id: row.id,
    name: row.name,
    contact: row.contact,
    important: row.important === 1,
    active: row.active === 1,
    custom: parseJson(row.custom),
    hiddenKeys: parseJson(row.hiddenKeys),
    notes: parseJson(row.notes),
  };
}

function toColumns(values: ClientValues) {
  return {
    ...values,
    important: toSqlBoolean(values.important),
    active: toSqlBoolean(values.active),
    custom: serializeJson(values.custom),
    hiddenKeys: serializeJson(values.hiddenKeys),
  };
}

/** Lists important clients first, then by name in the collation of `language`. */
export async function listClients(db: Database, language: string): Promise<ClientSummary[]> {
  const rows = await db
    .selectFrom('clients')
    .select(['id', 'name', 'contact', 'important', 'active', 'searchText', 'syncState'])
    .execute();
  const collator = new Intl.Collator(language);
  return rows
    .sort((a, b) => b.important - a.important || collator.compare(a.name, b.name))
    .map(row => ({...row, important: row.important === 1, active: row.active === 1}));
}

export async function countActiveClients(db: Database): Promise<number> {
  const {rowCount} = await db
    .selectFrom('clients')
    .select(db.fn.countAll<number>().as('rowCount'))
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Returns null for a client that was deleted or reassigned. */
export async function findClient(db: Database, clientId: string): Promise<LocalClient | null> {
  const row = await db
    .selectFrom('clients')
    .selectAll()
    .select(({exists, selectFrom}) =>
      exists(
        selectFrom('quotations')
          .select('quotations.id')
          .where('clientId', '=', clientId)
          .where('status', '!=', 'draft'),
      ).as('hasSignedQuotation'),
    )
    .where('id', '=', clientId)
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  return {
    ...parseClientContent(row),
    searchText: row.searchText,
    updatedAt: row.updatedAt,
    syncState: row.syncState,
    syncError: row.syncError && parseJson(row.syncError),
    isRemovable: !wasClientSent(row) && !row.hasSignedQuotation,
  };
}

async function getClient(db: Database, clientId: string): Promise<LocalClient> {
  const client = await findClient(db, clientId);
  if (client === null) {
    throw new Error(`clientId=${clientId} is not on this device`);
  }
  return client;
}

/** Returns the new client's id. Like every write below, it expects a transaction. */
export async function insertClient(db: Database, owner: User, edit: ClientEdit): Promise<string> {
  const id = createUuid();
  await db
    .insertInto('clients')
    .values({
      ...toColumns(applyClientEdit(NEW_CLIENT_VALUES, edit)),
      id,
      companyId: owner.companyId,
      ownerId: owner.id,
      notes: serializeJson<ClientNote[]>([]),
    })
    .execute();
  await markClientPending(db, id, 'fields');
  return id;
}

/** Also renews the snapshot in the client's drafts, so that none prints a newly hidden field. */
export async function updateClient(
  db: Database,
  clientId: string,
  edit: ClientEdit,
  definitions: ClientFieldDef[],
): Promise<void> {
  const values = applyClientEdit(await getClient(db, clientId), edit);
  await db.updateTable('clients').set(toColumns(values)).where('id', '=', clientId).execute();
  await markClientPending(db, clientId, 'fields');
  await db
    .updateTable('quotations')
    .set({clientSnapshot: serializeJson(createClientSnapshot(values, definitions))})
    .where('clientId', '=', clientId)
    .where('status', '=', 'draft')
    .execute();
}

/**
 * Call it before `updateClient` for an edit that started from `base`. If a pull has since changed
 * a value that the edit replaces, the push carries the version of `base` and becomes a conflict copy.
 */
export async function restoreBaseOnConflict(
  db: Database,
  base: LocalClient,
  edit: ClientEdit,
): Promise<void> {
  if (overwritesNewerValue(base, await getClient(db, base.id), edit)) {
    const updatedAt = base.updatedAt ?? EPOCH;
    await db.updateTable('clients').set({updatedAt}).where('id', '=', base.id).execute();
  }
}

export async function appendVisitNote(
  db: Database,
  clientId: string,
  content: Pick<ClientNote, 'text' | 'authorName'>,
): Promise<void> {
  const {notes} = await getClient(db, clientId);
  const note: ClientNote = {
    ...content,
    id: createUuid(),
    kind: 'visit',
    fieldValues: null,
    createdAt: new Date().toISOString(),
  };
  await db
    .updateTable('clients')
    .set({notes: serializeJson([...notes, note])})
    .where('id', '=', clientId)
    .execute();
  await markClientPending(db, clientId, 'notes');
}

/** Removes a removable client, whose drafts lose their client. Any other is marked inactive. */
export async function deleteClient(
  db: Database,
  clientId: string,
): Promise<'removed' | 'deactivated'> {
  const {isRemovable} = await getClient(db, clientId);
  if (!isRemovable) {
    await db.updateTable('clients').set({active: 0}).where('id', '=', clientId).execute();
    await markClientPending(db, clientId, 'fields');
    return 'deactivated';
  }
  await db
    .updateTable('quotations')
    .set({clientId: null, clientSnapshot: null})
    .where('clientId', '=', clientId)
    .execute();
  await db.deleteFrom('clients').where('id', '=', clientId).execute();
  return 'removed';
}
