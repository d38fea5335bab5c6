import {Backoff} from './Backoff';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function measureDelaySeconds(backoff: Backoff) {
  const startTime = Date.now();
  backoff.scheduleRetry(() => {});
  jest.runAllTimers();
  return (Date.now() - startTime) / 1000;
}

test('doubles the delay up to five minutes', () => {
  const backoff = new Backoff();

  const delays = Array.from({length: 8}, () => measureDelaySeconds(backoff));

  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('starts again from the shortest delay after a reset', () => {
  const backoff = new Backoff();
  measureDelaySeconds(backoff);

  backoff.reset();

  expect(measureDelaySeconds(backoff)).toBe(5);
});
