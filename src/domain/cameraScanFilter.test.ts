import {createCameraScanFilter} from './cameraScanFilter';

test('accepts a code that stays in view only once', () => {
  const isNewScan = createCameraScanFilter();

  expect([0, 2000, 4000].map(timeMs => isNewScan('A', timeMs))).toEqual([true, false, false]);
});

test('accepts a code again after it has left the view', () => {
  const isNewScan = createCameraScanFilter();

  expect([0, 3500].map(timeMs => isNewScan('A', timeMs))).toEqual([true, true]);
});

test('accepts each of two codes that share the view once', () => {
  const isNewScan = createCameraScanFilter();

  expect(['A', 'B', 'A'].map(code => isNewScan(code, 0))).toEqual([true, true, false]);
});
