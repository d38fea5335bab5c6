import {clsx} from 'clsx';
import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';

import {MAX_FONT_SCALE} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {ScanAwareInput, type ScanAwareInputProps} from './ScanAwareInput';

const variants = {
  header: {className: 'bg-brand-field', textColor: 'onBrand', hintColor: 'onBrandMuted'},
  surface: {className: 'bg-surface-raised', textColor: 'text', hintColor: 'gray'},
} as const;

export type SearchFieldHandle = {clear: () => void; focus: () => void};

type Props = Omit<ScanAwareInputProps, 'value' | 'ref'> & {
  placeholder: string;
  onChangeText: (text: string) => void;
  variant?: keyof typeof variants;
  ref?: Ref<SearchFieldHandle>;
};

/** Fills its row. Uncontrolled, because `value` interrupts Pinyin composition on iOS. */
export function SearchField({variant = 'header', onChangeText, ref, ...props}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(props.defaultValue));
  const {className, textColor, hintColor} = variants[variant];

  function handleChangeText(text: string) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current?.clear();
    handleChangeText('');
  }

  useImperativeHandle(ref, () => ({clear: clearText, focus: () => inputRef.current?.focus()}));

  return (
    <View className={clsx('flex-1 flex-row items-center rounded-input pl-3', className)}>
      <Icon name="search-outline" size={18} color={hintColor} />
      <ScanAwareInput
        ref={inputRef}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors[hintColor]}
        cursorColor={colors[textColor]}
        className="min-h-11 min-w-0 flex-1 px-2 py-2 text-large"
        style={{color: colors[textColor]}}
        onChangeText={handleChangeText}
        {...props}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          size={18}
          color={hintColor}
          onPress={clearText}
        />
      )}
    </View>
  );
}
