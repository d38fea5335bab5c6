import {clsx} from 'clsx';
import {Pressable, View, type PressableProps} from 'react-native';

import {HEADER_MAX_FONT_SCALE, MAX_FONT_SCALE} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const variants = {
  default: {className: 'border-border bg-surface', color: 'text'},
  muted: {className: 'border-border bg-surface', color: 'textMuted'},
  action: {className: 'border-border bg-surface', color: 'accent'},
  outlined: {className: 'border-accent bg-surface', color: 'accent'},
  header: {className: 'border-brand-field bg-brand-field', color: 'onBrand'},
} as const;

const selectedVariant = {className: 'border-brand bg-brand', color: 'onBrand'} as const;

type Props = Omit<PressableProps, 'children' | 'style'> & {
  label: string;
  variant?: keyof typeof variants;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A color from the company's data, such as a tag's. */
  dotColor?: string;
};

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  variant = 'default',
  selected,
  icon,
  trailingIcon,
  dotColor,
  className,
  ...props
}: Props) {
  const {className: pillClassName, color} = selected ? selectedVariant : variants[variant];

  return (
    <Pressable
      role="button"
      aria-selected={selected}
      className={clsx(
        'max-w-full py-1 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}>
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          pillClassName,
        )}>
        {dotColor && !selected ? (
          <View className="h-2 w-2 rounded-full" style={{backgroundColor: dotColor}} />
        ) : null}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={variant === 'header' ? HEADER_MAX_FONT_SCALE : MAX_FONT_SCALE}
          className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
