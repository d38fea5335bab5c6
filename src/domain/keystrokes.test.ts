import {appendKeystroke, findScan} from './keystrokes';

/** Types code between prefix and suffix, from startTime. */
function buildKeystrokes(code, {prefix = '', suffix = '', startTime = 0, intervalMs = 20} = {}) {
  return [...code].map((_character, index) => ({
    text: prefix + code.slice(0, index + 1) + suffix,
    timestamp: startTime + index * intervalMs,
  }));
}

function findScanAtEnter(keystrokes, enterDelayMs = 20) {
  const burst = keystrokes.reduce(appendKeystroke, []);
  return findScan(burst, keystrokes.at(-1).timestamp + enterDelayMs);
}

test.each([
  ['an empty field', '1001', '', ''],
  ['the end of a number', '1001', '24', ''],
  ['the middle of a number', '1001', '1', '01'],
  ['digits equal to its own', '1111', '1', '1'],
])('finds a code that was scanned into %s', (_name, code, prefix, suffix) => {
  const keystrokes = buildKeystrokes(code, {prefix, suffix});

  expect(findScanAtEnter(keystrokes)).toEqual({code, textWithoutCode: prefix + suffix});
});

test('separates a typed quantity from the scan that follows it', () => {
  const keystrokes = [
    ...buildKeystrokes('24', {intervalMs: 150}),
    ...buildKeystrokes('MG-101', {prefix: '24', startTime: 600}),
  ];

  expect(findScanAtEnter(keystrokes)).toEqual({code: 'MG-101', textWithoutCode: '24'});
});

test('keeps a code whole across a delay of 250 ms', () => {
  const keystrokes = [
    ...buildKeystrokes('2000'),
    ...buildKeystrokes('001010013', {prefix: '2000', startTime: 310}),
  ];

  expect(findScanAtEnter(keystrokes)).toEqual({code: '2000001010013', textWithoutCode: ''});
});

test.each([
  ['typed at 100 ms a key', buildKeystrokes('1200', {intervalMs: 100}), 100],
  ['three digits long, at any rate', buildKeystrokes('150', {intervalMs: 0}), 0],
  ['followed by a pause before Enter', buildKeystrokes('1200'), 500],
  ['pasted', [{text: '1200', timestamp: 0}], 0],
])('finds no scan in text that was %s', (_name, keystrokes, enterDelayMs) => {
  expect(findScanAtEnter(keystrokes, enterDelayMs)).toBeNull();
});
