import {type LocalQuotation, QuotationError, type QuotationStatus} from './quotation';

/** A refused quotation has the status `signed`. */
export const UNSENT_STATUSES: readonly QuotationStatus[] = ['signed', 'queued'];

export const QUOTATION_STATUSES: readonly QuotationStatus[] = [
  'draft',
  ...UNSENT_STATUSES,
  'submitted',
  'accepted',
  'shipped',
  'rejected',
];

type SigningBlocker = 'noLines' | 'blockedLines' | 'noClient';

type Signature = {signerName: string; signaturePath: string; signedAt: string};

type Submission = {copyRecipientEmail: string | null; pdfPath: string};

function assertStatus(quotation: LocalQuotation, expectedStatus: QuotationStatus): void {
  if (quotation.status !== expectedStatus) {
    throw new QuotationError(
      'invalidStatus',
      `status of quotationId=${quotation.id} must be ${expectedStatus}, got ${quotation.status}`,
    );
  }
}

export function findSigningBlocker(draft: LocalQuotation): SigningBlocker | null {
  if (draft.lines.length === 0) {
    return 'noLines';
  }
  if (draft.lines.some(line => line.blockedReason)) {
    return 'blockedLines';
  }
  return draft.clientId === null ? 'noClient' : null;
}

export function signDraft(draft: LocalQuotation, signature: Signature): LocalQuotation {
  assertStatus(draft, 'draft');
  const blocker = findSigningBlocker(draft);
  if (blocker !== null) {
    throw new QuotationError('invalidStatus', `quotationId=${draft.id} has blocker=${blocker}`);
  }
  return {
    ...draft,
    ...signature,
    status: 'signed',
    lines: draft.lines.map(line => ({...line, catalogState: undefined})),
    notices: [],
  };
}

/** Returns a signed quotation to draft, without its signature and PDF. */
export function clearSignature(quotation: LocalQuotation): LocalQuotation {
  assertStatus(quotation, 'signed');
  return {
    ...quotation,
    status: 'draft',
    signerName: null,
    signedAt: null,
    signaturePath: null,
    pdfPath: null,
    copyRecipientEmail: null,
    submitError: null,
  };
}

export function queueQuotation(quotation: LocalQuotation, submission: Submission): LocalQuotation {
  assertStatus(quotation, 'signed');
  return {...quotation, ...submission, status: 'queued', submitError: null};
}
