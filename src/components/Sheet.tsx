import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsWideLayout} from '../hooks/useIsWideLayout';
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
  onClose: () => void;
}>;

/** A bottom sheet on a phone and a centered panel in the wide layout. */
export function Sheet({
  visible = true,
  title,
  footer,
  scrollable = true,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  if (!visible) {
    return null;
  }
  return (
    <Overlay position={isWide ? 'center' : 'bottom'} maxWidth={MAX_WIDTH} onClose={onClose}>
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
          <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
        </View>
        {scrollable ? (
          <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 pb-4">{children}</View>
          </ScrollView>
        ) : (
          <View className="h-[520px] shrink">{children}</View>
        )}
        {footer && <View className="flex-row gap-3 px-4 pb-4">{footer}</View>}
      </View>
    </Overlay>
  );
}
