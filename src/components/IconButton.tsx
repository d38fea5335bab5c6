import {clsx} from 'clsx';
import {Pressable, type PressableProps} from 'react-native';

import type {ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

const variants = {
  plain: {className: 'rounded-full', color: 'text'},
  tinted: {className: 'rounded-input bg-accent-soft', color: 'accent'},
  floating: {className: 'rounded-full bg-surface', color: 'text'},
  field: {className: 'rounded-input bg-brand-field', color: 'onBrand'},
} as const;

export type IconButtonProps = Omit<PressableProps, 'children' | 'style'> & {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variants[variant].color,
  size = 22,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-60',
        variants[variant].className,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
