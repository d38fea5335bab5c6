import {clsx} from 'clsx';
import {useContext} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {IsInButtonRowContext} from './ButtonRow';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const variants = {
  primary: {className: 'bg-button', color: 'onButton'},
  secondary: {className: 'bg-accent-soft', color: 'accent'},
  destructive: {className: 'bg-rose-soft', color: 'rose'},
  text: {className: 'bg-transparent', color: 'accent'},
} as const;

const sizes = {
  regular: {className: 'min-h-[52px] rounded-button px-4', textVariant: 'large'},
  small: {className: 'min-h-11 rounded-input px-4', textVariant: 'body'},
} as const;

type Props = Omit<PressableProps, 'children' | 'style'> & {
  label: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  loading = false,
  disabled,
  className,
  ...props
}: Props) {
  const isInRow = useContext(IsInButtonRowContext);
  const {color} = variants[variant];

  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        variants[variant].className,
        sizes[size].className,
        isInRow && ['max-w-full', variant === 'primary' ? 'grow-[100]' : 'grow'],
        disabled && 'opacity-40',
        className,
      )}
      {...props}>
      {loading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={sizes[size].textVariant}
        weight="semibold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}
