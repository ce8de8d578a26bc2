import { createSelector } from '@reduxjs/toolkit';
import { canPostNotifications } from '../domain/alertConditions';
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
import { selectSchedules } from './slices/schedulesSlice';
import { selectOpenTasks } from './slices/tasksSlice';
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

export function selectHasOpenTask(state: RootState, locationTaskId: string): boolean {
  return selectOpenTasks(state).some(task => task.locationTaskId === locationTaskId);
}

export const selectHasTimedReminder = createSelector(
  [selectOpenTasks, selectSchedules],
  (openTasks, schedules) =>
    openTasks.some(task => task.reminderTime !== null) ||
    schedules.some(({ active, notify }) => active && notify),
);

/** Why a monitored location task or a timed reminder cannot alert, if there is one that cannot. */
export const selectAlertFailure = createSelector(
  [selectMonitoringStatuses, selectHasTimedReminder, selectConditions],
  (statuses, hasTimedReminder, conditions): MonitoringFailure | undefined => {
    const monitoringFailure = [...statuses.values()].find(isMonitoringFailure);
    if (monitoringFailure || !hasTimedReminder || !conditions || canPostNotifications(conditions)) {
      return monitoringFailure;
    }
    return conditions.notificationsAllowed ? 'channel-blocked' : 'notifications-denied';
  },
);

/** The latest position, while it is recent enough to show a distance. */
export function selectRecentPosition({ app, device }: RootState): PositionFix | null {
  const { position } = device;
  return position && app.nowMs - position.measuredAt < POSITION_MAX_AGE_MS ? position : null;
}
