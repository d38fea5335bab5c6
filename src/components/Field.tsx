import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

export type FieldProps = {
  label: string;
  /** A control at the trailing end of the label's line. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
  className?: string;
};

/** A form control's label, with its error or hint below. */
export function Field({
  label,
  labelAction,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" weight="semibold" className="flex-1">
          {label}
        </Text>
        {labelAction}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="rose">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
