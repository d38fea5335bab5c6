import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';

export type Size = {width: number; height: number};

/** Returns a view's size and its `onLayout` handler. Until the first layout, the size is the window's. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const {width, height} = measuredSize ?? windowSize;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setMeasuredSize(layout);
    }
  }

  return [{width, height}, handleLayout];
}
