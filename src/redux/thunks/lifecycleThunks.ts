import { getDatabaseFailure } from '../../db/databaseFailure';
import type { BackgroundTaskReason } from '../../platform/backgroundTasks/BackgroundTaskService';
import { trackDuration } from '../../services/analyticsService';
import { postMessage } from '../../services/messageService';
import { hasExpiredRegistration, invalidateRegistrations } from '../../services/syncGeofences';
import { logError, logRejection } from '../../utils/errors';
import { selectMonitoredCount } from '../monitoringSelectors';
import { databaseFailed, selectDatabaseFailure, selectIsLoaded } from '../slices/appSlice';
import { connectivityChanged, regionalFormatRead } from '../slices/deviceSlice';
import type { AppThunk } from '../store';
import { saveDailySnapshot } from './backupThunks';
import { loadData, writeData } from './dataThunks';
import { refreshConditions, retryRefusedMonitoring } from './monitoringThunks';
import { handleNotificationResponse } from './notificationThunks';
import { finishInterruptedRecovery } from './recoveryThunks';
import { checkPosition, syncDevice } from './syncThunks';
import { applyElapsedTime } from './timeThunks';
import { handleQueuedTransitions } from './transitionThunks';

/** Subscribes to everything that can happen with no screen. Dispatch it once, as the bundle loads. */
export function startBackgroundHandlers(): AppThunk {
  return async (dispatch, _getState, context) => {
    const runTask = (reason: BackgroundTaskReason): Promise<void> =>
      logRejection(`Background task ${reason}`, dispatch(runBackgroundTask(reason)));

    context.backgroundTaskService.onTask(runTask);
    context.geofenceService.onTransition(() => runTask('transition'));
    context.notifier.onResponse(response =>
      logRejection('handleNotificationResponse', dispatch(handleNotificationResponse(response))),
    );
    context.permissionService.onConditionsChange(() =>
      logRejection('refreshConditions', dispatch(refreshConditions())),
    );
    context.pushService.onMessage(message =>
      logRejection('postMessage', postMessage(context, { ...message, id: `push:${message.id}` })),
    );
    context.connectivity.onChange(isOnline => dispatch(connectivityChanged(isOnline)));

    await logRejection('handleQueuedTransitions', dispatch(handleQueuedTransitions()));
    await logRejection('PushService.register', context.pushService.register());
  };
}

/** Runs when the screens mount, and on Retry. Never rejects. */
export function openApp(): AppThunk {
  return async (dispatch, getState, context) => {
    const startMs = context.clock.getNowMs();
    const isFirstLoad = !selectIsLoaded(getState());
    dispatch(regionalFormatRead(context.deviceInfo.getRegionalFormat()));
    await dispatch(applyElapsedTime());
    try {
      await dispatch(finishInterruptedRecovery());
      await dispatch(loadData());
    } catch (error) {
      logError('openApp', error);
      dispatch(databaseFailed(getDatabaseFailure(error)));
      return;
    }

    if (isFirstLoad) {
      await logRejection('trackDuration', trackDuration(context, 'app_start', startMs));
    }
    await logRejection('runForegroundWork', dispatch(runForegroundWork()));
    await dispatch(saveDailySnapshot());
  };
}

/** Runs on each return to the foreground. */
export function resumeApp(): AppThunk {
  return async (dispatch, getState) => {
    // A corrupt database may still be readable, and loading it would close the recovery screen.
    if (selectDatabaseFailure(getState()) !== 'corrupt') {
      await dispatch(openApp());
    }
  };
}

function runForegroundWork(): AppThunk {
  return async (dispatch, getState, { widgetBridge }) => {
    widgetBridge.refresh();
    await logRejection('handleQueuedTransitions', dispatch(handleQueuedTransitions()));
    const addedIds = await dispatch(syncDevice('all'));
    await dispatch(retryRefusedMonitoring());
    if (selectMonitoredCount(getState()) > 0) {
      await dispatch(checkPosition(addedIds));
    }
  };
}

function runBackgroundTask(reason: BackgroundTaskReason): AppThunk {
  return (dispatch, getState, context) =>
    context.backgroundTaskService.runWithoutSuspension(async () => {
      await logRejection('handleQueuedTransitions', dispatch(handleQueuedTransitions()));
      await dispatch(applyElapsedTime());
      if (reason === 'widget' && selectIsLoaded(getState())) {
        // In a floating window the app stays in the foreground while the widget is used.
        await dispatch(loadData());
      }
      if (reason === 'geofencesLost') {
        await context.mutexes.geofences.runExclusive(() =>
          logRejection('invalidateRegistrations', dispatch(writeData(invalidateRegistrations))),
        );
      }

      const needsFullSync =
        reason === 'geofencesLost' ||
        reason === 'timeChange' ||
        (reason === 'fetch' && (await hasExpiredRegistration(context)));
      const addedIds = await dispatch(syncDevice(needsFullSync ? 'all' : 'changed'));
      if (addedIds.length > 0) {
        await dispatch(checkPosition(addedIds));
      }
      if (reason === 'fetch') {
        await dispatch(saveDailySnapshot());
      }
    });
}
