import {View} from 'react-native';

import {Chip} from './Chip';
import {HorizontalScrollView} from './HorizontalScrollView';

type Props<Value> = {
  options: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The chips above a list, of which one is selected. */
export function FilterBar<Value>({options, value, onChange}: Props<Value>) {
  return (
    <View>
      <HorizontalScrollView contentContainerClassName="gap-2 px-4 pb-1 pt-2">
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.count ? `${option.label} ${option.count}` : option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </HorizontalScrollView>
    </View>
  );
}
