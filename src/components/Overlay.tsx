import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeScope} from '../theme/ThemeScope';
import {FadeIn} from './FadeIn';
import {ToastHost} from './ToastHost';

type Props = PropsWithChildren<{
  position: 'bottom' | 'center';
  maxWidth?: number;
  onClose: () => void;
}>;

/** The modal layer of sheets and dialogs: a backdrop, and content that avoids the keyboard. */
export function Overlay({position, maxWidth, onClose, children}: Props) {
  const insets = useSafeAreaInsets();

  // iOS cannot present a modal while another one animates out, so the modal has no animation.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <ThemeScope>
        <FadeIn style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-black/60" />
        </FadeIn>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <View
            pointerEvents="box-none"
            className={clsx(
              'flex-1 items-center',
              position === 'bottom' ? 'justify-end pt-6' : 'justify-center p-6',
            )}
            style={{marginTop: insets.top}}>
            <FadeIn offset={32} style={[styles.content, {maxWidth}]}>
              {children}
            </FadeIn>
          </View>
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {width: '100%', flexShrink: 1},
});
