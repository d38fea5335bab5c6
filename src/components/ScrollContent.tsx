import {clsx} from 'clsx';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ColumnCountContext, useContentWidthStyle} from './ColumnCountContext';

/** Leaves room for a field's error and a `BottomBar` between the caret and the keyboard. */
const KEYBOARD_OFFSET = 120;

type Props = PropsWithChildren<{
  /** Stands beside the children when the `Screen` shows two columns, and below them otherwise. */
  secondColumn?: ReactNode;
}>;

/** Padded, centered, scrolling content that keeps the focused field above the keyboard. */
export function ScrollContent({secondColumn, children}: Props) {
  const insets = useSafeAreaInsets();
  const contentWidthStyle = useContentWidthStyle();
  const isSideBySide = useContext(ColumnCountContext) === 2;
  const columnClassName = clsx('gap-3', isSideBySide && 'flex-1');

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <View
        className={clsx('w-full self-center p-4', isSideBySide ? 'flex-row gap-6' : 'gap-3')}
        style={[contentWidthStyle, {marginBottom: insets.bottom}]}>
        <View className={columnClassName}>{children}</View>
        {secondColumn && <View className={columnClassName}>{secondColumn}</View>}
      </View>
    </KeyboardAwareScrollView>
  );
}
