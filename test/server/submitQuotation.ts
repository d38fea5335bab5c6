import Big from 'big.js';

import type {QuotationSubmission, User} from '../../src/api/types';
import {calculateLineTotal, calculateOrderTotals} from '../../src/domain/pricing';
import {buildQuotation} from '../support/factories';
import {HttpError} from './HttpError';
import type {ServerData, StoredFile} from './ServerData';

function hasDiscount({lines, orderDiscountPct}: QuotationSubmission) {
  return (
    Number(orderDiscountPct) !== 0 ||
    lines.some(line => Number(line.lineDiscountPct) !== 0 || line.agreedUnitPrice !== null)
  );
}

function validateSubmission(data: ServerData, submission: QuotationSubmission, user: User) {
  const {lines, orderDiscountPct} = submission;
  if (hasDiscount(submission) && !data.getRow('company', user.companyId).allowDiscountEdit) {
    throw new HttpError(422, 'discount_not_allowed');
  }
  const {subtotal, total} = calculateOrderTotals(lines.map(calculateLineTotal), orderDiscountPct);
  if (!new Big(subtotal).eq(submission.subtotal) || !new Big(total).eq(submission.total)) {
    throw new HttpError(422, 'totals_mismatch');
  }
  if (!data.hasOwnedClient(user.id, submission.clientId)) {
    throw new HttpError(422, 'client_not_found');
  }
  if (lines.some(line => data.findRow('skus', line.skuId) === undefined)) {
    throw new HttpError(422, 'sku_not_found');
  }
  if (data.listRows('quotations').some(quotation => quotation.number === submission.number)) {
    throw new HttpError(409, 'number_taken');
  }
}

export function submitQuotation(data: ServerData, submission: QuotationSubmission, user: User) {
  const storedQuotation = data.findRow('quotations', submission.id);
  if (storedQuotation !== undefined) {
    return storedQuotation;
  }
  validateSubmission(data, submission, user);

  const {signaturePng, ...content} = submission;
  const quotation = buildQuotation({
    ...content,
    ownerId: user.id,
    ownerName: user.name,
    submittedAt: new Date().toISOString(),
  });
  const bytes = Buffer.from(signaturePng, 'base64');
  data.files.set(quotation.signatureUrl, {contentType: 'image/png', bytes});
  return data.saveRow('quotations', quotation);
}

/** Keeps the first upload. */
export function attachPdf(
  data: ServerData,
  quotationId: string,
  bytes: StoredFile['bytes'],
  user: User,
) {
  const quotation = data.findRow('quotations', quotationId);
  if (quotation?.ownerId !== user.id) {
    throw new HttpError(404, 'not_found');
  }
  if (Buffer.from(bytes.subarray(0, 5)).toString() !== '%PDF-') {
    throw new HttpError(422, 'unsupported_file');
  }
  if (quotation.pdfUrl !== null) {
    return quotation;
  }
  const pdfUrl = `/quotations/${quotationId}/pdf`;
  data.files.set(pdfUrl, {contentType: 'application/pdf', bytes});
  return data.updateRow('quotations', quotationId, {pdfUrl});
}
