import {act, screen} from '@testing-library/react-native';

import {renderCatalog, startSlideshow} from '../steps/catalog';
import {chooseOption, pressButton, pressElement} from '../steps/controls';

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
});

async function renderSlideshow() {
  const app = await renderCatalog();
  await startSlideshow();
  return app;
}

async function advanceSeconds(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

// The three products that have images have 2, 1 and 2 of them.
test('shows each image of a product for 5 s before the next product', async () => {
  await renderSlideshow();

  await advanceSeconds(9);
  expect(screen.getByText('Everyday Mug')).toBeOnTheScreen();

  await advanceSeconds(1);
  expect(screen.getByText('Hearth Teapot')).toBeOnTheScreen();
});

test('uses the chosen interval', async () => {
  await renderSlideshow();

  await chooseOption('5 s', '3 seconds');
  await advanceSeconds(6);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('loops with no more than three slides mounted', async () => {
  await renderSlideshow();

  await advanceSeconds(50);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getAllByTestId('slide', {includeHiddenElements: true})).toHaveLength(3);
});

test('a tap pauses the slides and the music', async () => {
  await renderSlideshow();

  await pressElement(screen.getByTestId('slide-area'));
  await advanceSeconds(10);

  expect(screen.getByTestId('music-player')).toHaveProp('isPaused', true);
  await pressElement(screen.getByTestId('slide-area'));
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('the music can be muted', async () => {
  await renderSlideshow();

  await pressButton('Mute music');

  expect(screen.getByTestId('music-player')).toHaveProp('isPaused', true);
});

test('plays only the products of the selected tag', async () => {
  await renderCatalog();
  await pressElement(screen.getAllByRole('button', {name: 'Handmade'})[0]);

  await startSlideshow();

  expect(screen.getByText('Moon Vase')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('keeps the screen awake until Back is pressed', async () => {
  const {services} = await renderSlideshow();
  expect(services.system.wakeLockCount).toBe(1);

  await pressButton('Back');

  expect(services.system.wakeLockCount).toBe(0);
});
