import { isPermissionRefusal } from '../../domain/monitoringStatus';
import type { Permission, PermissionResult } from '../../platform/permissions/PermissionService';
import { mergeChanges } from '../../services/appData';
import { editLocationTask } from '../../services/locationTaskService';
import { readConditions, startMonitoring } from '../../services/monitoringService';
import { logRejection } from '../../utils/errors';
import { selectHasOpenTask, selectMonitoringStatus } from '../monitoringSelectors';
import {
  monitoringRefused,
  refusalCleared,
  selectRefusedMonitoring,
  type RefusedMonitoring,
} from '../slices/locationTasksSlice';
import type { AppThunk } from '../store';
import type { WriteOperation } from './dataThunks';
import { commitChange, syncChanges } from './syncThunks';

/**
 * Commits `operation`, and in the same transaction turns on the monitoring of `locationTaskId`
 * unless that is null. After a refusal the operation still counts, and the switch is off.
 */
export function commitWithMonitoring(
  locationTaskId: string | null,
  operation: WriteOperation,
): AppThunk<RefusedMonitoring | null> {
  return async (dispatch, getState, context) => {
    if (locationTaskId === null) {
      await dispatch(commitChange(operation));
      return null;
    }

    const conditions = await readConditions(context);
    const attempt = await dispatch(
      commitChange(async (sql, nowMs) => {
        const change = await operation(sql, nowMs);
        const result = await startMonitoring(sql, locationTaskId, conditions, nowMs);
        return {
          ...result,
          ...mergeChanges([change, result]),
          undoableChange: change.undoableChange,
        };
      }),
    );

    let { refusal } = attempt;
    if (
      attempt.isStarted &&
      selectMonitoringStatus(getState(), locationTaskId) === 'registration-failed'
    ) {
      refusal = 'registration-failed';
      const stopMonitoring = commitChange((sql, nowMs) =>
        editLocationTask(sql, locationTaskId, { monitoring: false }, nowMs),
      );
      await logRejection('stopMonitoring', dispatch(stopMonitoring));
    }

    const hadOpenTask = selectHasOpenTask(getState(), locationTaskId);
    dispatch(
      refusal ? monitoringRefused({ locationTaskId, refusal, hadOpenTask }) : refusalCleared(),
    );
    return selectRefusedMonitoring(getState());
  };
}

/** Repeats an attempt that a permission refused, since the user may have granted it by now. */
export function retryRefusedMonitoring(): AppThunk {
  return async (dispatch, getState) => {
    const refused = selectRefusedMonitoring(getState());
    if (refused?.hadOpenTask && !selectHasOpenTask(getState(), refused.locationTaskId)) {
      // A widget has completed the task since, and monitoring would reopen it.
      dispatch(refusalCleared());
    } else if (
      refused &&
      (isPermissionRefusal(refused.refusal) || refused.refusal === 'channel-blocked')
    ) {
      await dispatch(commitWithMonitoring(refused.locationTaskId, async () => ({})));
    }
  };
}

/** Reads the permissions again, and starts or stops whatever depends on them. */
export function refreshConditions(): AppThunk {
  return async dispatch => {
    await dispatch(syncChanges());
    await dispatch(retryRefusedMonitoring());
  };
}

export function requestPermission(permission: Permission): AppThunk<PermissionResult> {
  return async (dispatch, _getState, { permissionService }) => {
    const result = await permissionService.request(permission);
    await dispatch(refreshConditions());
    return result;
  };
}
