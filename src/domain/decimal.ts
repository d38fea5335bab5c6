import Big from 'big.js';

/**
 * Formats value with comma grouping and every significant decimal.
 * Intl.NumberFormat is not used: it converts to a float, and its output in Hermes varies by OS.
 */
export function formatDecimal(value: Big.BigSource, minDecimalPlaces: number): string {
  const [integerPart = '', fractionPart = ''] = new Big(value).toFixed().split('.');
  const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const paddedFraction = fractionPart.padEnd(minDecimalPlaces, '0');
  return paddedFraction === '' ? groupedInteger : `${groupedInteger}.${paddedFraction}`;
}
