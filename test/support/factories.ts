import {v7 as createUuid} from 'uuid';

import type {
  Category,
  Client,
  ClientMutation,
  ClientNote,
  Company,
  Document,
  Product,
  Promotion,
  Quotation,
  QuotationSubmission,
  QuoteLine,
  Sku,
  Tag,
  User,
} from '../../src/api/types';
import type {LocalDocument} from '../../src/domain/document';
import {calculateLineTotal, calculateOrderTotals} from '../../src/domain/pricing';
import {normalizeSearchText} from '../../src/domain/searchText';

export const COMPANY_ID = '00000000-0000-7000-8000-000000000001';
const SALESPERSON_ID = '00000000-0000-7000-8000-000000000002';
export const SAGE_MUG_ID = '00000000-0000-7000-8000-000000000003';

/** A 1 × 1 PNG. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const TIMESTAMP = '2026-03-01T08:00:00Z';

let sequence = 0;

function createCode(prefix: string) {
  sequence += 1;
  return `${prefix}-${String(sequence).padStart(3, '0')}`;
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Kilnworth',
    address: '12 Potters Lane, Stoke',
    contact: 'sales@kilnworth.example',
    timeZone: 'UTC',
    logoUrl: null,
    bgImageUrl: null,
    musicUrl: null,
    primaryColor: '#0F766E',
    buttonColor: '#0F766E',
    allowDiscountEdit: true,
    baseCurrency: 'USD',
    currencies: ['USD', 'EUR', 'CNY'],
    quotationTerms: 'Payment within 30 days.',
    quotationValidDays: 30,
    clientFieldDefs: [
      {key: 'phone', label: 'Phone', type: 'text', options: [], hideable: true},
      {key: 'email', label: 'Email', type: 'text', options: [], hideable: true},
      {key: 'address', label: 'Address', type: 'text', options: [], hideable: false},
      {key: 'creditLimit', label: 'Credit limit', type: 'number', options: [], hideable: true},
      {key: 'nextVisit', label: 'Next visit', type: 'date', options: [], hideable: false},
      {
        key: 'segment',
        label: 'Segment',
        type: 'choice',
        options: ['Hotel', 'Retail'],
        hideable: false,
      },
    ],
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: SALESPERSON_ID,
    companyId: COMPANY_ID,
    name: 'Lin Wei',
    email: 'lin@kilnworth.example',
    role: 'salesperson',
    region: 'domestic',
    ownerCode: 'LW',
    active: true,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: createUuid(),
    parentId: null,
    name: 'Samples',
    sort: 0,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {id: createUuid(), name: 'Sample', color: '#B45309', updatedAt: TIMESTAMP, ...overrides};
}

/** `TestServer.addProduct` also derives `searchText` and `listPrices` from the SKUs and tags. */
export function buildProduct(overrides: Partial<Product> = {}): Product {
  const name = overrides.name ?? 'Sample Bowl';
  return {
    id: createUuid(),
    categoryId: null,
    code: createCode('P'),
    name,
    secondaryName: '',
    description: '',
    unit: 'pc',
    minBatch: '1',
    imageUrls: [],
    tagIds: [],
    relatedIds: [],
    attachmentIds: [],
    attributes: [],
    active: true,
    searchText: normalizeSearchText(name),
    sortName: normalizeSearchText(name),
    listPrices: {USD: '10.00'},
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSku(overrides: Partial<Sku> = {}): Sku {
  return {
    id: createUuid(),
    productId: createUuid(),
    code: createCode('S'),
    name: 'Sample Bowl',
    combo: {},
    barcode: null,
    prices: [{currency: 'USD', amount: '10.00'}],
    rangePrices: [],
    sort: 0,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPromotion(overrides: Partial<Promotion> = {}): Promotion {
  return {
    id: createUuid(),
    name: 'Fair offer',
    productIds: [],
    type: 'percent',
    value: '10',
    currency: null,
    startAt: '2020-01-01T00:00:00Z',
    endAt: '2100-01-01T00:00:00Z',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** `TestServer.addDocument` also stores its file. */
export function buildDocument(overrides: Partial<Document> = {}): Document {
  const fileType = overrides.fileType ?? 'pdf';
  return {
    id: createUuid(),
    folder: '',
    title: 'Spring lookbook',
    fileName: `lookbook.${fileType}`,
    fileType,
    contentType: 'application/pdf',
    url: `/media/${createUuid()}`,
    size: 2_000,
    version: 1,
    searchText: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLocalDocument(overrides: Partial<LocalDocument> = {}): LocalDocument {
  const localValues = {localPath: null, localVersion: null, seenVersion: 1, notifiedVersion: 1};
  return {...localValues, ...buildDocument(overrides)};
}

function buildClientContent() {
  return {
    id: createUuid(),
    name: 'Harbor Hotel',
    contact: '',
    important: false,
    active: true,
    custom: {},
    hiddenKeys: [],
    notes: [],
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  const content = {...buildClientContent(), ...overrides};
  return {
    companyId: COMPANY_ID,
    ownerId: SALESPERSON_ID,
    searchText: normalizeSearchText(`${content.name} ${content.contact}`),
    updatedAt: TIMESTAMP,
    ...content,
  };
}

export function buildClientMutation(overrides: Partial<ClientMutation> = {}): ClientMutation {
  return {
    ...buildClientContent(),
    mutationId: createUuid(),
    baseUpdatedAt: null,
    notesOnly: false,
    ...overrides,
  };
}

export function buildClientNote(overrides: Partial<ClientNote> = {}): ClientNote {
  return {
    id: createUuid(),
    kind: 'visit',
    text: 'Asked for glaze samples.',
    fieldValues: null,
    authorName: 'Lin Wei',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** 24 sage Everyday Mugs. `lineTotal` follows the overrides. */
export function buildQuoteLine(overrides: Partial<QuoteLine> = {}): QuoteLine {
  const line = {
    skuId: SAGE_MUG_ID,
    code: 'MG-101-SAGE',
    name: 'Everyday Mug, Sage',
    productName: 'Everyday Mug',
    variantName: 'Sage',
    secondaryName: '日常马克杯',
    unit: 'pc',
    imageUrl: null,
    note: '',
    qty: '24',
    unitPrice: '10.00',
    lineDiscountPct: '0',
    agreedUnitPrice: null,
    ...overrides,
  };
  return {lineTotal: calculateLineTotal(line), ...line};
}

function buildQuotationContent({
  lines = [buildQuoteLine()],
  orderDiscountPct = '0',
}: Partial<Quotation | QuotationSubmission>): Omit<QuotationSubmission, 'signaturePng'> {
  const lineTotals = lines.map(line => line.lineTotal);
  const {subtotal, total} = calculateOrderTotals(lineTotals, orderDiscountPct);
  return {
    id: createUuid(),
    number: createCode('LW-20260301'),
    originalNumber: null,
    clientId: createUuid(),
    clientSnapshot: {name: 'Harbor Hotel', contact: '', fields: []},
    currency: 'USD',
    lines,
    orderDiscountPct,
    subtotal,
    total,
    notes: '',
    terms: '',
    validUntil: '2026-03-31',
    signerName: 'Maria Silva',
    signedAt: TIMESTAMP,
    pdfLanguage: 'en',
    copyRecipientEmail: null,
    createdAt: TIMESTAMP,
  };
}

/** The totals follow `lines` and `orderDiscountPct`. */
export function buildSubmission(overrides: Partial<QuotationSubmission> = {}): QuotationSubmission {
  return {...buildQuotationContent(overrides), signaturePng: PNG_BASE64, ...overrides};
}

/** A submitted quotation. The totals follow `lines` and `orderDiscountPct`. */
export function buildQuotation(overrides: Partial<Quotation> = {}): Quotation {
  const {id = createUuid(), ownerName = 'Lin Wei', submittedAt = TIMESTAMP} = overrides;
  return {
    ...buildQuotationContent(overrides),
    id,
    ownerId: SALESPERSON_ID,
    ownerName,
    status: 'submitted',
    statusHistory: [{status: 'submitted', changedAt: submittedAt, userName: ownerName, note: null}],
    reviewFlags: [],
    rejectionReason: null,
    trackingNumber: null,
    signatureUrl: `/quotations/${id}/signature`,
    pdfUrl: null,
    submittedAt,
    updatedAt: submittedAt,
    ...overrides,
  };
}
