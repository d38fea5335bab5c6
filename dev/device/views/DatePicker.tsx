import type {DatePickerProps} from '../../../src/services/DeviceViews';

export function DatePicker({value, languageCode, colorScheme, onChange}: DatePickerProps) {
  return (
    <input
      type="date"
      className="date-picker"
      data-testid="date-picker"
      lang={languageCode}
      style={{colorScheme}}
      max="9999-12-31"
      defaultValue={value ?? undefined}
      onChange={event => {
        if (event.target.value !== '') {
          onChange(event.target.value);
        }
      }}
    />
  );
}
