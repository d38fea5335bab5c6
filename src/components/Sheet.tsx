import {clsx} from 'clsx';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsTabletLayout} from '../hooks/useIsTabletLayout';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {ButtonRow} from './ButtonRow';
import {DiscardChangesDialog} from './DiscardChangesDialog';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {SheetScrollView} from './SheetScrollView';
import {Text} from './Text';

const MAX_WIDTH = 520;

type Props = PropsWithChildren<{
  title: string;
  /** Buttons in a row below the content. */
  footer?: ReactNode;
  /** Pass false when the children contain a list. They then get a tall area without padding. */
  scrollable?: boolean;
  /** Makes the sheet ask before it closes. */
  hasChanges?: boolean;
  /** A `ConfirmDialog` to show above the sheet. */
  dialog?: ReactNode;
  onClose: () => void;
}>;

/** A bottom sheet on a phone and a centered panel on a tablet. */
export function Sheet({
  title,
  footer,
  scrollable = true,
  hasChanges = false,
  dialog,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentered = useIsTabletLayout();
  const keyboardHeight = useKeyboardHeight();
  const [isConfirming, setIsConfirming] = useState(false);
  // Android's back button calls this while the question is open too, and then cancels it.
  const requestClose = hasChanges ? () => setIsConfirming(!isConfirming) : onClose;

  const discardDialog = isConfirming && (
    <DiscardChangesDialog onDiscard={onClose} onKeepEditing={() => setIsConfirming(false)} />
  );
  return (
    <Overlay
      position={isCentered ? 'center' : 'bottom'}
      maxWidth={MAX_WIDTH}
      dialog={discardDialog || dialog}
      onClose={requestClose}>
      <View
        className={clsx(
          'shrink overflow-hidden rounded-t-3xl bg-surface',
          isCentered && 'rounded-b-3xl',
        )}
        style={!isCentered && {paddingBottom: Math.max(0, insets.bottom - keyboardHeight)}}>
        <View className="flex-row items-center py-2 pl-4 pr-1.5">
          <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textMuted"
            onPress={requestClose}
          />
        </View>
        {scrollable ? (
          <SheetScrollView className={clsx('gap-3 px-4', footer ? 'pb-2' : 'pb-4')}>
            {children}
          </SheetScrollView>
        ) : (
          <View className="h-[520px] shrink">{children}</View>
        )}
        {footer && <ButtonRow className="px-4 py-3">{footer}</ButtonRow>}
      </View>
    </Overlay>
  );
}
