import {clsx} from 'clsx';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {DiscardChangesDialog} from './DiscardChangesDialog';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Text} from './Text';

const MAX_WIDTH = 520;

type Props = PropsWithChildren<{
  /** The children are unmounted while this is false. */
  visible?: boolean;
  title: string;
  /** Buttons in a row below the content. */
  footer?: ReactNode;
  /** Pass false when the children contain a list. They then get a tall area without padding. */
  scrollable?: boolean;
  /** Makes the sheet ask before it closes. */
  hasChanges?: boolean;
  onClose: () => void;
}>;

/** A bottom sheet on a phone and a centered panel in the wide layout. */
export function Sheet({
  visible = true,
  title,
  footer,
  scrollable = true,
  hasChanges = false,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirming(true) : onClose;

  if (!visible) {
    return null;
  }
  return (
    <Overlay position={isWide ? 'center' : 'bottom'} maxWidth={MAX_WIDTH} onClose={requestClose}>
      <View
        className={clsx(
          'shrink overflow-hidden rounded-t-3xl bg-surface',
          isWide && 'rounded-b-3xl',
        )}
        style={!isWide && {paddingBottom: insets.bottom}}>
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
          <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
            <View className={clsx('gap-3 px-4', !footer && 'pb-4')}>{children}</View>
          </ScrollView>
        ) : (
          <View className="h-[520px] shrink">{children}</View>
        )}
        {footer && <View className="flex-row gap-3 p-4">{footer}</View>}
      </View>
      {isConfirming && (
        <DiscardChangesDialog
          onDiscard={() => {
            setIsConfirming(false);
            onClose();
          }}
          onKeepEditing={() => setIsConfirming(false)}
        />
      )}
    </Overlay>
  );
}
