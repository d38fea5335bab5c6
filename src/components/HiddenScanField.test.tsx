import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {TextInput} from 'react-native';

import {HiddenScanField} from './HiddenScanField';

const OTHER_FIELD = {};
const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
const focusField = jest.mocked(TextInput.prototype.focus);

beforeEach(() => {
  jest.useFakeTimers();
  focusField.mockClear();
  getFocusedInput.mockReturnValue(OTHER_FIELD);
  render(<HiddenScanField inputRef={createRef()} onScan={jest.fn()} />);
});

test('takes the focus within 80 ms after another field loses it', () => {
  getFocusedInput.mockReturnValue(null);

  jest.advanceTimersByTime(80);

  expect(focusField).toHaveBeenCalled();
});

test('does not take the focus while it moves between two other fields', () => {
  getFocusedInput.mockReturnValueOnce(null);

  jest.advanceTimersByTime(1000);

  expect(focusField).not.toHaveBeenCalled();
});
