import {getEditableDraft, getQuotation, saveQuotation} from '../../database/quotations';
import type {LocalQuotation} from '../../domain/quotation';
import {clearSignature, queueQuotation, signDraft} from '../../domain/quotationStatus';
import type {Stroke} from '../../domain/signature';
import {closeCart} from '../cart/cartSlice';
import {attachClient, refreshDraft} from '../cart/draftOperations';
import {type AccountContext, localApi, runInTransaction, withAccount} from '../localApi';
import {requestSync} from '../sync/syncThunks';
import {encodeSignaturePng} from './encodeSignaturePng';
import {getQuotationDirectory, getSignedPdfPath} from './quotationPdf';

type SigningRequest = {
  /** The draft as the client saw it. */
  draft: LocalQuotation;
  signerName: string;
  strokes: readonly Stroke[];
};

export type SubmissionRequest = {quotationId: string; copyRecipientEmail: string | null};

async function signQuotation(context: AccountContext, request: SigningRequest): Promise<void> {
  const {draft, signerName, strokes} = request;
  const signaturePng = encodeSignaturePng(strokes);
  const signaturePath = `${getQuotationDirectory(context.directory, draft.id)}/signature.png`;
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    await getEditableDraft(db, draft.id);
    // The snapshot is taken again, because a sync may have hidden one of the client's fields.
    const currentDraft = await attachClient(transaction, draft, draft.clientId);
    const signedAt = new Date().toISOString();
    await saveQuotation(db, signDraft(currentDraft, {signerName, signaturePath, signedAt}));
    await context.services.files.writeBase64(signaturePath, signaturePng);
  });
  context.dispatch(closeCart());
}

async function reopenQuotation(context: AccountContext, quotationId: string): Promise<void> {
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    await saveQuotation(db, clearSignature(await getQuotation(db, quotationId)));
    // The draft of a reassigned client could not be signed again, so this rolls the change back.
    await getEditableDraft(db, quotationId);
    await refreshDraft(transaction, quotationId);
  });
  await context.services.files.remove(getQuotationDirectory(context.directory, quotationId));
}

async function submitQuotation(context: AccountContext, request: SubmissionRequest): Promise<void> {
  const {quotationId, copyRecipientEmail} = request;
  await runInTransaction(context, async ({db}) => {
    const quotation = await getQuotation(db, quotationId);
    const pdfPath = getSignedPdfPath(context.directory, quotation);
    await saveQuotation(db, queueQuotation(quotation, {copyRecipientEmail, pdfPath}));
  });
  context.dispatch(requestSync());
}

export const signingApi = localApi.injectEndpoints({
  endpoints: build => ({
    signQuotation: build.mutation<void, SigningRequest>({
      queryFn: withAccount(signQuotation),
      invalidatesTags: ['quotations'],
    }),
    reopenQuotation: build.mutation<void, string>({
      queryFn: withAccount(reopenQuotation),
      invalidatesTags: ['quotations'],
    }),
    submitQuotation: build.mutation<void, SubmissionRequest>({
      queryFn: withAccount(submitQuotation),
      invalidatesTags: ['quotations'],
    }),
  }),
});
