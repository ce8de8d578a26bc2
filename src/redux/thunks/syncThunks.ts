import type { PositionFix } from '../../domain/geo';
import type { DataChange } from '../../services/appData';
import { readConditions } from '../../services/monitoringService';
import { syncGeofences, type SyncScope } from '../../services/syncGeofences';
import { syncNotifications } from '../../services/syncNotifications';
import { applyPosition } from '../../services/transitionService';
import { logError, logRejection } from '../../utils/errors';
import { conditionsRead, positionRead } from '../slices/deviceSlice';
import { registrationsRead } from '../slices/locationTasksSlice';
import { undoOffered } from '../slices/undoSlice';
import type { AppThunk } from '../store';
import { writeData, type WriteOperation } from './dataThunks';

/** The path of every change that a user makes: write it, then synchronise the device. */
export function commitChange<Result extends DataChange>(
  operation: WriteOperation<Result>,
): AppThunk<Result> {
  return (dispatch, _getState, { backgroundTaskService, clock, widgetBridge }) =>
    backgroundTaskService.runWithoutSuspension(async () => {
      const result = await dispatch(writeData(operation));
      if (result.undoableChange) {
        dispatch(undoOffered({ change: result.undoableChange, nowMs: clock.getNowMs() }));
      }
      widgetBridge.refresh();
      await dispatch(syncChanges());
      return result;
    });
}

export function syncChanges(): AppThunk {
  return async dispatch => {
    const addedIds = await dispatch(syncDevice('changed'));
    if (addedIds.length > 0) {
      // Not awaited: a fix can take seconds, and until then the state `unknown` is safe.
      dispatch(checkPosition(addedIds));
    }
  };
}

/**
 * Synchronises notifications and geofences, and returns the ids of newly registered regions.
 * Never rejects: the data is committed, and the next synchronisation retries a failed one.
 */
export function syncDevice(scope: SyncScope): AppThunk<string[]> {
  return async (dispatch, _getState, context) => {
    await logRejection('syncNotifications', syncNotifications(context, scope));
    try {
      const { conditions, registrations, addedIds } = await syncGeofences(context, scope);
      dispatch(conditionsRead(conditions));
      dispatch(registrationsRead(registrations));
      return addedIds;
    } catch (error) {
      logError('syncGeofences', error);
      return [];
    }
  };
}

/** Requests one position and compares it with the monitored regions. Never rejects. */
export function checkPosition(addedIds: string[] = []): AppThunk<PositionFix | null> {
  return async (dispatch, _getState, context) => {
    const position = await context.locationProvider
      .getCurrentPosition()
      .catch(error => logError('getCurrentPosition', error));
    if (!position) {
      return null;
    }
    dispatch(positionRead(position));
    try {
      const conditions = await readConditions(context);
      await dispatch(
        writeData((sql, nowMs) => applyPosition(sql, { position, conditions, addedIds }, nowMs)),
      );
      await syncNotifications(context, 'changed');
    } catch (error) {
      logError('applyPosition', error);
    }
    return position;
  };
}
