import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatCalendarDate, isCalendarDate} from '../domain/calendarDate';
import {useFormatters} from '../hooks/useFormatters';
import {useLanguage} from '../hooks/useLanguage';
import {useServices} from '../services/ServicesContext';
import {useTheme} from '../theme/useTheme';
import {Button} from './Button';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {Sheet} from './Sheet';

type PickerProps = {
  title: string;
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
};

function DatePickerModal({title, initialValue, onSelect, onClose}: PickerProps) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const language = useLanguage();
  const {DatePicker, datePickerPresentation} = useServices().views;
  const [value, setValue] = useState(initialValue);
  const isDialog = datePickerPresentation === 'dialog';
  const picker = (
    <DatePicker
      value={value}
      languageCode={language}
      colorScheme={scheme}
      accentColor={colors.accent}
      onChange={isDialog ? onSelect : setValue}
      onDismiss={onClose}
    />
  );

  if (isDialog) {
    return picker;
  }
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onSelect(value)} />}
      onClose={onClose}>
      {picker}
    </Sheet>
  );
}

type Props = FieldProps & {
  /** A day as `yyyy-MM-dd`, or empty. Any other text is displayed unchanged. */
  value: string;
  onChange: (value: string) => void;
  onClear?: () => void;
};

export function DateField({value, onChange, ...props}: Props) {
  const {t} = useTranslation();
  const {formatFieldValue} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        text={formatFieldValue(value)}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DatePickerModal
          title={props.label}
          initialValue={isCalendarDate(value) ? value : formatCalendarDate(new Date())}
          onSelect={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
