import {parseNumberInput, parseSignedNumberInput} from './numberInput';

test.each([
  ['13', '13'],
  [' 007 ', '7'],
  ['2.50', '2.5'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['2,5', '2.5'],
  ['0,125', '0.125'],
  ['1234,567', '1234.567'],
  ['1,200', '1200'],
  ['1.200', '1.2'],
  ['1,234.5', '1234.5'],
  ['1.234,5', '1234.5'],
  ['1.234.567', '1234567'],
  ['1 200', '1200'],
  ['１２．５', '12.5'],
  ['12。5', '12.5'],
  ['２，５', '2.5'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(['', '.', ',', '-1', '1e3', '12 pcs', '1.2.3', '1,2,3', 'NaN'])('rejects "%s"', text => {
  expect(parseNumberInput(text)).toBeNull();
});

test.each([
  ['2,5', '2.5'],
  ['-1,200', '-1200'],
  ['－２，５', '-2.5'],
  ['-0', '0'],
  ['-', null],
  ['--1', null],
])('parses the signed "%s" as %s', (text, expected) => {
  expect(parseSignedNumberInput(text)).toBe(expected);
});
