import {isValidLineDiscount, type LineDiscount} from './discounts';
import {
  type CatalogSnapshot,
  createEmptyLine,
  listEditNotices,
  mapLines,
  priceLine,
  replaceLines,
} from './draftPricing';
import {calculateLineTotal} from './pricing';
import {
  addQuantities,
  isQuantityWithinLimit,
  QUANTITY_LIMIT,
  roundUpToBatch,
  subtractQuantity,
} from './quantity';
import {type LocalLine, type LocalQuotation, MAX_LINE_COUNT, QuotationError} from './quotation';

/** qty defaults to one batch. */
export type CartItem = {skuId: string; qty?: string};

/** What addItems added for one item: enough to describe it and to undo it. */
export type AddedItem = {
  skuId: string;
  qty: string;
  currency: string;
  previousAgreedUnitPrice: string | null;
};

export type RemovedLine = {line: LocalLine; index: number; currency: string};

export function findLine(draft: LocalQuotation, skuId: string): LocalLine | undefined {
  return draft.lines.find(line => line.skuId === skuId);
}

/** Applies changes to the line of skuId, if there is one, and prices it. */
function repriceLine(
  draft: LocalQuotation,
  skuId: string,
  changes: Partial<LocalLine>,
  catalog: CatalogSnapshot,
): LocalQuotation {
  return mapLines(
    draft,
    line =>
      line.skuId === skuId ? priceLine({...line, ...changes}, draft.currency, catalog) : line,
    listEditNotices,
  );
}

function insertLine(draft: LocalQuotation, line: LocalLine, index: number): LocalQuotation {
  if (draft.lines.length >= MAX_LINE_COUNT) {
    throw new QuotationError('lineLimit', `lines must have at most ${MAX_LINE_COUNT} entries`);
  }
  return {...draft, lines: [...draft.lines.slice(0, index), line, ...draft.lines.slice(index)]};
}

/** Sets the line's quantity to qty, rounded up to a positive multiple of its batch. */
export function setLineQty(
  draft: LocalQuotation,
  skuId: string,
  qty: string,
  catalog: CatalogSnapshot,
): LocalQuotation {
  if (!isQuantityWithinLimit(qty)) {
    throw new QuotationError('quantityLimit', `qty must be below ${QUANTITY_LIMIT}, got ${qty}`);
  }
  return repriceLine(draft, skuId, {qty}, catalog);
}

/** Adds qtyDelta, which may be negative, to the line's quantity. */
export function adjustLineQty(
  draft: LocalQuotation,
  skuId: string,
  qtyDelta: string,
  catalog: CatalogSnapshot,
): LocalQuotation {
  const line = findLine(draft, skuId);
  return line ? setLineQty(draft, skuId, addQuantities(line.qty, qtyDelta), catalog) : draft;
}

/** Appends a line for each item, or raises the line that already has its SKU. */
export function addItems(
  initialDraft: LocalQuotation,
  items: readonly CartItem[],
  catalog: CatalogSnapshot,
): {draft: LocalQuotation; addedItems: AddedItem[]} {
  let draft = initialDraft;
  const addedItems: AddedItem[] = [];
  for (const {skuId, qty: requestedQty} of items) {
    const entry = catalog.entriesBySkuId.get(skuId);
    if (entry === undefined) {
      throw new QuotationError('skuRemoved', `skuId=${skuId} is not in the catalog`);
    }
    const {minBatch} = entry.product;
    const {qty} = roundUpToBatch(requestedQty ?? minBatch, minBatch);
    const existingLine = findLine(draft, skuId);
    if (existingLine === undefined) {
      draft = insertLine(draft, createEmptyLine(entry), draft.lines.length);
    }
    draft = adjustLineQty(draft, skuId, qty, catalog);
    addedItems.push({
      skuId,
      qty,
      currency: draft.currency,
      previousAgreedUnitPrice: existingLine?.agreedUnitPrice ?? null,
    });
  }
  return {draft, addedItems};
}

export function removeLines(draft: LocalQuotation, skuIds: readonly string[]): LocalQuotation {
  const remainingLines = draft.lines.filter(line => !skuIds.includes(line.skuId));
  return replaceLines(draft, remainingLines);
}

/** Subtracts what was added, keeps later changes, and restores an agreed price that was cleared. */
export function undoAddedItem(
  draft: LocalQuotation,
  {skuId, qty: addedQty, currency, previousAgreedUnitPrice}: AddedItem,
  catalog: CatalogSnapshot,
): LocalQuotation {
  const qty = subtractQuantity(findLine(draft, skuId)?.qty ?? '0', addedQty);
  if (qty === '0') {
    return removeLines(draft, [skuId]);
  }
  const clearedNotice = draft.notices.find(
    notice => notice.type === 'agreedPriceCleared' && notice.skuId === skuId,
  );
  if (!clearedNotice || previousAgreedUnitPrice === null || currency !== draft.currency) {
    return repriceLine(draft, skuId, {qty}, catalog);
  }
  return repriceLine(
    {...draft, notices: draft.notices.filter(notice => notice !== clearedNotice)},
    skuId,
    {qty, lineDiscountPct: '0', agreedUnitPrice: previousAgreedUnitPrice},
    catalog,
  );
}

/** Puts a removed line back. If its SKU was added again meanwhile, the quantities are summed. */
export function restoreLine(
  draft: LocalQuotation,
  {line, index, currency}: RemovedLine,
  catalog: CatalogSnapshot,
): LocalQuotation {
  const qty = addQuantities(line.qty, findLine(draft, line.skuId)?.qty ?? '0');
  const agreedUnitPrice = currency === draft.currency ? line.agreedUnitPrice : null;
  const restoredDraft = insertLine(
    removeLines(draft, [line.skuId]),
    {...line, agreedUnitPrice},
    index,
  );
  return setLineQty(restoredDraft, line.skuId, qty, catalog);
}

export function setLineDiscountAndNote(
  draft: LocalQuotation,
  skuId: string,
  changes: LineDiscount & Pick<LocalLine, 'note'>,
): LocalQuotation {
  const lines = draft.lines.map(line => {
    if (line.skuId !== skuId) {
      return line;
    }
    if (line.blockedReason) {
      return {...line, note: changes.note};
    }
    if (!isValidLineDiscount(changes, line.unitPrice)) {
      throw new QuotationError(
        'invalidDiscount',
        `lineDiscountPct=${changes.lineDiscountPct} and agreedUnitPrice=${changes.agreedUnitPrice} are invalid for unitPrice=${line.unitPrice}`,
      );
    }
    const changedLine = {...line, ...changes};
    return {...changedLine, lineTotal: calculateLineTotal(changedLine)};
  });
  return replaceLines(draft, lines);
}
