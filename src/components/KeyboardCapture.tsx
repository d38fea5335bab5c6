import {useLayoutEffect, useRef} from 'react';
import {Keyboard, type TextInput} from 'react-native';

import {useAppSelector} from '../features/hooks';
import {selectIsKeyboardCaptureEnabled} from '../features/scanning/scannerSlice';
import {useScanRouting} from '../features/scanning/ScanProvider';
import {HiddenScanField} from './HiddenScanField';

type Props = {
  /** React Native records a field as focused even if its window could not focus it yet. */
  isWindowShown: boolean;
};

/**
 * Takes a keyboard-mode scanner's keys for its window. The app and each modal mount one, because
 * Android sends keys only to the topmost window. The latest one is active.
 */
export function KeyboardCapture({isWindowShown}: Props) {
  const {listener, hiddenFieldRef, registerHiddenField} = useScanRouting();
  const isEnabled = useAppSelector(selectIsKeyboardCaptureEnabled);
  const inputRef = useRef<TextInput>(null);

  useLayoutEffect(() => {
    // A field in a covered window would otherwise keep the focus, and receive no keys.
    Keyboard.dismiss();
    return registerHiddenField(inputRef);
  }, [registerHiddenField]);

  const isActive = isEnabled && isWindowShown && hiddenFieldRef === inputRef;
  return isActive && listener ? <HiddenScanField inputRef={inputRef} onScan={listener} /> : null;
}
