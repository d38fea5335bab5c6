import {clsx} from 'clsx';
import {View} from 'react-native';

import type {Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

const sizes = {
  regular: {className: 'h-10 w-10 rounded-input', iconSize: 20},
  large: {className: 'h-[72px] w-[72px] rounded-3xl', iconSize: 32},
};

type Props = {icon: IconName; tone?: Tone; size?: keyof typeof sizes};

export function IconBox({icon, tone = 'accent', size = 'regular'}: Props) {
  const {colors} = useTheme();

  return (
    <View
      className={clsx('items-center justify-center', sizes[size].className)}
      style={{backgroundColor: colors[`${tone}Soft`]}}>
      <Icon name={icon} size={sizes[size].iconSize} color={tone} />
    </View>
  );
}
