import {format} from 'date-fns';

const MIN_SEQUENCE_LENGTH = 3;

/** Returns the part of a number that precedes the sequence, such as "LW-20270315-". */
export function createNumberPrefix(ownerCode: string, date: Date): string {
  return `${ownerCode}-${format(date, 'yyyyMMdd')}-`;
}

export function getNumberPrefix(quotationNumber: string): string {
  return quotationNumber.replace(/\d+$/, '');
}

/** Returns prefix with a sequence above that of every entry of usedNumbers with this prefix. */
export function getNextQuotationNumber(prefix: string, usedNumbers: readonly string[]): string {
  const lastSequence = usedNumbers
    .filter(usedNumber => getNumberPrefix(usedNumber) === prefix)
    .reduce((max, usedNumber) => Math.max(max, Number(usedNumber.slice(prefix.length))), 0);
  return prefix + String(lastSequence + 1).padStart(MIN_SEQUENCE_LENGTH, '0');
}
