import {clsx} from 'clsx';
import {createContext, type PropsWithChildren} from 'react';
import {View} from 'react-native';

export const IsInButtonRowContext = createContext(false);

/** The primary button takes the free width. Buttons whose labels do not fit side by side stack. */
export function ButtonRow({className, children}: PropsWithChildren<{className?: string}>) {
  return (
    <View className={clsx('flex-row flex-wrap items-center justify-center gap-3', className)}>
      <IsInButtonRowContext.Provider value>{children}</IsInButtonRowContext.Provider>
    </View>
  );
}
