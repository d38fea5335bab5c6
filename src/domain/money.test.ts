import {formatMoney} from './money';

test.each([
  ['1080', 'USD', '$1,080.00'],
  ['8.5000', 'EUR', '€8.50'],
  ['0.0295', 'USD', '$0.0295'],
  ['56', 'CNY', '¥56.00'],
  ['1200.00', 'JPY', 'JP¥1,200'],
  ['1200.5', 'JPY', 'JP¥1,200.50'],
  ['10', 'CHF', 'CHF\u00A010.00'],
  ['-50', 'USD', '−$50.00'],
  ['99989999899910.01', 'USD', '$99,989,999,899,910.01'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});
