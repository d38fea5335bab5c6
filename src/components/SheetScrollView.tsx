import {clsx} from 'clsx';
import {useRef, useState, type PropsWithChildren} from 'react';
import {ScrollView, TextInput, View, type LayoutChangeEvent} from 'react-native';

/** Leaves room for a field's error below it. */
const FIELD_MARGIN = 32;

/** Scrolls the focused field into view when the keyboard makes the sheet lower. */
export function SheetScrollView({className, children}: PropsWithChildren<{className: string}>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > visibleHeight + 1;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setVisibleHeight(layout.height);
    const field = TextInput.State.currentlyFocusedInput();
    if (field && contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const overflow = top + height + FIELD_MARGIN - layout.height;
        if (overflow > 0) {
          scrollRef.current?.scrollTo({y: Math.min(top, overflow), animated: false});
        }
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      className={clsx('grow-0 border-y', isOverflowing ? 'border-border' : 'border-transparent')}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}
