import {
  calculateSavingPercent,
  findCurrentPriceTier,
  findNextPriceBreak,
  listPriceTiers,
} from './priceTiers';

function createTiers({skuPrice = '10', ranges, minBatch = '1'}) {
  const sku = {
    prices: skuPrice === null ? [] : [{currency: 'USD', amount: skuPrice}],
    rangePrices: ranges.map(([minQty, amount, currency = 'USD']) => ({
      minQty,
      amount,
      currency,
    })),
  };
  const context = {currency: 'USD', promotions: [], pricedAt: new Date()};
  return listPriceTiers(sku, minBatch, context);
}

describe('listPriceTiers', () => {
  test('starts each tier at a multiple of minBatch', () => {
    const tiers = createTiers({ranges: [['100', '8']], minBatch: '12'});

    expect(tiers).toMatchObject([
      {minQty: '12', unitPrice: '10'},
      {minQty: '108', unitPrice: '8'},
    ]);
  });

  test('omits a price that no multiple of minBatch gets', () => {
    const tiers = createTiers({ranges: [['10', '8']], minBatch: '12'});

    expect(tiers).toMatchObject([{minQty: '12', unitPrice: '8'}]);
  });

  test('ignores ranges in another currency', () => {
    expect(createTiers({ranges: [['100', '56', 'CNY']]})).toHaveLength(1);
  });
});

describe('findCurrentPriceTier', () => {
  test('returns a tier from its minQty', () => {
    const tiers = createTiers({ranges: [['100', '8']]});

    expect(findCurrentPriceTier(tiers, '100').unitPrice).toBe('8');
  });

  test('returns null below the first priced quantity', () => {
    const tiers = createTiers({skuPrice: null, ranges: [['100', '8']]});

    expect(findCurrentPriceTier(tiers, '99')).toBeNull();
  });
});

describe('findNextPriceBreak', () => {
  test('skips a tier that costs more', () => {
    const tiers = createTiers({
      ranges: [
        ['10', '11'],
        ['20', '9'],
      ],
    });

    expect(findNextPriceBreak(tiers, '1').minQty).toBe('20');
  });

  test('returns null in the last tier', () => {
    const tiers = createTiers({ranges: [['100', '8']]});

    expect(findNextPriceBreak(tiers, '150')).toBeNull();
  });
});

test.each([
  ['10', '8', 20],
  ['9.20', '7.40', 19],
  ['10', '11', 0],
  ['0', '0', 0],
])('calculateSavingPercent(%s, %s) is %d', (basePrice, unitPrice, expected) => {
  expect(calculateSavingPercent(basePrice, unitPrice)).toBe(expected);
});
