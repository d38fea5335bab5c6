import {getEditableDraft, getQuotation, saveQuotation} from '../../database/quotations';
import type {LocalQuotation} from '../../domain/quotation';
import {clearSignature, queueQuotation, signDraft} from '../../domain/quotationStatus';
import type {Stroke} from '../../domain/signature';
import {cartClosed} from '../cart/cartSlice';
import {attachClient, refreshDraft} from '../cart/draftOperations';
import {type AccountContext, localApi, withAccount} from '../localApi';
import {requestSync} from '../sync/syncThunks';
import {encodeSignaturePng} from './encodeSignaturePng';
import {getQuotationDirectory, prepareQuotationPdf} from './quotationPdf';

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
  await context.db.transaction().execute(async db => {
    await getEditableDraft(db, draft.id);
    // The snapshot is taken again, because a sync may have hidden one of the client's fields.
    const currentDraft = await attachClient({...context, db}, draft, draft.clientId);
    const signedAt = new Date().toISOString();
    await saveQuotation(db, signDraft(currentDraft, {signerName, signaturePath, signedAt}));
    await context.services.files.writeBase64(signaturePath, signaturePng);
  });
  context.dispatch(cartClosed());
}

async function reopenQuotation(context: AccountContext, quotationId: string): Promise<void> {
  await context.db.transaction().execute(async db => {
    await saveQuotation(db, clearSignature(await getQuotation(db, quotationId)));
    await refreshDraft({...context, db}, quotationId);
  });
  await context.services.files.remove(getQuotationDirectory(context.directory, quotationId));
}

async function submitQuotation(context: AccountContext, request: SubmissionRequest): Promise<void> {
  await context.dispatch(prepareQuotationPdf(request.quotationId));
  await context.db.transaction().execute(async db => {
    const quotation = await getQuotation(db, request.quotationId);
    await saveQuotation(db, queueQuotation(quotation, request.copyRecipientEmail));
  });
  context.dispatch(requestSync());
}

export const signingApi = localApi.injectEndpoints({
  endpoints: builder => ({
    signQuotation: builder.mutation<void, SigningRequest>({
      queryFn: withAccount(signQuotation),
      invalidatesTags: ['quotations'],
    }),
    reopenQuotation: builder.mutation<void, string>({
      queryFn: withAccount(reopenQuotation),
      invalidatesTags: ['quotations'],
    }),
    submitQuotation: builder.mutation<void, SubmissionRequest>({
      queryFn: withAccount(submitQuotation),
      invalidatesTags: ['quotations'],
    }),
  }),
});
