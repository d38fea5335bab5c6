import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

export type FieldProps = {label: string; hint?: string; error?: string; className?: string};

/** A form control's label, with its error or hint below. */
export function Field({label, hint, error, className, children}: PropsWithChildren<FieldProps>) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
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
