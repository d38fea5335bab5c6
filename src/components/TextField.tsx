import {clsx} from 'clsx';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {MAX_FONT_SCALE} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Field, type FieldProps} from './Field';
import {ScanAwareInput, type ScanAwareInputProps} from './ScanAwareInput';

export type TextFieldProps = ScanAwareInputProps & FieldProps & {trailing?: ReactNode};

/**
 * For text that may be Chinese, pass `defaultValue`: `value` and `maxLength` interrupt Pinyin
 * composition on iOS.
 */
export function TextField({
  label,
  labelAction,
  hint,
  error,
  className,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = isFocused ? 'border-accent' : 'border-border';

  return (
    <Field label={label} labelAction={labelAction} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-input border bg-background',
          error ? 'border-rose' : borderClassName,
          props.editable === false && 'opacity-50',
        )}>
        <ScanAwareInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 px-3.5 py-3 text-large text-text',
            props.multiline ? 'min-h-28' : 'min-h-[50px]',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}
