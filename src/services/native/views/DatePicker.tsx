import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {parseISO, startOfToday} from 'date-fns';
import {useEffect, useEffectEvent} from 'react';

import {formatCalendarDate} from '../../../domain/calendarDate';
import type {DatePickerProps} from '../../DeviceViews';

export function InlineDatePicker({
  value,
  languageCode,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseLocalDate(value)}
      locale={languageCode}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
    />
  );
}

/** Opens the dialog once. The library's component reopens it whenever a callback's identity changes. */
export function DialogDatePicker({value, onChange, onDismiss}: DatePickerProps) {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getInitialDate = useEffectEvent(() => parseLocalDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleChange(formatCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function parseLocalDate(value: string | null): Date {
  return value === null ? startOfToday() : parseISO(value);
}
