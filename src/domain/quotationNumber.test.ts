import {createNumberPrefix, getNextQuotationNumber, getNumberPrefix} from './quotationNumber';

const PREFIX = 'LW-20270315-';

test('builds the prefix from ownerCode and the local date', () => {
  expect(createNumberPrefix('LW', new Date(2027, 2, 15, 23, 59))).toBe(PREFIX);
});

test('extracts the prefix when ownerCode contains digits and hyphens', () => {
  expect(getNumberPrefix('EU-7-20270315-012')).toBe('EU-7-20270315-');
});

test('starts each day at 001', () => {
  expect(getNextQuotationNumber(PREFIX, ['LW-20270314-009'])).toBe('LW-20270315-001');
});

test('continues after the highest sequence, not in a gap', () => {
  const usedNumbers = ['LW-20270315-004', 'LW-20270315-001'];

  expect(getNextQuotationNumber(PREFIX, usedNumbers)).toBe('LW-20270315-005');
});

test('compares sequences above 999 as numbers', () => {
  const usedNumbers = ['LW-20270315-999', 'LW-20270315-1000'];

  expect(getNextQuotationNumber(PREFIX, usedNumbers)).toBe('LW-20270315-1001');
});
