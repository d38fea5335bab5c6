import type {Quotation} from '../../src/api/types';
import {appendVisitNote, insertClient, updateClient} from '../../src/database/clients';
import {saveQuotation, takeNextNumber} from '../../src/database/quotations';
import type {Tables} from '../../src/database/schema';
import type {ClientEdit} from '../../src/domain/client';
import type {LocalQuotation} from '../../src/domain/quotation';
import {createNumberPrefix} from '../../src/domain/quotationNumber';
import {buildQuotation, PNG_BASE64} from './factories';
import type {TestDevice} from './TestDevice';

// These functions write what the screens would write, without requesting a sync.

export function createClient({db, store}: TestDevice, edit: ClientEdit = {}) {
  return insertClient(db, store.getState().session.user!, {name: 'Harbor Hotel', ...edit});
}

export function editClient({db, store}: TestDevice, clientId: string, edit: ClientEdit) {
  return updateClient(db, clientId, edit, store.getState().session.company!.clientFieldDefs);
}

export function addClientNote({db}: TestDevice, clientId: string, text: string) {
  return appendVisitNote(db, clientId, {text, authorName: 'Lin Wei'});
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
