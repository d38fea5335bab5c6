import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';

import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

type Props = FieldProps & {
  /** The displayed value; empty when nothing is chosen. */
  text: string;
  placeholder?: string;
  accessibilityLabel?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  placeholder,
  accessibilityLabel,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: Props) {
  const {t} = useTranslation();
  const isClearable = text !== '' && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center rounded-input border border-border bg-background">
        <Pressable
          role="button"
          aria-label={accessibilityLabel ?? fieldProps.label}
          aria-valuetext={text}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 px-3.5 py-3 active:opacity-60"
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}>
          <Text variant="large" color={text ? 'text' : 'textMuted'} className="flex-1">
            {text || placeholder}
          </Text>
          <Icon name={icon} size={18} color="textMuted" />
        </Pressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', {label: fieldProps.label})}
            size={18}
            color="textMuted"
            className="-ml-3"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
