import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';

import {useIsLargeText} from '../hooks/useIsLargeText';
import {Text} from './Text';

type Props<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const isStacked = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('rounded-input bg-surface-raised', !isStacked && 'flex-row')}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={clsx('p-1 active:opacity-60', !isStacked && 'flex-1')}
            onPress={() => onChange(option.value)}>
            <View
              className={clsx(
                'min-h-9 grow items-center justify-center rounded-[9px] border px-2',
                isSelected ? 'border-border bg-surface' : 'border-transparent',
              )}>
              <Text weight="semibold" color={isSelected ? 'text' : 'gray'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
