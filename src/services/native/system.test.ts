import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

import {createSystemService} from './system';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));

test('keeps the screen awake until the last caller releases it', () => {
  const system = createSystemService();
  const releaseFirst = system.keepScreenAwake();
  const releaseSecond = system.keepScreenAwake();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
