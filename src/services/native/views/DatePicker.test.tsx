import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {DialogDatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function createPicker(onChange = jest.fn()) {
  return (
    <DialogDatePicker
      value="2027-03-15"
      languageCode="en"
      colorScheme="light"
      accentColor="#4F46E5"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test('opens at local midnight of the given date', () => {
  render(createPicker());

  expect(openDialog.mock.lastCall[0].value).toEqual(new Date(2027, 2, 15));
});

test.each([0, 23])('returns the local calendar date of a selection at hour %i', hour => {
  const onChange = jest.fn();
  render(createPicker(onChange));

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 3, 1, hour));

  expect(onChange).toHaveBeenCalledWith('2027-04-01');
});

test('does not reopen the dialog when the parent renders new callbacks', () => {
  const {rerender} = render(createPicker());

  rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});
