import Big from 'big.js';

import type {DraftNotice, LocalLine} from './quotation';

/** A draft holds at most one notice per key. */
export function getNoticeKey(notice: DraftNotice): string {
  return 'skuId' in notice ? `${notice.type}:${notice.skuId}` : notice.type;
}

/** Two price changes of one line become one, starting from the price that the user last saw. */
function combineNotices(earlier: DraftNotice | undefined, later: DraftNotice): DraftNotice {
  return earlier?.type === 'priceChanged' && later.type === 'priceChanged'
    ? {...later, previousUnitPrice: earlier.previousUnitPrice}
    : later;
}

function isRevertedPriceChange(notice: DraftNotice): boolean {
  return (
    notice.type === 'priceChanged' &&
    notice.previousUnitPrice !== null &&
    new Big(notice.previousUnitPrice).eq(notice.unitPrice)
  );
}

/** Combines notices, oldest first, by key, and drops those whose line is not in lines. */
export function mergeNotices(
  notices: readonly DraftNotice[],
  lines: readonly LocalLine[],
): DraftNotice[] {
  const noticesByKey = new Map<string, DraftNotice>();
  for (const notice of notices) {
    const key = getNoticeKey(notice);
    noticesByKey.set(key, combineNotices(noticesByKey.get(key), notice));
  }
  const skuIds = new Set(lines.map(line => line.skuId));
  return [...noticesByKey.values()]
    .filter(notice => !('skuId' in notice) || skuIds.has(notice.skuId))
    .filter(notice => !isRevertedPriceChange(notice));
}
