import type {Company} from '../api/types';
import {hasLineDiscount, isZero, type LineDiscount} from './discounts';
import {changeCurrency, setOrderDiscount} from './draft';
import {
  type AddedItem,
  adjustLineQty,
  type RemovedLine,
  restoreLine,
  setLineDiscountAndNote,
  setLineQty,
  undoAddedItem,
} from './draftLines';
import type {CatalogSnapshot} from './draftPricing';
import {type LocalQuotation, QuotationError} from './quotation';

export type DraftDetails = Pick<LocalQuotation, 'notes' | 'terms' | 'validUntil' | 'pdfLanguage'>;

/** One change in the editor. It is applied to the stored draft, not to the one on the screen. */
export type DraftEdit =
  | {type: 'setLineQty'; skuId: string; qty: string}
  | {type: 'adjustLineQty'; skuId: string; qtyDelta: string}
  | {type: 'setLineDiscountAndNote'; skuId: string; discount: LineDiscount; note: string}
  | {type: 'restoreLines'; removedLines: RemovedLine[]}
  | {type: 'undoAddedItems'; addedItems: AddedItem[]}
  | {type: 'setOrderDiscount'; orderDiscountPct: string}
  | {type: 'changeCurrency'; currency: string}
  | {type: 'setDetails'; details: Partial<DraftDetails>}
  | {type: 'dismissNotices'};

/** Lists the SKUs that the catalog snapshot for applyEdit must cover. */
export function listRepricedSkuIds(draft: LocalQuotation, edit: DraftEdit): string[] {
  switch (edit.type) {
    case 'setLineQty':
    case 'adjustLineQty':
      return [edit.skuId];
    case 'restoreLines':
      return edit.removedLines.map(({line}) => line.skuId);
    case 'undoAddedItems':
      return edit.addedItems.map(item => item.skuId);
    case 'changeCurrency':
      return draft.lines.map(line => line.skuId);
    default:
      return [];
  }
}

function isDiscountEdit(edit: DraftEdit): boolean {
  return (
    (edit.type === 'setLineDiscountAndNote' && hasLineDiscount(edit.discount)) ||
    (edit.type === 'setOrderDiscount' && !isZero(edit.orderDiscountPct))
  );
}

export function applyEdit(
  draft: LocalQuotation,
  edit: DraftEdit,
  company: Company,
  catalog: CatalogSnapshot,
): LocalQuotation {
  if (isDiscountEdit(edit) && !company.allowDiscountEdit) {
    throw new QuotationError(
      'discountNotAllowed',
      `edit.type=${edit.type} must not set a discount when allowDiscountEdit is false`,
    );
  }
  switch (edit.type) {
    case 'setLineQty':
      return setLineQty(draft, edit.skuId, edit.qty, catalog);
    case 'adjustLineQty':
      return adjustLineQty(draft, edit.skuId, edit.qtyDelta, catalog);
    case 'setLineDiscountAndNote':
      return setLineDiscountAndNote(draft, edit.skuId, {...edit.discount, note: edit.note});
    case 'restoreLines':
      return edit.removedLines.reduce((result, line) => restoreLine(result, line, catalog), draft);
    case 'undoAddedItems':
      return edit.addedItems.reduce((result, item) => undoAddedItem(result, item, catalog), draft);
    case 'setOrderDiscount':
      return setOrderDiscount(draft, edit.orderDiscountPct);
    case 'changeCurrency':
      return changeCurrency(draft, edit.currency, catalog);
    case 'setDetails':
      return {...draft, ...edit.details};
    case 'dismissNotices':
      return {...draft, notices: []};
  }
}
