import cases from '../../test/cases/pricing.json';
import {calculateLineTotal, calculateOrderTotals, resolvePrice} from './pricing';

const pricedAt = new Date(cases.pricedAt);

describe('resolvePrice', () => {
  const sku = {
    prices: [{currency: 'USD', amount: '10.00'}],
    rangePrices: [],
  };
  // The last day is 17 April in a company whose time zone is UTC+8.
  const promotion = {
    type: 'percent',
    value: '10',
    startAt: '2027-02-28T16:00:00Z',
    endAt: '2027-04-17T16:00:00Z',
  };

  test.each(cases.unitPrice)('$name', testCase => {
    const price = resolvePrice(testCase, testCase.qty, {
      currency: testCase.currency,
      promotions: testCase.promotions,
      pricedAt,
    });

    expect(price?.unitPrice ?? null).toBe(testCase.expectedUnitPrice);
  });

  test('returns the regular price and the applied promotion', () => {
    const context = {currency: 'USD', promotions: [promotion], pricedAt};

    expect(resolvePrice(sku, '1', context)).toEqual({
      unitPrice: '9',
      regularPrice: '10.00',
      promotion,
    });
  });

  test.each([
    ['2027-04-17T17:30:00+02:00', '9'],
    ['2027-04-17T18:30:00+02:00', '10'],
  ])('ends a promotion in the company time zone (%s)', (time, expected) => {
    const price = resolvePrice(sku, '1', {
      currency: 'USD',
      promotions: [promotion],
      pricedAt: new Date(time),
    });

    expect(price.unitPrice).toBe(expected);
  });
});

describe('calculateLineTotal', () => {
  test.each(cases.totals)('$name', ({lines, expectedLineTotals}) => {
    expect(lines.map(calculateLineTotal)).toEqual(expectedLineTotals);
  });

  test.each(cases.agreedPrice)('$name', line => {
    expect(calculateLineTotal({...line, lineDiscountPct: '0'})).toBe(line.expectedLineTotal);
  });

  test('treats an agreed price of zero as a price', () => {
    const line = {
      qty: '12',
      unitPrice: '10',
      lineDiscountPct: '0',
      agreedUnitPrice: '0',
    };

    expect(calculateLineTotal(line)).toBe('0.00');
  });
});

describe('calculateOrderTotals', () => {
  test.each(cases.totals)('$name', testCase => {
    const totals = calculateOrderTotals(testCase.expectedLineTotals, testCase.orderDiscountPct);

    expect(totals).toMatchObject({
      subtotal: testCase.expectedSubtotal,
      total: testCase.expectedTotal,
    });
  });

  test('returns a discountAmount that adds up with the rounded total', () => {
    expect(calculateOrderTotals(['20.10'], '5')).toEqual({
      subtotal: '20.10',
      discountAmount: '1.00',
      total: '19.10',
    });
  });
});
