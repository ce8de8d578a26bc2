import { AppRegistry, AppState, Platform } from 'react-native';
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
    onTask: registerTaskHandler,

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

function registerTaskHandler(handler: (reason: BackgroundTaskReason) => Promise<void>): void {
  let isFetchConfigured = false;

  /** React Native never reports a rejected headless task as finished. */
  function runTask(reason: BackgroundTaskReason): Promise<void> {
    return logRejection(`Background task ${reason}`, handler(reason));
  }

  async function handleFetch(event: { taskId: string; timeout: boolean }): Promise<void> {
    if (!event.timeout) {
      await runTask('fetch');
    }
    BackgroundFetch.finish(event.taskId);
    configureFetch();
  }

  function configureFetch(): void {
    if (isFetchConfigured) {
      return;
    }
    isFetchConfigured = true;
    // Rejects on iOS while Background App Refresh is off.
    BackgroundFetch.configure(
      FETCH_CONFIG,
      taskId => handleFetch({ taskId, timeout: false }),
      taskId => handleFetch({ taskId, timeout: true }),
    ).catch(error => logError('Configuring background fetch', error));
  }

  BackgroundFetch.registerHeadlessTask(handleFetch);
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => async ({ reason }) => {
    await runTask(reason);
    configureFetch();
  });

  // On Android, configuring ends a running fetch job, and one may have started this process.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') {
    configureFetch();
  } else {
    AppState.addEventListener('change', state => state === 'active' && configureFetch());
  }
}
