import {clsx} from 'clsx';
import {View} from 'react-native';

/** A placeholder block. `className` gives its size and radius. */
export function Skeleton({className}: {className: string}) {
  return <View aria-hidden className={clsx('bg-gray-soft/70', className)} />;
}
