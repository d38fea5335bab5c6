import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A padded, centered, scrolling column that keeps the focused field above the keyboard. */
export function ScrollContent({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
      <View
        className="w-full max-w-content gap-3 self-center p-4"
        style={{marginBottom: insets.bottom}}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
