import {clsx} from 'clsx';
import {Text as NativeText, type TextProps} from 'react-native';

import type {ColorName} from '../theme/tokens';
import {MAX_FONT_SCALE} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

const weightClasses = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const variants = {
  poster: {className: 'text-poster leading-[52px]', weight: 'bold'},
  display: {className: 'text-display leading-[34px]', weight: 'bold'},
  title: {className: 'text-title leading-[28px]', weight: 'bold'},
  heading: {className: 'text-heading leading-[24px]', weight: 'bold'},
  large: {className: 'text-large leading-[22px]', weight: 'regular'},
  body: {className: 'text-body leading-[21px]', weight: 'regular'},
  caption: {className: 'text-caption leading-[18px]', weight: 'regular'},
  small: {className: 'text-small leading-[16px]', weight: 'regular'},
} as const;

type Props = TextProps & {
  variant?: keyof typeof variants;
  weight?: keyof typeof weightClasses;
  color?: ColorName;
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  className,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  const defaults = variants[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(defaults.className, weightClasses[weight ?? defaults.weight], className)}
      style={[{color: colors[color]}, style]}
      {...props}
    />
  );
}
