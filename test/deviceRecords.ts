import type {Client, Quotation} from '../src/api/types';
import {parseJson, serializeJson} from '../src/database/columns';
import {saveQuotation, takeNextNumber} from '../src/database/quotations';
import type {Tables} from '../src/database/schema';
import {markClientPending} from '../src/database/unsentWork';
import type {LocalQuotation} from '../src/domain/quotation';
import {createNumberPrefix} from '../src/domain/quotationNumber';
import {upsertServerRow} from '../src/sync/serverRows';
import {buildClient, buildClientNote, buildQuotation, PNG_BASE64} from './factories';
import type {TestDevice} from './TestDevice';

// These functions write what the screens would write, without requesting a sync.

export async function createClient(device: TestDevice, values: Partial<Client> = {}) {
  const client = buildClient(values);
  await upsertServerRow(device.db, 'clients', client);
  await device.db
    .updateTable('clients')
    .set({updatedAt: null})
    .where('id', '=', client.id)
    .execute();
  await markClientPending(device.db, client.id, 'fields');
  return client.id;
}

export async function editClient(
  {db}: TestDevice,
  id: string,
  changes: {name?: string; contact?: string},
) {
  await db.updateTable('clients').set(changes).where('id', '=', id).execute();
  await markClientPending(db, id, 'fields');
}

export async function addClientNote(device: TestDevice, id: string, text: string) {
  const notes = serializeJson([...(await findClient(device, id))!.notes, buildClientNote({text})]);
  await device.db.updateTable('clients').set({notes}).where('id', '=', id).execute();
  await markClientPending(device.db, id, 'notes');
}

export async function findClient({db}: TestDevice, id: string) {
  const row = await db.selectFrom('clients').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? {...row, notes: parseJson(row.notes), hiddenKeys: parseJson(row.hiddenKeys)} : null;
}

export function getPdfContent(quotationId: string) {
  return `%PDF-1.7 ${quotationId}`;
}

/** Stores a signed and queued quotation with its signature and PDF. By default its client is new. */
export async function queueQuotation(device: TestDevice, values: Partial<Quotation> = {}) {
  const {db, directory} = device.account;
  const user = device.store.getState().session.user!;
  const content = buildQuotation({
    clientId: values.clientId ?? (await createClient(device)),
    number: await takeNextNumber(db, createNumberPrefix(user.ownerCode, new Date())),
    ownerId: user.id,
    createdAt: new Date().toISOString(),
    ...values,
  });
  const quotation = {
    ...content,
    status: 'queued',
    statusHistory: [],
    submittedAt: null,
    signatureUrl: null,
    signaturePath: `${directory}/quotations/${content.id}/signature.png`,
    pdfPath: `${directory}/quotations/${content.id}/signed.pdf`,
    submitError: null,
    notices: [],
  } satisfies LocalQuotation;

  await device.services.files.writeBase64(quotation.signaturePath, PNG_BASE64);
  await device.services.files.writeBlob(quotation.pdfPath, new Blob([getPdfContent(content.id)]));
  await saveQuotation(db, quotation);
  return quotation;
}

export async function countRows({db}: TestDevice, tableName: keyof Tables) {
  const query = db.selectFrom(tableName).select(db.fn.countAll<number>().as('rowCount'));
  return (await query.executeTakeFirstOrThrow()).rowCount;
}
