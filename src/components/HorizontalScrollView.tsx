import type {Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

export function HorizontalScrollView(props: ScrollViewProps & {ref?: Ref<ScrollView>}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
