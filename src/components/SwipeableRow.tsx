import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export type SwipeAction = {label: string; icon: IconName; tone: Tone; onPress: () => void};

/**
 * Reveals `actions` on a swipe to the left. They are shortcuts, hidden from screen readers, so each
 * also needs a visible control.
 */
export function SwipeableRow({actions, children}: PropsWithChildren<{actions: SwipeAction[]}>) {
  const {colors} = useTheme();

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden className="flex-row">
          {actions.map(({label, icon, tone, onPress}) => (
            <Pressable
              key={label}
              tabIndex={-1}
              className="min-w-20 items-center justify-center gap-1 px-3 active:opacity-70"
              style={{backgroundColor: colors[`${tone}Soft`]}}
              onPress={() => {
                swipeable.close();
                onPress();
              }}>
              <Icon name={icon} color={tone} />
              <Text variant="small" weight="semibold" color={tone}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}>
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
