import {formatPlaybackTime} from './formatPlaybackTime';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [725, '12:05'],
  [3725, '1:02:05'],
])('formats totalSeconds=%d as %s', (totalSeconds, expected) => {
  expect(formatPlaybackTime(totalSeconds)).toBe(expected);
});
