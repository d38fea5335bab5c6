import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToastOffset} from '../features/toast/useToastOffset';

const MIN_BOTTOM_PADDING = 12;

type Props = PropsWithChildren<{
  /** Content above the row of buttons, such as totals. */
  summary?: ReactNode;
}>;

/** Holds a screen's main actions in a row, above the home indicator. */
export function BottomBar({summary, children}: Props) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastOffset(height);

  return (
    <View
      className="border-t border-border bg-surface pt-3"
      style={{paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING)}}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View className="w-full max-w-content gap-3 self-center px-4">
        {summary}
        <View className="flex-row items-center gap-3">{children}</View>
      </View>
    </View>
  );
}
