import {v7 as createUuid} from 'uuid';

import type {Product, Promotion, QuoteLine, Sku} from '../../src/api/types';
import {createDraft} from '../../src/domain/draft';
import {type SkuDetails, type CatalogSnapshot, replaceLines} from '../../src/domain/draftPricing';
import type {LocalQuotation} from '../../src/domain/quotation';
import {buildCompany, buildProduct, buildQuoteLine, buildSku, buildUser} from './factories';

const PRICED_AT = new Date('2027-03-15T12:00:00');

export function buildCatalogEntry(
  sku: Partial<Sku> = {},
  product: Partial<Product> = {},
  promotions: Promotion[] = [],
): SkuDetails {
  return {sku: buildSku(sku), product: buildProduct(product), promotions};
}

export function buildCatalog(entries: SkuDetails[], pricedAt = PRICED_AT): CatalogSnapshot {
  return {entriesBySkuId: new Map(entries.map(entry => [entry.sku.id, entry])), pricedAt};
}

/** A USD draft for Nordlicht Living. The totals follow `lines` and `orderDiscountPct`. */
export function buildDraft(overrides: Partial<LocalQuotation> = {}): LocalQuotation {
  const draft = createDraft({
    id: createUuid(),
    number: 'LW-20270315-004',
    currency: 'USD',
    pdfLanguage: 'en',
    company: buildCompany(),
    user: buildUser(),
    now: PRICED_AT,
  });
  const clientSnapshot = {name: 'Nordlicht Living', contact: 'Marta Keller', fields: []};
  return replaceLines(
    {...draft, clientId: createUuid(), clientSnapshot, ...overrides},
    overrides.lines ?? [],
  );
}

/** Lines of distinct SKUs, named "Sample 001" and so on. */
export function buildQuoteLines(
  lineCount: number,
  overrides: Partial<QuoteLine> = {},
): QuoteLine[] {
  return Array.from({length: lineCount}, (_, index) => {
    const name = `Sample ${String(index + 1).padStart(3, '0')}`;
    return buildQuoteLine({skuId: createUuid(), name, productName: name, ...overrides});
  });
}
