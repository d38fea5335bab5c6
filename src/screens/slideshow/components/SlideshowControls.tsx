import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../../components/IconButton';
import {OptionSheet} from '../../../components/OptionSheet';
import {PresentationLock} from '../../../components/PresentationLock';
import {Text} from '../../../components/Text';
import {
  selectCatalogPreferences,
  setSlideInterval,
  SLIDE_INTERVALS_SECONDS,
  toggleMusic,
} from '../../../features/catalog/catalogSlice';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useStartPresentation} from '../../../features/presentation/useStartPresentation';
import {useToastOffset} from '../../../features/toast/useToastOffset';

const CONTROLS_HEIGHT = 66;

type Props = {
  isPaused: boolean;
  hasMusic: boolean;
  productNumber: number;
  productCount: number;
  onTogglePause: () => void;
};

export function SlideshowControls({
  isPaused,
  hasMusic,
  productNumber,
  productCount,
  onTogglePause,
}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const startPresentation = useStartPresentation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const {slideIntervalSeconds, isMusicMuted} = useAppSelector(selectCatalogPreferences);
  const [isChoosingInterval, setIsChoosingInterval] = useState(false);
  useToastOffset(useSafeAreaInsets().bottom + CONTROLS_HEIGHT);

  return (
    <View className="w-full max-w-form self-center px-4 py-3">
      <View className="flex-row items-center justify-between rounded-full border border-border bg-surface px-3 py-1">
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'catalog.slideshow.play' : 'catalog.slideshow.pause')}
          onPress={onTogglePause}
        />
        <Pressable
          role="button"
          accessibilityHint={t('catalog.slideshow.interval')}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
          onPress={() => setIsChoosingInterval(true)}>
          <Text weight="semibold" maxFontSizeMultiplier={1.3}>
            {t('catalog.slideshow.seconds', {seconds: slideIntervalSeconds})}
          </Text>
        </Pressable>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          className="min-w-16 text-center">
          {isPaused
            ? t('catalog.slideshow.paused')
            : t('catalog.slideshow.position', {number: productNumber, total: productCount})}
        </Text>
        {hasMusic && (
          <IconButton
            icon={isMusicMuted ? 'volume-mute' : 'musical-notes'}
            label={t(isMusicMuted ? 'catalog.slideshow.unmute' : 'catalog.slideshow.mute')}
            onPress={() => dispatch(toggleMusic())}
          />
        )}
        {isPresenting ? (
          <PresentationLock color="text" />
        ) : (
          <IconButton
            icon="lock-open-outline"
            label={t('catalog.presentation.start')}
            onPress={startPresentation}
          />
        )}
      </View>
      {isChoosingInterval && (
        <OptionSheet
          title={t('catalog.slideshow.interval')}
          options={SLIDE_INTERVALS_SECONDS.map(seconds => ({
            value: seconds,
            label: t('catalog.slideshow.secondsOption', {seconds}),
          }))}
          value={slideIntervalSeconds}
          onSelect={seconds => dispatch(setSlideInterval(seconds))}
          onClose={() => setIsChoosingInterval(false)}
        />
      )}
    </View>
  );
}
