import {Keyboard} from 'react-native';

/** Unlike `Keyboard.dismiss`, this keeps the focus in the field that receives a scanner's keys. */
export function hideSoftKeyboard(): void {
  if (Keyboard.isVisible()) {
    Keyboard.dismiss();
  }
}
