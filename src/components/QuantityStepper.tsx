import Big from 'big.js';
import {clsx} from 'clsx';
import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, useWindowDimensions, View} from 'react-native';

import {BURST_TIMEOUT_MS} from '../domain/keystrokes';
import {parseNumberInput} from '../domain/numberInput';
import {
  addQuantities,
  formatQuantity,
  isQuantityWithinLimit,
  QUANTITY_LIMIT,
  roundUpToBatch,
  subtractQuantity,
  type RoundedQuantity,
} from '../domain/quantity';
import {useToast} from '../features/toast/useToast';
import {MAX_FONT_SCALE} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {ScanAwareInput} from './ScanAwareInput';

const DIGIT_WIDTH = 10.5;
const MAX_VISIBLE_DIGIT_COUNT = 11;
const MIN_INPUT_WIDTH = 44;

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

export type QuantityStepperHandle = {
  /**
   * Applies text that is still being typed, since a press on another control does not blur the
   * field. Returns the resulting quantity, or null when the text is refused.
   */
  commitText: () => RoundedQuantity | null;
};

type Props = {
  /** The product's name, for the accessibility labels. */
  name: string;
  value: string;
  minBatch: string;
  allowZero?: boolean;
  disabled?: boolean;
  /** Receives a multiple of `minBatch` below the quantity limit. */
  onChange: (value: string) => void;
  ref?: Ref<QuantityStepperHandle>;
};

export function QuantityStepper({
  name,
  value,
  minBatch,
  allowZero = false,
  disabled = false,
  onChange,
  ref,
}: Props) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {fontScale} = useWindowDimensions();
  const [typedText, setTypedText] = useState<string | null>(null);
  // Two commits can precede the next render, and the text must be applied only once.
  const uncommittedTextRef = useRef<string | null>(null);
  const text = typedText ?? new Big(value).toFixed();
  const digitCount = Math.min(text.length, MAX_VISIBLE_DIGIT_COUNT);
  const textWidth = (digitCount + 1) * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const displayedQty = parseNumberInput(text) ?? value;
  const decrementedQty = subtractQuantity(displayedQty, minBatch);

  function applyQuantity(requestedQty: string | null): RoundedQuantity | null {
    uncommittedTextRef.current = null;
    setTypedText(null);
    if (requestedQty === null) {
      showToast({type: 'warning', title: t('common.quantity.invalid')});
      return null;
    }
    const {qty, wasRounded} =
      allowZero && requestedQty === '0'
        ? {qty: '0', wasRounded: false}
        : roundUpToBatch(requestedQty, minBatch);
    if (!isQuantityWithinLimit(qty)) {
      const limit = formatQuantity(QUANTITY_LIMIT);
      showToast({type: 'warning', title: t('common.quantity.tooLarge', {limit})});
      return null;
    }
    if (wasRounded) {
      showToast({
        type: 'info',
        title: t('common.quantity.rounded', {qty: formatQuantity(qty)}),
        message: t('common.quantity.batch', {minBatch: formatQuantity(minBatch)}),
      });
    }
    if (!new Big(qty).eq(value)) {
      onChange(qty);
    }
    return {qty, wasRounded};
  }

  function commitText(): RoundedQuantity | null {
    const uncommittedText = uncommittedTextRef.current;
    if (uncommittedText === null) {
      return {qty: value, wasRounded: false};
    }
    return applyQuantity(
      allowZero && uncommittedText === '' ? '0' : parseNumberInput(uncommittedText),
    );
  }

  function handleChangeText(nextText: string) {
    uncommittedTextRef.current = nextText;
    setTypedText(nextText);
  }

  useImperativeHandle(ref, () => ({commitText}));

  // Android's back key hides the keyboard without blurring the field. So can a scanner's first key,
  // so the text must have stopped changing.
  const commitSettledText = useEffectEvent(commitText);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      const textAtHide = uncommittedTextRef.current;
      clearTimeout(timer);
      timer = setTimeout(
        () => uncommittedTextRef.current === textAtHide && commitSettledText(),
        BURST_TIMEOUT_MS,
      );
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, []);

  return (
    <View className="flex-row items-center rounded-[14px] bg-accent-soft">
      <StepButton
        icon="remove"
        label={t('common.quantity.decrease', {name})}
        disabled={disabled || (allowZero ? displayedQty : decrementedQty) === '0'}
        onPress={() => applyQuantity(decrementedQty)}
      />
      <ScanAwareInput
        aria-label={t('common.quantity.label', {name})}
        value={text}
        editable={!disabled}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="h-11 p-0 text-center text-large font-bold text-text"
        style={{width: Math.max(MIN_INPUT_WIDTH, textWidth)}}
        onChangeText={handleChangeText}
        onBlur={commitText}
      />
      <StepButton
        icon="add"
        label={t('common.quantity.increase', {name})}
        disabled={disabled}
        onPress={() => applyQuantity(addQuantities(displayedQty, minBatch))}
      />
    </View>
  );
}
