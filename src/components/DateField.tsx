import {format, isValid, parseISO} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '../hooks/useFormatters';
import {useServices} from '../services/ServicesContext';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';

type Props = FieldProps & {
  /** A day as `yyyy-MM-dd`, or empty. Any other text is displayed unchanged. */
  value: string;
  minimumDate?: Date;
  onChange: (value: string) => void;
  onClear?: () => void;
};

export function DateField({value, minimumDate, onChange, className, ...props}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {DatePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const date = parseISO(value);

  function selectDate(selectedDate: Date) {
    setIsOpen(false);
    onChange(format(selectedDate, 'yyyy-MM-dd'));
  }

  return (
    <View className={className}>
      <PickerField
        text={isValid(date) ? formatDate(date) : value}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        onPress={() => setIsOpen(!isOpen)}
        {...props}
      />
      {isOpen && (
        <DatePicker
          value={isValid(date) ? date : new Date()}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
