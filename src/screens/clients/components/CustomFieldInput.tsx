import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, type TextInputProps} from 'react-native';

import {DateField} from '../../../components/DateField';
import type {FieldProps} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/OptionSheet';
import {PickerField} from '../../../components/PickerField';
import {Text} from '../../../components/Text';
import {isEmailField, isPhoneField, type ClientField} from '../../../domain/clientFields';
import {useFieldMask} from '../../../features/clients/useFieldMask';
import type {ClientFormValues} from '../clientForm';
import {MASK} from './FieldRow';

type InputProps = {control: Control<ClientFormValues>; initialField: ClientField; index: number};

function getKeyboardProps(field: ClientField): Omit<TextInputProps, 'onBlur'> {
  if (field.type === 'number') {
    // The decimal keypad has no minus sign.
    return {keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'};
  }
  if (isEmailField(field)) {
    return {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false};
  }
  return isPhoneField(field) ? {inputMode: 'tel'} : {multiline: field.value.includes('\n')};
}

function PickerInput({control, initialField, index, ...fieldProps}: InputProps & FieldProps) {
  const {t} = useTranslation();
  const {value, onChange} = useController({control, name: `fields.${index}.value`}).field;
  const [isOpen, setIsOpen] = useState(false);
  const clearValue = () => onChange('');

  if (initialField.type === 'date') {
    return <DateField {...fieldProps} value={value} onChange={onChange} onClear={clearValue} />;
  }
  // The stored value stays selectable after the company removes it from the options.
  const options = [...new Set([...initialField.options, initialField.value])].filter(Boolean);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={value}
        placeholder={t('clients.form.choose')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        onClear={clearValue}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options.map(option => ({value: option, label: option}))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type HideCheckboxProps = {label: string; checked: boolean; onChange: (checked: boolean) => void};

function HideCheckbox({label, checked, onChange}: HideCheckboxProps) {
  const {t} = useTranslation();
  const color = checked ? 'accent' : 'textMuted';

  return (
    <Pressable
      role="checkbox"
      aria-label={t('clients.detail.hideField', {label})}
      aria-checked={checked}
      className="-mb-1.5 -mt-5 flex-row items-center gap-1 pb-1.5 pl-4 pt-5 active:opacity-60"
      onPress={() => onChange(!checked)}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {t('clients.detail.hide')}
      </Text>
    </Pressable>
  );
}

/** The input for one of the company's fields. `clientId` is absent for a new client. */
export function CustomFieldInput({clientId = '', ...inputProps}: InputProps & {clientId?: string}) {
  const {t} = useTranslation();
  const {control, initialField, index} = inputProps;
  const {label, type, hideable} = initialField;
  const {isMasked, toggleMask} = useFieldMask(clientId, initialField);
  const {value: isHidden, onChange: setIsHidden} = useController({
    control,
    name: `fields.${index}.isHidden`,
  }).field;
  const fieldProps: FieldProps = {
    label,
    hint: isHidden ? t('clients.form.hiddenHint') : undefined,
    labelAction: (hideable || initialField.isHidden) && (
      <HideCheckbox label={label} checked={isHidden} onChange={setIsHidden} />
    ),
  };

  if (isMasked && initialField.value !== '') {
    return (
      <PickerField
        {...fieldProps}
        accessibilityLabel={t('clients.detail.showField', {label})}
        text={MASK}
        icon="eye-outline"
        onPress={toggleMask}
      />
    );
  }
  if (type === 'date' || type === 'choice') {
    return <PickerInput {...inputProps} {...fieldProps} />;
  }
  return (
    <FormTextField
      {...getKeyboardProps(initialField)}
      {...fieldProps}
      control={control}
      name={`fields.${index}.value`}
    />
  );
}
