import uuid from 'react-native-uuid';
import type { LocationTaskDraft } from '../../domain/locationTask';
import * as locationTaskService from '../../services/locationTaskService';
import type { RefusedMonitoring } from '../slices/locationTasksSlice';
import type { AppThunk } from '../store';
import { commitWithMonitoring } from './monitoringThunks';
import { commitChange } from './syncThunks';

export interface AddedLocationTask {
  locationTaskId: string;
  refused: RefusedMonitoring | null;
}

export function addLocationTask(draft: LocationTaskDraft): AppThunk<AddedLocationTask> {
  return async dispatch => {
    const locationTaskId = uuid.v4();
    const refused = await dispatch(
      commitWithMonitoring(draft.monitoring ? locationTaskId : null, (sql, nowMs) =>
        locationTaskService.addLocationTask(sql, locationTaskId, draft, nowMs),
      ),
    );
    return { locationTaskId, refused };
  };
}

/** `changes` holds only the edited fields, such as `{ monitoring: true }` from the switch. */
export function editLocationTask(
  locationTaskId: string,
  changes: Partial<LocationTaskDraft>,
): AppThunk<RefusedMonitoring | null> {
  return commitWithMonitoring(changes.monitoring ? locationTaskId : null, (sql, nowMs) =>
    locationTaskService.editLocationTask(sql, locationTaskId, changes, nowMs),
  );
}

export function deleteLocationTask(locationTaskId: string): AppThunk<unknown> {
  return commitChange(sql => locationTaskService.deleteLocationTask(sql, locationTaskId));
}
