import {useContext, useEffect, useId} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ToastStateContext, type Toast} from '../features/toast/ToastContext';
import {useToast} from '../features/toast/useToast';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {useTheme} from '../theme/useTheme';
import {Button} from './Button';
import {FadeIn} from './FadeIn';
import {IconBox} from './IconBox';
import {Text} from './Text';

const appearances = {
  success: {icon: 'checkmark-circle-outline', tone: 'green'},
  info: {icon: 'information-circle-outline', tone: 'blue'},
  warning: {icon: 'alert-circle-outline', tone: 'amber'},
  error: {icon: 'close-circle-outline', tone: 'rose'},
} as const;

function ToastCard({toast: {title, message, type = 'success', action}}: {toast: Toast}) {
  const {colors} = useTheme();
  const {hideToast} = useToast();
  const {icon, tone} = appearances[type];

  return (
    <View className="rounded-button bg-surface shadow-lg shadow-black/20">
      <View className="flex-row items-center overflow-hidden rounded-button border border-border">
        <View className="w-1 self-stretch" style={{backgroundColor: colors[tone]}} />
        <Pressable
          role="alert"
          className="flex-1 flex-row items-center gap-3 p-3"
          onPress={hideToast}>
          <IconBox icon={icon} tone={tone} />
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            {message ? (
              <Text variant="caption" color="textMuted">
                {message}
              </Text>
            ) : null}
          </View>
        </Pressable>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

/** Draws the toast. A modal covers the root's host and mounts its own; the latest host draws. */
export function ToastHost({position}: {position: 'top' | 'bottom'}) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const {registerHost} = useToast();
  const {toast, activeHostId, bottomBarHeight} = useContext(ToastStateContext);

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (toast === null || activeHostId !== hostId) {
    return null;
  }
  const offset =
    position === 'top'
      ? {top: insets.top}
      : {bottom: Math.max(insets.bottom, bottomBarHeight, keyboardHeight)};

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4 py-3"
      style={offset}>
      <FadeIn offset={12} style={styles.toast}>
        <ToastCard toast={toast} />
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({toast: {width: '100%', maxWidth: 480}});
