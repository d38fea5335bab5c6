import {listEquivalentGtins} from './barcode';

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
