import BackgroundFetch from 'react-native-background-fetch';

import type {BackgroundFetchService} from '../BackgroundFetchService';
import type {CrashReporter} from '../CrashReporter';

const FETCH_INTERVAL_MINUTES = 15;

/** Every path calls `finish`: the system gives fewer runs to an app that leaves a task open. */
export function createBackgroundFetchService(crashReporter: CrashReporter): BackgroundFetchService {
  return {
    registerTask(task) {
      async function runTask(taskId: string) {
        try {
          await task();
        } catch (error) {
          crashReporter.captureError(error, {operation: 'backgroundFetch'});
        } finally {
          BackgroundFetch.finish(taskId);
        }
      }

      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
      BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          enableHeadless: true,
          stopOnTerminate: false,
          startOnBoot: true,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      ).catch(() => {
        // iOS rejects when the user has turned Background App Refresh off, which is not a fault.
      });
    },
  };
}
