import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Leaves room for a field's error and a `BottomBar` between the caret and the keyboard. */
const KEYBOARD_OFFSET = 120;

/** A padded, centered, scrolling column that keeps the focused field above the keyboard. */
export function ScrollContent({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <View
        className="w-full max-w-content gap-3 self-center p-4"
        style={{marginBottom: insets.bottom}}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
