import cases from '../../test/cases/pricing.json';
import {
  addQuantities,
  formatQuantity,
  isQuantityWithinLimit,
  roundUpToBatch,
  subtractQuantity,
} from './quantity';

describe('roundUpToBatch', () => {
  test.each(cases.quantity)('$name', testCase => {
    expect(roundUpToBatch(testCase.qty, testCase.minBatch)).toEqual({
      qty: testCase.expectedQty,
      wasRounded: testCase.expectedNotice,
    });
  });
});

test('addQuantities has no floating-point error', () => {
  expect(addQuantities('0.1', '0.2')).toBe('0.3');
});

test('subtractQuantity floors at zero', () => {
  expect(subtractQuantity('6', '12')).toBe('0');
});

test.each([
  ['9999999.999', true],
  ['10000000', false],
])('isQuantityWithinLimit(%s) is %s', (qty, expected) => {
  expect(isQuantityWithinLimit(qty)).toBe(expected);
});

test('formatQuantity groups digits and drops trailing zeros', () => {
  expect(formatQuantity('1200.500')).toBe('1,200.5');
});
