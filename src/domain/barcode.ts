const MIN_GTIN_LENGTH = 8;
const MAX_GTIN_LENGTH = 14;
const GTIN_PATTERN = /^\d{8,14}$/;

/**
 * Lists the GTINs that differ from code only in leading zeros, or none when code is not a GTIN.
 * A scanner may report the same UPC-A label with 12, 13 or 14 digits.
 */
export function listEquivalentGtins(code: string): string[] {
  if (!GTIN_PATTERN.test(code)) {
    return [];
  }
  const shortestGtin = code.replace(/^0+/, '').padStart(MIN_GTIN_LENGTH, '0');
  const gtins = [];
  for (let length = shortestGtin.length; length <= MAX_GTIN_LENGTH; length += 1) {
    gtins.push(shortestGtin.padStart(length, '0'));
  }
  return gtins.filter(gtin => gtin !== code);
}
