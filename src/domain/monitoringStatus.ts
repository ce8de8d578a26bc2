import {
  listBlockingConditions,
  type AlertConditions,
  type BlockingCondition,
} from './alertConditions';
import { MAX_MONITORED_COUNT, type CircularRegion, type LocationTask } from './locationTask';

/** The latest attempt to register a region. Android cannot list its geofences. */
export interface GeofenceRegistration extends CircularRegion {
  locationTaskId: string;
  attemptedAt: number;
  /** Null if the attempt succeeded and the region has not been removed since. */
  errorMessage: string | null;
}

/** Why a location task whose switch is on cannot alert. */
export type MonitoringFailure = BlockingCondition | 'registration-failed';

/** Why the switch could not be turned on. */
export type MonitoringRefusal = MonitoringFailure | 'limit-reached';

/**
 * - `registering`: the system has not confirmed the region yet.
 * - `background-restricted`: monitored, but alerts may be late.
 */
export type MonitoringStatus =
  'off' | 'registering' | 'active' | 'background-restricted' | MonitoringFailure;

export function isSameRegion(left: CircularRegion, right: CircularRegion): boolean {
  return (
    left.latitude === right.latitude &&
    left.longitude === right.longitude &&
    left.radiusM === right.radiusM
  );
}

/** `conditions` is null until they are first read; the last registration then decides alone. */
export function getMonitoringStatus(
  locationTask: LocationTask,
  conditions: AlertConditions | null,
  registration: GeofenceRegistration | undefined,
): MonitoringStatus {
  if (!locationTask.monitoring) {
    return 'off';
  }
  const [blockingCondition] = conditions ? listBlockingConditions(conditions) : [];
  if (blockingCondition) {
    return blockingCondition;
  }
  if (!registration || !isSameRegion(registration, locationTask)) {
    return 'registering';
  }
  if (registration.errorMessage !== null) {
    return 'registration-failed';
  }
  return conditions?.backgroundRestricted ? 'background-restricted' : 'active';
}

/** True only if a transition would reach the user. */
export function canAlert(status: MonitoringStatus): boolean {
  return status === 'active' || status === 'background-restricted';
}

export function isMonitoringFailure(status: MonitoringStatus): status is MonitoringFailure {
  return !canAlert(status) && status !== 'off' && status !== 'registering';
}

export function getMonitoringRefusal(
  conditions: AlertConditions,
  monitoredCount: number,
): MonitoringRefusal | null {
  if (monitoredCount >= MAX_MONITORED_COUNT) {
    return 'limit-reached';
  }
  // Location services are often off for a short time, and monitoring resumes when they return.
  return (
    listBlockingConditions(conditions).find(condition => condition !== 'location-services-off') ??
    null
  );
}

/** True if a system permission prompt can remove the refusal. */
export function isPermissionRefusal(refusal: MonitoringRefusal | null): boolean {
  return (
    refusal === 'location-denied' ||
    refusal === 'location-approximate' ||
    refusal === 'background-location-denied' ||
    refusal === 'notifications-denied'
  );
}
