import {
  findDiscountedUnitPrice,
  NO_DISCOUNT,
  parseDiscountPct,
  parseLineDiscount,
} from './discounts';

test.each([
  ['', '0'],
  ['12,5', '12.5'],
  ['１００', '100'],
  ['100.01', null],
  ['5.125', null],
  ['-5', null],
  ['five', null],
])('parseDiscountPct(%j) is %j', (text, expected) => {
  expect(parseDiscountPct(text)).toBe(expected);
});

test.each([
  [' ', NO_DISCOUNT],
  ['8', {lineDiscountPct: '0', agreedUnitPrice: '8'}],
  ['0,0295', {lineDiscountPct: '0', agreedUnitPrice: '0.0295'}],
  ['8.0001', null],
  ['0.00001', null],
  ['free', null],
])('an agreed price typed as %j for unitPrice=8 is %j', (text, expected) => {
  expect(parseLineDiscount('agreedUnitPrice', text, '8.00')).toEqual(expected);
});

test('findDiscountedUnitPrice omits a price that would have to be rounded', () => {
  const line = {unitPrice: '0.0295', lineDiscountPct: '12.5', agreedUnitPrice: null};

  expect(findDiscountedUnitPrice(line)).toBeNull();
});
