import {createContext, useContext} from 'react';

import {createThemeColors} from './createThemeColors';
import {SAMPLECASE_COLOR, type ColorScheme, type ThemeColors} from './tokens';

type Theme = {scheme: ColorScheme; colors: ThemeColors};

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: createThemeColors('light', {
    primaryColor: SAMPLECASE_COLOR,
    buttonColor: SAMPLECASE_COLOR,
  }),
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
