import {clsx} from 'clsx';
import {View} from 'react-native';

import type {Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';

type Props = {label: string; tone?: Tone; className?: string};

export function Badge({label, tone = 'accent', className}: Props) {
  const {colors} = useTheme();

  return (
    <View
      className={clsx('rounded-lg px-2 py-[3px]', className)}
      style={{backgroundColor: colors[`${tone}Soft`]}}>
      <Text variant="small" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
