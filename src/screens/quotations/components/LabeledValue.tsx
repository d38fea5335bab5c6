import {View} from 'react-native';

import {Text} from '../../../components/Text';

type Props = {label: string; value: string; isEmphasized?: boolean};

/** A label and its value on one line, which a screen reader announces together. */
export function LabeledValue({label, value, isEmphasized = false}: Props) {
  const variant = isEmphasized ? 'heading' : 'body';

  return (
    <View
      accessible
      aria-label={`${label} ${value}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant={variant} color={isEmphasized ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text variant={variant} weight={isEmphasized ? 'bold' : 'semibold'} className="shrink">
        {value}
      </Text>
    </View>
  );
}
