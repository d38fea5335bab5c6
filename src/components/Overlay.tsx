import {clsx} from 'clsx';
import {createContext, useContext, useState, type PropsWithChildren, type ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsShortLayout} from '../hooks/useIsShortLayout';
import {ThemeScope} from '../theme/ThemeScope';
import {FadeIn} from './FadeIn';
import {KeyboardCapture} from './KeyboardCapture';
import {ModalQueue} from './ModalQueue';
import {ToastHost} from './ToastHost';

const IsInsideModalContext = createContext(false);

type LayerProps = PropsWithChildren<{
  position: 'bottom' | 'center';
  maxWidth: number;
  onClose: () => void;
}>;

function Layer({
  position,
  maxWidth,
  isCovered,
  onClose,
  children,
}: LayerProps & {isCovered: boolean}) {
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();

  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <FadeIn style={StyleSheet.absoluteFill}>
        <View className="flex-1 bg-black/60" />
      </FadeIn>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <View
          pointerEvents="box-none"
          className={clsx(
            'flex-1 items-center',
            isShort ? 'pt-2' : 'pt-6',
            position === 'bottom' ? 'justify-end' : 'justify-center px-6 pb-6',
          )}
          style={{marginTop: insets.top}}>
          <FadeIn offset={32} style={[styles.content, {maxWidth}]}>
            {children}
          </FadeIn>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

type Props = LayerProps & {
  /**
   * An overlay above this one. It shares the native modal, because iOS can leave a modal presented
   * when it closes together with a nested one.
   */
  dialog?: ReactNode;
};

/** The modal of a sheet or a dialog: a backdrop, and content that avoids the keyboard. */
export function Overlay({dialog, ...layerProps}: Props) {
  const isInsideModal = useContext(IsInsideModalContext);
  const [isShown, setIsShown] = useState(false);
  const layer = <Layer {...layerProps} isCovered={Boolean(dialog)} />;

  if (isInsideModal) {
    return layer;
  }

  // iOS cannot present a modal while another one animates out, so the modal has no animation.
  return (
    <ModalQueue>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="none"
        supportedOrientations={['portrait', 'landscape']}
        onShow={() => setIsShown(true)}
        onRequestClose={layerProps.onClose}>
        <KeyboardCapture isWindowShown={isShown} />
        <ThemeScope>
          {layer}
          <IsInsideModalContext.Provider value>{dialog}</IsInsideModalContext.Provider>
          <ToastHost position="top" />
        </ThemeScope>
      </Modal>
    </ModalQueue>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {width: '100%', flexShrink: 1},
});
