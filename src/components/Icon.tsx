import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';

import type {ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

export type IconName = IoniconsIconName;

type Props = {name: IconName; size?: number; color?: ColorName};

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({name, size = 20, color = 'text'}: Props) {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
