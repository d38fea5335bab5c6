import Big from 'big.js';

/**
 * The first matching notation wins. English and Chinese both write a decimal point,
 * so the ambiguous "1.200" is 1.2 and the ambiguous "1,200" is 1200.
 */
const NOTATIONS = [
  {pattern: /^(\d+\.?|\d*\.\d+)$/, groupSeparator: ','},
  {pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ','},
  {pattern: /^(\d+,|\d*,\d+)$/, groupSeparator: '.'},
  {pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.'},
];

/**
 * Parses typed text into a non-negative decimal string, or returns null.
 * Accepts a decimal comma, digit grouping and full-width characters.
 */
export function parseNumberInput(text: string): string | null {
  const asciiText = text.normalize('NFKC').replace(/。/g, '.').replace(/\s/g, '');
  const notation = NOTATIONS.find(({pattern}) => pattern.test(asciiText));
  if (notation === undefined) {
    return null;
  }
  const ungroupedText = asciiText.split(notation.groupSeparator).join('');
  return new Big(ungroupedText.replace(',', '.')).toFixed();
}

/** Like `parseNumberInput`, but also accepts a leading minus sign. */
export function parseSignedNumberInput(text: string): string | null {
  const unsignedText = text.replace(/^\s*[-−－]/, '');
  const value = parseNumberInput(unsignedText);
  return value === null || unsignedText === text ? value : new Big(0).minus(value).toFixed();
}
