import {parseSearchTerms} from './searchText';

test.each([
  ['  Blue   MUG ', ['blue', 'mug']],
  ['Café', ['cafe']],
  ['ＭＧ－１０１', ['mg-101']],
  ['马克\u3000杯', ['马克', '杯']],
  ['ガラス', ['カ\u3099ラス']],
  ['mug mug', ['mug']],
  ['50% a_b "x"', ['50%', 'a_b', '"x"']],
  ['   ', []],
])('splits "%s" into normalized terms', (query, expected) => {
  expect(parseSearchTerms(query)).toEqual(expected);
});
