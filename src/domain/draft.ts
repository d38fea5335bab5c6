import {addDays} from 'date-fns';

import type {Company, User} from '../api/types';
import {formatCalendarDate} from './calendarDate';
import {hasLineDiscount, isValidDiscountPct, isZero, NO_DISCOUNT} from './discounts';
import {
  type CatalogSnapshot,
  listCatalogNotices,
  listEditNotices,
  mapLines,
  priceLine,
  replaceLines,
} from './draftPricing';
import {type LocalQuotation, QuotationError} from './quotation';

type DraftOptions = Pick<LocalQuotation, 'id' | 'number' | 'currency' | 'pdfLanguage'> & {
  company: Company;
  user: User;
  now: Date;
};

function getDefaultValidUntil(company: Company, now: Date): string {
  return formatCalendarDate(addDays(now, company.quotationValidDays));
}

export function createDraft({company, user, now, ...fields}: DraftOptions): LocalQuotation {
  return {
    ...fields,
    status: 'draft',
    ownerId: user.id,
    ownerName: user.name,
    clientId: null,
    clientSnapshot: null,
    lines: [],
    orderDiscountPct: '0',
    subtotal: '0.00',
    total: '0.00',
    notes: '',
    terms: company.quotationTerms,
    validUntil: getDefaultValidUntil(company, now),
    notices: [],
    signerName: null,
    signedAt: null,
    signaturePath: null,
    signatureUrl: null,
    pdfPath: null,
    pdfUrl: null,
    copyRecipientEmail: null,
    originalNumber: null,
    submitError: null,
    submittedAt: null,
    statusHistory: [],
    reviewFlags: [],
    rejectionReason: null,
    trackingNumber: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

function hasDiscount(quotation: LocalQuotation): boolean {
  return !isZero(quotation.orderDiscountPct) || quotation.lines.some(hasLineDiscount);
}

export function setOrderDiscount(draft: LocalQuotation, orderDiscountPct: string): LocalQuotation {
  if (!isValidDiscountPct(orderDiscountPct)) {
    throw new QuotationError(
      'invalidDiscount',
      `orderDiscountPct must be from 0 to 100 with up to 2 decimals, got ${orderDiscountPct}`,
    );
  }
  return replaceLines({...draft, orderDiscountPct}, draft.lines);
}

/** Reprices every line in currency. Agreed prices and price notices belong to the old currency. */
export function changeCurrency(
  draft: LocalQuotation,
  currency: string,
  catalog: CatalogSnapshot,
): LocalQuotation {
  if (currency === draft.currency) {
    return draft;
  }
  const notices = draft.notices.filter(notice => notice.type !== 'priceChanged');
  return mapLines(
    {...draft, currency, notices},
    line => priceLine({...line, agreedUnitPrice: null}, currency, catalog),
    listEditNotices,
  );
}

function resetDiscounts(draft: LocalQuotation): LocalQuotation {
  return {
    ...draft,
    orderDiscountPct: '0',
    lines: draft.lines.map(line => ({...line, ...NO_DISCOUNT})),
    notices: [...draft.notices, {type: 'discountsReset'}],
  };
}

function extendValidity(draft: LocalQuotation, validUntil: string): LocalQuotation {
  return {...draft, validUntil, notices: [...draft.notices, {type: 'validityExtended'}]};
}

/** Applies the current catalog, discount permission and date, with a notice for each change. */
export function repriceDraft(
  storedDraft: LocalQuotation,
  company: Company,
  catalog: CatalogSnapshot,
): LocalQuotation {
  let draft = storedDraft;
  if (!company.allowDiscountEdit && hasDiscount(draft)) {
    draft = resetDiscounts(draft);
  }
  if (draft.validUntil < formatCalendarDate(catalog.pricedAt)) {
    draft = extendValidity(draft, getDefaultValidUntil(company, catalog.pricedAt));
  }
  return mapLines(draft, line => priceLine(line, draft.currency, catalog), listCatalogNotices);
}

/** Copies the order in source into emptyDraft at the prices in catalog. */
export function copyIntoDraft(
  emptyDraft: LocalQuotation,
  source: LocalQuotation,
  company: Company,
  catalog: CatalogSnapshot,
): LocalQuotation {
  const {currency, lines, orderDiscountPct, notes, terms, pdfLanguage} = source;
  const draft = {...emptyDraft, currency, lines, orderDiscountPct, notes, terms, pdfLanguage};
  return repriceDraft(draft, company, catalog);
}

export function resolveDefaultCurrency(company: Company, preferredCurrency: string | null): string {
  const offeredCurrency = company.currencies.find(currency => currency === preferredCurrency);
  return offeredCurrency ?? company.baseCurrency;
}
