import {clsx} from 'clsx';
import {type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../../components/Button';
import {CartSummaryButton} from '../../../components/CartSummaryButton';
import {DraftSheet} from '../../../components/DraftSheet';
import {Text} from '../../../components/Text';
import {useToastOffset} from '../../../features/toast/useToastOffset';
import {useIsShortLayout} from '../../../hooks/useIsShortLayout';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Draws an aiming frame over the camera view in `children`, with the cart's summary below it. */
export function Viewfinder({onDone, children}: PropsWithChildren<{onDone: () => void}>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isSwitching, setIsSwitching] = useState(false);
  useToastOffset(isShort ? 0 : footerHeight + insets.bottom);

  return (
    <View className={clsx('flex-1', isShort && 'flex-row')}>
      <View className="flex-1 overflow-hidden rounded-3xl">
        {children}
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="h-44 w-3/4 max-w-form">
            {CORNER_CLASSES.map(cornerClass => (
              <View
                key={cornerClass}
                className={clsx('absolute h-10 w-10 border-white', cornerClass)}
              />
            ))}
          </View>
        </View>
      </View>
      <View
        className={clsx('gap-4 self-center p-4', isShort ? 'w-[42%]' : 'w-full max-w-form')}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        <Text color="gray" className="text-center">
          {t('catalog.camera.hint')}
        </Text>
        <View className="flex-row items-center gap-3 rounded-3xl bg-surface p-2 pl-5">
          <CartSummaryButton onPress={() => setIsSwitching(true)} />
          <Button label={t('common.done')} className="min-w-24" onPress={onDone} />
        </View>
      </View>
      {isSwitching && <DraftSheet onClose={() => setIsSwitching(false)} />}
    </View>
  );
}
