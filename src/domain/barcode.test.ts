import {findTrailingGtin, listEquivalentGtins} from './barcode';

describe('listEquivalentGtins', () => {
  test('adds and removes leading zeros', () => {
    expect(listEquivalentGtins('036000291452')).toEqual([
      '36000291452',
      '0036000291452',
      '00036000291452',
    ]);
  });

  test.each(['0042', 'MUG-00000001', '000000000000001'])('returns none for %s', code => {
    expect(listEquivalentGtins(code)).toEqual([]);
  });
});

describe('findTrailingGtin', () => {
  test('returns the digits after search text', () => {
    expect(findTrailingGtin('mug6901234567892')).toBe('6901234567892');
  });

  test.each(['6901234567892', 'MG-101', 'mug123456789012345'])('returns null for %s', text => {
    expect(findTrailingGtin(text)).toBeNull();
  });
});
