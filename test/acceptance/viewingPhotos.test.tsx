import {act, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';

import {openProduct, renderCatalog, renderProduct, startSlideshow} from '../steps/catalog';
import {pressButton} from '../steps/controls';

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

async function expectZoomScale(scale) {
  await waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('photo-zoom')).transform).toContainEqual({scale}),
  );
}

test('a product opens, zooms and plays in the slideshow without a connection', async () => {
  const app = await renderCatalog();
  await app.goOffline();

  await openProduct('Everyday Mug');
  await screen.findAllByTestId('product-photo');
  await performGesture('photo-double-tap', [{x: 100, y: 100}]);
  await expectZoomScale(2.5);
  await pressButton('Back');
  await startSlideshow();

  expect(await screen.findByTestId('music-player')).toHaveProp('isPaused', false);
  expect(app.services.crashReporter.captureError).not.toHaveBeenCalled();
});

test('a pinch stops at the largest zoom', async () => {
  await renderProduct('Everyday Mug');

  await performGesture('photo-pinch', [{scale: 1}, {scale: 1}, {scale: 2}, {scale: 9}]);

  await expectZoomScale(4);
});

test('a swipe turns to the next photo', async () => {
  await renderProduct('Everyday Mug');

  await performGesture('photo-swipe', [{translationX: 0}, {translationX: -600}]);

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('the full-screen view turns to a pressed thumbnail', async () => {
  await renderProduct('Everyday Mug');
  await pressButton('View full screen');

  await pressButton('Show photo 2');

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('a product without an image shows a placeholder', async () => {
  await renderProduct('Washed Linen');

  expect(screen.getByText('No photo')).toBeOnTheScreen();
});
