import {ActivityIndicator} from 'react-native';

import type {ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

export function Spinner({color = 'accent'}: {color?: ColorName}) {
  const {colors} = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
