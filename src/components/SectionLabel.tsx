import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  title: string;
  action?: {label: string; icon?: IconName; onPress: () => void};
  className?: string;
};

export function SectionLabel({title, action, className}: Props) {
  return (
    <View
      className={clsx(
        'min-h-5 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1',
        className,
      )}>
      <Text
        role="heading"
        variant="small"
        weight="semibold"
        color="textMuted"
        className="shrink uppercase tracking-[0.6px]">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="-my-3 min-h-11 min-w-11 max-w-full flex-row items-center justify-end gap-1 py-3 active:opacity-60"
          onPress={action.onPress}>
          <Text variant="caption" weight="semibold" color="accent" className="shrink">
            {action.label}
          </Text>
          {action.icon && <Icon name={action.icon} size={14} color="accent" />}
        </Pressable>
      )}
    </View>
  );
}
