import {type RefObject, useEffect, useState} from 'react';
import {Platform, TextInput} from 'react-native';

import {KeyboardScanBuffer} from '../domain/KeyboardScanBuffer';

/** No event reports that another field lost the focus while a hardware keyboard is attached. */
const FOCUS_POLL_INTERVAL_MS = 40;

/** These keyboard types bypass a Chinese input method, which would compose the scanner's keys. */
const ASCII_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

type Props = {inputRef: RefObject<TextInput | null>; onScan: (code: string) => void};

/** An invisible field that takes a keyboard-mode scanner's keys when no other field is focused. */
export function HiddenScanField({inputRef, onScan}: Props) {
  const [buffer] = useState(() => new KeyboardScanBuffer());

  useEffect(() => {
    // Two polls must agree, because no field has the focus while it moves between two others.
    let wasUnfocused = true;
    function claimFocus() {
      const isUnfocused = !TextInput.State.currentlyFocusedInput();
      if (isUnfocused && wasUnfocused) {
        inputRef.current?.focus();
      }
      wasUnfocused = isUnfocused;
    }
    claimFocus();
    const timer = setInterval(claimFocus, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inputRef]);

  function handleSubmit(fieldText: string) {
    const code = buffer.submitText(fieldText);
    inputRef.current?.clear();
    if (code !== '') {
      onScan(code);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      testID="keyboard-capture"
      aria-hidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      disableKeyboardShortcuts
      keyboardType={ASCII_KEYBOARD_TYPE}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      className="absolute left-0 top-0 h-px w-px p-0 opacity-0"
      onChangeText={fieldText => buffer.recordChange(fieldText)}
      onSubmitEditing={event => handleSubmit(event.nativeEvent.text)}
    />
  );
}
