import {Pressable} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

/** An ancestor in a breadcrumb, with the separator that follows it. */
export function BreadcrumbLink({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <Pressable
      role="link"
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 pr-1.5 active:opacity-60"
      onPress={onPress}>
      <Text
        variant="caption"
        weight="semibold"
        color="accent"
        numberOfLines={1}
        className="max-w-48">
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="textMuted" />
    </Pressable>
  );
}
