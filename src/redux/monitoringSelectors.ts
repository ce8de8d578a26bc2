import { createSelector } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../domain/duration';
import type { PositionFix } from '../domain/geo';
import {
  getMonitoringStatus,
  isMonitoringFailure,
  type MonitoringFailure,
  type MonitoringStatus,
} from '../domain/monitoringStatus';
import { selectConditions } from './slices/deviceSlice';
import { selectLocationTasks, selectRegistrations } from './slices/locationTasksSlice';
import type { RootState } from './store';

export const POSITION_MAX_AGE_MS = 10 * MINUTE_MS;

const selectMonitoredLocationTasks = createSelector([selectLocationTasks], locationTasks =>
  locationTasks.filter(locationTask => locationTask.monitoring),
);

/** The status, by id, of each location task whose switch is on. */
export const selectMonitoringStatuses = createSelector(
  [selectMonitoredLocationTasks, selectConditions, selectRegistrations],
  (locationTasks, conditions, registrations): Map<string, MonitoringStatus> =>
    new Map(
      locationTasks.map(locationTask => {
        const registration = registrations.find(
          ({ locationTaskId }) => locationTaskId === locationTask.id,
        );
        return [locationTask.id, getMonitoringStatus(locationTask, conditions, registration)];
      }),
    ),
);

export function selectMonitoringStatus(state: RootState, locationTaskId: string): MonitoringStatus {
  return selectMonitoringStatuses(state).get(locationTaskId) ?? 'off';
}

export function selectMonitoredCount(state: RootState): number {
  return selectMonitoredLocationTasks(state).length;
}

/** Why at least one location task whose switch is on cannot alert. */
export function selectMonitoringFailure(state: RootState): MonitoringFailure | undefined {
  return [...selectMonitoringStatuses(state).values()].find(isMonitoringFailure);
}

/** The latest position, while it is recent enough to show a distance. */
export function selectRecentPosition({ app, device }: RootState): PositionFix | null {
  const { position } = device;
  return position && app.nowMs - position.measuredAt < POSITION_MAX_AGE_MS ? position : null;
}
