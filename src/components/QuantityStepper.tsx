import {clsx} from 'clsx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput, useWindowDimensions, View} from 'react-native';

import {Icon, type IconName} from './Icon';

const DIGIT_WIDTH = 10.5;
const MIN_INPUT_WIDTH = 44;
const MAX_FONT_SCALE = 1.5;

type StepButtonProps = {icon: IconName; label: string; disabled: boolean; onPress: () => void};

function StepButton({icon, label, disabled, onPress}: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={clsx('p-[3px] active:opacity-60', disabled && 'opacity-40')}
      onPress={onPress}>
      <View className="h-10 w-10 items-center justify-center rounded-[11px] bg-surface">
        <Icon name={icon} size={18} color="accent" />
      </View>
    </Pressable>
  );
}

type Props = {
  /** The product's name, for the accessibility labels. */
  name: string;
  quantity: string;
  canDecrement?: boolean;
  disabled?: boolean;
  onIncrement: () => void;
  onDecrement: () => void;
  /** Receives the unparsed text when the user leaves the field after typing. */
  onCommitText: (text: string) => void;
  /** Receives each keystroke. Pressing a button elsewhere does not blur the field on a phone. */
  onChangeText?: (text: string) => void;
};

export function QuantityStepper({
  name,
  quantity,
  canDecrement = true,
  disabled = false,
  onIncrement,
  onDecrement,
  onCommitText,
  onChangeText,
}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? quantity;
  const textWidth = (text.length + 1) * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  function commitText() {
    if (typedText !== null) {
      setTypedText(null);
      onCommitText(typedText);
    }
  }

  function applyStep(onStep: () => void) {
    setTypedText(null);
    onStep();
  }

  return (
    <View className="flex-row items-center rounded-[14px] bg-accent-soft">
      <StepButton
        icon="remove"
        label={t('common.quantity.decrease', {name})}
        disabled={disabled || !canDecrement}
        onPress={() => applyStep(onDecrement)}
      />
      <TextInput
        aria-label={t('common.quantity.label', {name})}
        value={text}
        editable={!disabled}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={12}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="h-11 p-0 text-center text-large font-bold text-text"
        style={{width: Math.max(MIN_INPUT_WIDTH, textWidth)}}
        onChangeText={newText => {
          setTypedText(newText);
          onChangeText?.(newText);
        }}
        onBlur={commitText}
      />
      <StepButton
        icon="add"
        label={t('common.quantity.increase', {name})}
        disabled={disabled}
        onPress={() => applyStep(onIncrement)}
      />
    </View>
  );
}
