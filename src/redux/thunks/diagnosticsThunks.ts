import { selectAlertFailure } from '../monitoringSelectors';
import { selectConditions } from '../slices/deviceSlice';
import { selectRefusedMonitoring } from '../slices/locationTasksSlice';
import type { AppThunk } from '../store';
import { editLocationTask } from './locationTaskThunks';
import { refreshConditions } from './monitoringThunks';

/**
 * Repeats the registrations that the system refused, including one whose switch was reverted.
 * Resolves to false if the system still refuses.
 */
export function retryRegistrations(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    await dispatch(refreshConditions());
    if (!selectConditions(getState())?.geofencingAvailable) {
      return false;
    }
    let refused = selectRefusedMonitoring(getState());
    if (refused && refused.refusal !== 'limit-reached') {
      refused = await dispatch(editLocationTask(refused.locationTaskId, { monitoring: true }));
    }
    return ![refused?.refusal, selectAlertFailure(getState())].includes('registration-failed');
  };
}
