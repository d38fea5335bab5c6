import {View} from 'react-native';

import {Spinner} from './Spinner';
import {Text} from './Text';

/** The loading state of content that a skeleton cannot outline. */
export function BusyState({message}: {message: string}) {
  return (
    <View aria-busy className="flex-1 items-center justify-center gap-3">
      <Spinner />
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
