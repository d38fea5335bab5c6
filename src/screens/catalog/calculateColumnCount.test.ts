import {calculateColumnCount} from './calculateColumnCount';

test.each([
  ['a small phone', 320, 568, 1, 2],
  ['a phone in landscape', 524, 390, 1, 3],
  ['a phone at 200% text size', 390, 844, 2, 1],
  ['a tablet in portrait', 574, 1180, 1, 3],
  ['a tablet in landscape', 910, 820, 1, 4],
])('fits the grid to %s', (_name, listWidth, height, fontScale, expected) => {
  expect(calculateColumnCount('grid', listWidth, {height, fontScale})).toBe(expected);
});
