import type { LocationTask } from '../../domain/locationTask';
import { normalizeSearchText } from '../../domain/text';
import type { Columns } from '../statements';

type BooleanField = 'monitoring' | 'monitoringAutoStopped' | 'visitAlerted';

export type LocationTaskRow = Omit<LocationTask, BooleanField | 'activeWeekdays'> &
  Record<BooleanField, number> & { activeWeekdays: string };

export const SELECT_LOCATION_TASK = `SELECT id, place_name AS placeName, details, latitude, longitude,
  radius_m AS radiusM, monitoring, monitoring_auto_stopped AS monitoringAutoStopped,
  alert_on AS alertOn, active_from_date AS activeFromDate, active_weekdays AS activeWeekdays,
  active_start_time AS activeStartTime, active_end_time AS activeEndTime,
  inside_state AS insideState, last_transition_at AS lastTransitionAt, last_alert_at AS lastAlertAt,
  snoozed_until AS snoozedUntil, visit_alerted AS visitAlerted, drift_exit_at AS driftExitAt,
  deferred_alert_at AS deferredAlertAt, scheduled_alert_at AS scheduledAlertAt,
  pending_alert_at AS pendingAlertAt, created_at AS createdAt, updated_at AS updatedAt
  FROM location_task`;

export function toLocationTask(row: LocationTaskRow): LocationTask {
  return {
    ...row,
    monitoring: row.monitoring === 1,
    monitoringAutoStopped: row.monitoringAutoStopped === 1,
    visitAlerted: row.visitAlerted === 1,
    activeWeekdays: Array.from(row.activeWeekdays, Number),
  };
}

export function toLocationTaskColumns(locationTask: Partial<LocationTask>): Columns {
  return {
    id: locationTask.id,
    place_name: locationTask.placeName,
    details: locationTask.details,
    latitude: locationTask.latitude,
    longitude: locationTask.longitude,
    radius_m: locationTask.radiusM,
    monitoring: locationTask.monitoring,
    monitoring_auto_stopped: locationTask.monitoringAutoStopped,
    alert_on: locationTask.alertOn,
    active_from_date: locationTask.activeFromDate,
    active_weekdays: locationTask.activeWeekdays?.join(''),
    active_start_time: locationTask.activeStartTime,
    active_end_time: locationTask.activeEndTime,
    inside_state: locationTask.insideState,
    last_transition_at: locationTask.lastTransitionAt,
    last_alert_at: locationTask.lastAlertAt,
    snoozed_until: locationTask.snoozedUntil,
    visit_alerted: locationTask.visitAlerted,
    drift_exit_at: locationTask.driftExitAt,
    deferred_alert_at: locationTask.deferredAlertAt,
    scheduled_alert_at: locationTask.scheduledAlertAt,
    pending_alert_at: locationTask.pendingAlertAt,
    search_text: locationTask.placeName && normalizeSearchText(locationTask.placeName),
    created_at: locationTask.createdAt,
    updated_at: locationTask.updatedAt,
  };
}
