import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Pressable, View, type AccessibilityProps} from 'react-native';

import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import type {ColorName} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Muted text at the trailing edge, or below the title where both do not fit on a line. */
  value?: string;
  /** Content at the trailing edge that moves below the title at large text sizes. */
  details?: ReactNode;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
};

export function Row({
  title,
  titleColor,
  subtitle,
  value,
  details,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
  selected = false,
  ...props
}: Props) {
  const isLargeText = useIsLargeText();
  const isValueStacked = useIsNarrowLayout() || isLargeText;
  const className = clsx(
    'min-h-12 flex-row items-center gap-3 px-3.5 py-3',
    selected ? 'bg-accent-soft' : 'bg-surface',
  );
  const mutedColor = selected ? 'gray' : 'textMuted';
  const valueText = value ? (
    <Text
      variant="caption"
      color={mutedColor}
      className={clsx(!isValueStacked && 'max-w-[45%] text-right')}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={mutedColor}>
            {subtitle}
          </Text>
        ) : null}
        {isValueStacked && valueText}
        {isLargeText && <View className="items-start">{details}</View>}
      </View>
      {!isValueStacked && valueText}
      {!isLargeText && details}
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return (
      <View className={className} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      className={clsx(className, 'active:bg-surface-raised')}
      onPress={onPress}
      {...props}>
      {content}
    </Pressable>
  );
}
