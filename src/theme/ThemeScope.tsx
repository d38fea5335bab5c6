import {colord} from 'colord';
import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {toKebabCase, type ThemeColors} from './tokens';
import {useTheme} from './useTheme';

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => {
      const {r, g, b} = colord(color).toRgb();
      return [`--color-${toKebabCase(name)}`, `${r} ${g} ${b}`];
    }),
  );
}

/** Defines the variables behind the Tailwind color classes. Each root view and modal needs one. */
export function ThemeScope({children}: PropsWithChildren) {
  const {colors} = useTheme();
  const style = useMemo(() => vars(toCssVariables(colors)), [colors]);

  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}
