import type {ComponentProps} from 'react';
import {Switch} from 'react-native';

import {useTheme} from '../theme/useTheme';
import {Row} from './Row';

type Props = Pick<ComponentProps<typeof Row>, 'title' | 'subtitle' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({value, onChange, ...rowProps}: Props) {
  const {colors} = useTheme();

  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          trackColor={{false: colors.textMuted, true: colors.accent}}
          thumbColor={colors.white}
          onValueChange={onChange}
        />
      }
    />
  );
}
