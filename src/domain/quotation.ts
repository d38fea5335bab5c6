import type {ApiError, Quotation, QuoteLine} from '../api/types';

export const MAX_LINE_COUNT = 2000;

export type QuotationStatus = 'draft' | 'signed' | 'queued' | Quotation['status'];

export type PriceBreak = {minQty: string; unitPrice: string};

/** What the catalog said about a draft's line when the line was last priced. */
type LineCatalogState = {
  productId: string;
  minBatch: string;
  promotionName: string | null;
  nextPriceBreak: PriceBreak | null;
};

/** The optional fields exist only in a draft. Signing removes them. */
export type LocalLine = QuoteLine & {
  catalogState?: LineCatalogState;
  /** A blocked line has a lineTotal of 0 and prevents signing. */
  blockedReason?: 'noPrice' | 'skuRemoved';
};

type LineReference = Pick<QuoteLine, 'skuId' | 'name'>;

/** A change to a draft that the user did not make. It is stored until the user dismisses it. */
export type DraftNotice =
  | (LineReference & {type: 'priceChanged'; previousUnitPrice: string | null; unitPrice: string})
  | (LineReference & {type: 'qtyRounded'; qty: string})
  | (LineReference & {type: 'agreedPriceCleared'})
  | {type: 'discountsReset'}
  | {type: 'validityExtended'};

/** Fields that get a value when a client is chosen, at signing, or on the server. */
type DeferredField =
  'clientId' | 'clientSnapshot' | 'signerName' | 'signedAt' | 'signatureUrl' | 'submittedAt';

/** A quotation on the device, in any status. */
export type LocalQuotation = Omit<Quotation, DeferredField | 'status' | 'lines'> & {
  [Field in DeferredField]: Quotation[Field] | null;
} & {
  status: QuotationStatus;
  lines: LocalLine[];
  notices: DraftNotice[];
  /** A FileService path. Null for a draft and for a quotation signed on another device. */
  signaturePath: string | null;
  /** The FileService path of the PDF that this device uploads. The file may not be printed yet. */
  pdfPath: string | null;
  /** The reason for which the server refused the submission. */
  submitError: ApiError | null;
};

export const QUOTATION_ERROR_CODES = [
  'discountNotAllowed',
  'invalidDiscount',
  'lineLimit',
  'quantityLimit',
  'skuRemoved',
  'invalidStatus',
] as const;

export type QuotationErrorCode = (typeof QUOTATION_ERROR_CODES)[number];

/** A change that the quotation rules refuse. The app shows its own text for each code. */
export class QuotationError extends Error {
  readonly code: QuotationErrorCode;

  constructor(code: QuotationErrorCode, message: string) {
    super(message);
    this.name = 'QuotationError';
    this.code = code;
  }
}
