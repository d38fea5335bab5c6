import {createScanSplitter} from './scanSplitter';

function splitChunks(chunks) {
  const codes = [];
  chunks.forEach(createScanSplitter(code => codes.push(code)));
  return codes;
}

test.each([
  ['CR', '\r'],
  ['LF', '\n'],
  ['CR LF', '\r\n'],
])('ends a code at %s', (_name, terminator) => {
  expect(splitChunks([`A${terminator}B${terminator}`])).toEqual(['A', 'B']);
});

test('joins a code that arrives in two chunks', () => {
  expect(splitChunks(['69012345', '67892\r\n'])).toEqual(['6901234567892']);
});

test('emits one code when CR and LF arrive separately', () => {
  expect(splitChunks(['A\r', '\n'])).toEqual(['A']);
});
