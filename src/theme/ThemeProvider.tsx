import {useMemo, type PropsWithChildren} from 'react';

import {createThemeColors} from './createThemeColors';
import {ThemeScope} from './ThemeScope';
import {SAMPLECASE_COLOR, type ColorScheme} from './tokens';
import {ThemeContext} from './useTheme';

type Props = PropsWithChildren<{scheme: ColorScheme; primaryColor?: string; buttonColor?: string}>;

export function ThemeProvider({
  scheme,
  primaryColor = SAMPLECASE_COLOR,
  buttonColor = SAMPLECASE_COLOR,
  children,
}: Props) {
  const theme = useMemo(
    () => ({scheme, colors: createThemeColors(scheme, {primaryColor, buttonColor})}),
    [scheme, primaryColor, buttonColor],
  );

  return (
    <ThemeContext.Provider value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}
