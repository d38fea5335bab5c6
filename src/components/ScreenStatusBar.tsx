import {useIsFocused} from '@react-navigation/native';
import {colord} from 'colord';
import {StatusBar} from 'react-native';

import type {ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

/** Keeps the status bar legible on `background` while the screen is focused. */
export function ScreenStatusBar({background}: {background: ColorName}) {
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const barStyle = colord(colors[background]).isDark() ? 'light-content' : 'dark-content';

  return isFocused ? <StatusBar barStyle={barStyle} /> : null;
}
