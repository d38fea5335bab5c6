import {KeyboardScanBuffer} from './KeyboardScanBuffer';

/** Types code key by key after existingText, and presses Enter. */
function scanCode(buffer, code, existingText = '') {
  for (let length = 1; length <= code.length; length += 1) {
    buffer.recordChange(existingText + code.slice(0, length));
  }
  return buffer.submitText(existingText + code);
}

function createBufferAfterScan(code) {
  const buffer = new KeyboardScanBuffer();
  scanCode(buffer, code);
  return buffer;
}

test('strips the previous code from a field that was not cleared yet', () => {
  expect(scanCode(createBufferAfterScan('A-1'), 'B-2', 'A-1')).toBe('B-2');
});

test('strips the previous code when the platform discards the request to clear', () => {
  const buffer = createBufferAfterScan('A-1');
  buffer.recordChange('');

  expect(scanCode(buffer, 'B-2', 'A-1')).toBe('B-2');
});

test.each([
  ['the same code', 'MUG-01', 'MUG-01'],
  ['a code that starts with the previous one', 'MUG-01', 'MUG-010'],
  ['the same one-character code', '7', '7'],
])('returns %s from a cleared field', (_name, previousCode, code) => {
  expect(scanCode(createBufferAfterScan(previousCode), code)).toBe(code);
});

test('returns no code for a second Enter', () => {
  expect(createBufferAfterScan('A-1').submitText('A-1')).toBe('');
});

test('keeps a search pending after revertSubmission', () => {
  const buffer = createBufferAfterScan('mug');

  buffer.revertSubmission();
  buffer.recordChange('mugs');

  expect(buffer.pendingText).toBe('mugs');
});
