import {useState} from 'react';
import {Pressable} from 'react-native';

import type {SearchResults} from '../../../features/catalog/catalogApi';
import {selectCatalogPreferences} from '../../../features/catalog/catalogSlice';
import {useCompany} from '../../../features/company/useCompany';
import {useAppSelector} from '../../../features/hooks';
import {useMediaUri} from '../../../features/media/useMediaUri';
import {useServices} from '../../../services/ServicesContext';
import {useSlides} from '../useSlides';
import {SlideshowControls} from './SlideshowControls';
import {SlideView} from './SlideView';

export function SlideshowPlayer({results}: {results: SearchResults}) {
  const {views} = useServices();
  const musicUri = useMediaUri(useCompany().musicUrl, 'original');
  const {slideIntervalSeconds, isMusicMuted} = useAppSelector(selectCatalogPreferences);
  const [isPaused, setIsPaused] = useState(false);
  const {previous, current, next} = useSlides(
    results,
    isPaused ? null : slideIntervalSeconds * 1000,
  );
  const togglePause = () => setIsPaused(!isPaused);

  return (
    <>
      <Pressable testID="slide-area" accessible={false} className="flex-1" onPress={togglePause}>
        {/* The current slide fades in over the previous one, while the next one decodes unseen. */}
        {[previous, current, next].map(
          slide =>
            slide && (
              <SlideView
                key={slide.sequence}
                slide={slide}
                isVisible={slide !== next}
                isCurrent={slide === current}
              />
            ),
        )}
      </Pressable>
      <SlideshowControls
        isPaused={isPaused}
        hasMusic={musicUri !== null}
        productNumber={(current?.productIndex ?? 0) + 1}
        productCount={results.rowIds.length}
        onTogglePause={togglePause}
      />
      {musicUri !== null && (
        <views.MusicPlayer uri={musicUri} isPaused={isPaused || isMusicMuted} />
      )}
    </>
  );
}
