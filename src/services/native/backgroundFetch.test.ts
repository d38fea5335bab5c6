import BackgroundFetch from 'react-native-background-fetch';

import {createBackgroundFetchService} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function registerTask(task: () => Promise<void>) {
  const captureError = jest.fn();
  createBackgroundFetchService({captureError}).registerTask(task);
  const [, onEvent, onTimeout] = jest.mocked(BackgroundFetch.configure).mock.calls[0];
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0];
  return {captureError, onEvent, onTimeout, runHeadlessTask};
}

beforeEach(() => jest.clearAllMocks());

test('runs and finishes the task after Android has terminated the app', async () => {
  const task = jest.fn();

  await registerTask(task).runHeadlessTask({taskId: 'fetch', timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('reports and finishes a task that fails', async () => {
  const error = new Error('Task failed');
  const {captureError, onEvent} = registerTask(() => Promise.reject(error));

  await onEvent('fetch');

  expect(captureError).toHaveBeenCalledWith(error, {operation: 'backgroundFetch'});
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a task that is still running at the timeout', () => {
  const {onEvent, onTimeout} = registerTask(() => new Promise(() => {}));

  onEvent('fetch');
  onTimeout?.('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes without running the task again on a headless timeout', async () => {
  const task = jest.fn();

  await registerTask(task).runHeadlessTask({taskId: 'fetch', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
