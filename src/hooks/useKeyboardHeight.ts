import {useKeyboardState} from 'react-native-keyboard-controller';

/** `isVisible` alone ignores the height, which is 0 while the hidden scan field has the focus. */
export function useKeyboardHeight(): number {
  return useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
}
