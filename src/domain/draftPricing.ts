import Big from 'big.js';

import type {Product, Promotion, QuoteLine, Sku} from '../api/types';
import {findDiscountedUnitPrice, NO_DISCOUNT} from './discounts';
import {mergeNotices} from './draftNotices';
import {findNextPriceBreak, listPriceTiers} from './priceTiers';
import {calculateLineTotal, calculateOrderTotals, resolvePrice} from './pricing';
import {isQuantityWithinLimit, roundUpToBatch, subtractQuantity} from './quantity';
import type {DraftNotice, LocalLine, LocalQuotation, PriceBreak} from './quotation';
import {getVariantName} from './variants';

const BLOCKED_LINE_TOTAL = '0.00';

export type SkuDetails = {sku: Sku; product: Product; promotions: Promotion[]};

/** The catalog at pricedAt. A requested SKU that has no entry was removed from the catalog. */
export type CatalogSnapshot = {entriesBySkuId: ReadonlyMap<string, SkuDetails>; pricedAt: Date};

type LineDescription = Pick<
  QuoteLine,
  'skuId' | 'code' | 'name' | 'productName' | 'variantName' | 'secondaryName' | 'unit' | 'imageUrl'
>;

function describeLine({sku, product}: SkuDetails): LineDescription {
  return {
    skuId: sku.id,
    code: sku.code,
    name: sku.name,
    productName: product.name,
    variantName: getVariantName(sku, product.attributes),
    secondaryName: product.secondaryName,
    unit: product.unit,
    imageUrl: product.imageUrls[0] ?? null,
  };
}

/** Returns a line with a qty of 0, to be given a quantity and priced. */
export function createEmptyLine(entry: SkuDetails): LocalLine {
  return {
    ...describeLine(entry),
    ...NO_DISCOUNT,
    note: '',
    qty: '0',
    unitPrice: '0',
    lineTotal: '0.00',
  };
}

/** Rounds up to a multiple of minBatch, or down where rounding up would pass the limit. */
function alignToBatch(qty: string, minBatch: string): string {
  const roundedQty = roundUpToBatch(qty, minBatch).qty;
  return isQuantityWithinLimit(roundedQty) ? roundedQty : subtractQuantity(roundedQty, minBatch);
}

/** Returns line with the description, batch size and price that catalog has for it. */
export function priceLine(line: LocalLine, currency: string, catalog: CatalogSnapshot): LocalLine {
  const entry = catalog.entriesBySkuId.get(line.skuId);
  if (entry === undefined) {
    return {
      ...line,
      catalogState: undefined,
      blockedReason: 'skuRemoved',
      lineTotal: BLOCKED_LINE_TOTAL,
    };
  }

  const {sku, product, promotions} = entry;
  const context = {currency, promotions, pricedAt: catalog.pricedAt};
  const qty = alignToBatch(line.qty, product.minBatch);
  const price = resolvePrice(sku, qty, context);
  const nextTier = findNextPriceBreak(listPriceTiers(sku, product.minBatch, context), qty);
  const describedLine: LocalLine = {
    ...line,
    ...describeLine(entry),
    qty,
    catalogState: {
      productId: product.id,
      minBatch: product.minBatch,
      promotionName: price?.promotion?.name ?? null,
      nextPriceBreak: nextTier && {minQty: nextTier.minQty, unitPrice: nextTier.unitPrice},
    },
  };
  if (price === null) {
    return {...describedLine, blockedReason: 'noPrice', lineTotal: BLOCKED_LINE_TOTAL};
  }

  const {unitPrice} = price;
  const isAgreedPriceValid = line.agreedUnitPrice && new Big(line.agreedUnitPrice).lte(unitPrice);
  const pricedLine: LocalLine = {
    ...describedLine,
    unitPrice,
    agreedUnitPrice: isAgreedPriceValid ? line.agreedUnitPrice : null,
    blockedReason: undefined,
  };
  return {...pricedLine, lineTotal: calculateLineTotal(pricedLine)};
}

/** Lists what a user is told after changing a quantity or the currency. */
export function listEditNotices(previous: LocalLine, current: LocalLine): DraftNotice[] {
  const {skuId, name} = current;
  const wasCleared = previous.agreedUnitPrice !== null && current.agreedUnitPrice === null;
  return wasCleared ? [{type: 'agreedPriceCleared', skuId, name}] : [];
}

/** Lists what a user is told after a catalog change. A blocked line shows its own reason. */
export function listCatalogNotices(previous: LocalLine, current: LocalLine): DraftNotice[] {
  const {skuId, name, qty, unitPrice} = current;
  const notices: DraftNotice[] = [];
  if (!new Big(previous.qty).eq(qty)) {
    notices.push({type: 'qtyRounded', skuId, name, qty});
  }
  const previousUnitPrice = previous.blockedReason ? null : previous.unitPrice;
  const isSamePrice = previousUnitPrice !== null && new Big(previousUnitPrice).eq(unitPrice);
  if (!current.blockedReason && !isSamePrice) {
    notices.push({type: 'priceChanged', skuId, name, previousUnitPrice, unitPrice});
  }
  return [...notices, ...listEditNotices(previous, current)];
}

/** Returns draft with lines, their totals, and newNotices added to its notices. */
export function replaceLines(
  draft: LocalQuotation,
  lines: LocalLine[],
  newNotices: readonly DraftNotice[] = [],
): LocalQuotation {
  const lineTotals = lines.map(line => line.lineTotal);
  const {subtotal, total} = calculateOrderTotals(lineTotals, draft.orderDiscountPct);
  const notices = mergeNotices([...draft.notices, ...newNotices], lines);
  return {...draft, lines, subtotal, total, notices};
}

/** Maps the lines of draft through updateLine, and collects listNotices for each pair. */
export function mapLines(
  draft: LocalQuotation,
  updateLine: (line: LocalLine) => LocalLine,
  listNotices: (previous: LocalLine, current: LocalLine) => DraftNotice[],
): LocalQuotation {
  const changes = draft.lines.map(previous => ({previous, current: updateLine(previous)}));
  return replaceLines(
    draft,
    changes.map(({current}) => current),
    changes.flatMap(({previous, current}) => listNotices(previous, current)),
  );
}

/**
 * Returns the next price break with the line's percentage applied, or null when there is none or
 * the line's agreed price is already as low.
 */
export function findUsefulPriceBreak(line: LocalLine): PriceBreak | null {
  const priceBreak = line.catalogState?.nextPriceBreak ?? null;
  if (priceBreak === null) {
    return null;
  }
  if (line.agreedUnitPrice !== null) {
    return new Big(priceBreak.unitPrice).lt(line.agreedUnitPrice) ? priceBreak : null;
  }
  const discountedPrice = findDiscountedUnitPrice({...line, unitPrice: priceBreak.unitPrice});
  return {...priceBreak, unitPrice: discountedPrice ?? priceBreak.unitPrice};
}
