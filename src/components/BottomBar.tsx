import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToastOffset} from '../features/toast/useToastOffset';
import {ButtonRow} from './ButtonRow';
import {useContentWidthStyle} from './ColumnCountContext';
import {useEdgeToEdgeStyle} from './SideInsetsContext';

const MIN_BOTTOM_PADDING = 12;

type Props = PropsWithChildren<{
  /** Content above the row of buttons, such as totals. */
  summary?: ReactNode;
  /** Moves the bar above the keyboard, for a bar that holds a field or submits a form. */
  avoidsKeyboard?: boolean;
}>;

/** Holds a screen's main actions in a row, above the home indicator. */
export function BottomBar({summary, avoidsKeyboard = false, children}: Props) {
  const insets = useSafeAreaInsets();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const contentWidthStyle = useContentWidthStyle();
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  useToastOffset(height);

  return (
    <KeyboardStickyView
      enabled={avoidsKeyboard}
      offset={{opened: paddingBottom - MIN_BOTTOM_PADDING}}>
      <View
        className="border-t border-border bg-surface pt-3"
        style={[edgeToEdgeStyle, {paddingBottom}]}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        <View className="w-full gap-3 self-center px-4" style={contentWidthStyle}>
          {summary}
          <ButtonRow>{children}</ButtonRow>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
