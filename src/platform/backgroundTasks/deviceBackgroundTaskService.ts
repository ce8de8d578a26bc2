import { AppRegistry } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { Spec as SystemModule } from '../../specs/NativeWaylistSystem';
import { logError, logRejection } from '../../utils/errors';
import type { BackgroundTaskReason, BackgroundTaskService } from './BackgroundTaskService';

/** The Android worker starts the task by this name. */
const HEADLESS_TASK_NAME = 'WaylistBackgroundTask';
const FETCH_INTERVAL_MINUTES = 15;

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: FETCH_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createDeviceBackgroundTaskService(
  systemModule: Pick<SystemModule, 'beginBackgroundTask' | 'endBackgroundTask'>,
): BackgroundTaskService {
  let operationCount = 0;

  return {
    onTask(handler) {
      // React Native never reports a rejected headless task as finished.
      const runTask = ({ reason }: { reason: BackgroundTaskReason }): Promise<void> =>
        logRejection(`Background task ${reason}`, handler(reason));

      AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runTask);
      registerBackgroundFetch(() => runTask({ reason: 'fetch' }));
    },

    async runWithoutSuspension(operation) {
      operationCount += 1;
      const taskKey = `operation-${operationCount}`;
      systemModule.beginBackgroundTask(taskKey);
      try {
        return await operation();
      } finally {
        systemModule.endBackgroundTask(taskKey);
      }
    },
  };
}

function registerBackgroundFetch(runTask: () => Promise<void>): void {
  async function handleFetch(event: { taskId: string; timeout: boolean }): Promise<void> {
    if (!event.timeout) {
      await runTask();
    }
    BackgroundFetch.finish(event.taskId);
  }

  BackgroundFetch.registerHeadlessTask(handleFetch);
  // Rejects on iOS while Background App Refresh is off.
  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => handleFetch({ taskId, timeout: false }),
    taskId => handleFetch({ taskId, timeout: true }),
  ).catch(error => logError('Configuring background fetch', error));
}
