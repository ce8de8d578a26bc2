import { getDeferredAlertMs, getNextActiveMs } from './alertWindow';
import { HOUR_MS, MINUTE_MS } from './duration';
import { getDistanceM, type Position } from './geo';
import type { CircularRegion, InsideState, LocationTask, TransitionType } from './locationTask';

export const ALERT_COOLDOWN_MS = 10 * MINUTE_MS;
export const SNOOZE_MS = HOUR_MS;
/** After this long, a repeated transition means that the opposite one was lost. */
const STALE_STATE_MS = 6 * HOUR_MS;
/** An entry this soon after an inaccurate exit continues the same visit. */
const DRIFT_WINDOW_MS = 30 * MINUTE_MS;

export const STATE_AFTER_TRANSITION: Record<TransitionType, InsideState> = {
  enter: 'inside',
  exit: 'outside',
};

export interface GeofenceTransition {
  locationTaskId: string;
  type: TransitionType;
  occurredAt: number;
  position?: Position;
}

export type TransitionOutcome =
  | 'alerted'
  | 'not-monitored'
  | 'opposite-direction'
  | 'duplicate'
  | 'position-drift'
  | 'outside-window'
  | 'snoozed'
  | 'cooldown';

export interface TransitionResult {
  locationTask: LocationTask;
  outcome: TransitionOutcome;
}

export function evaluateTransition(
  locationTask: LocationTask,
  transition: GeofenceTransition,
): TransitionResult {
  if (!locationTask.monitoring) {
    return { locationTask, outcome: 'not-monitored' };
  }
  const previous = recordElapsedDeferredAlert(locationTask, transition.occurredAt);
  const outcome = getOutcome(previous, transition);
  const moved = applyMovement(previous, transition);
  return { locationTask: applyOutcome(moved, outcome, transition.occurredAt), outcome };
}

/** Returns `unknown` if the position's accuracy radius crosses the region's boundary. */
export function getInsideState(region: CircularRegion, position: Position): InsideState {
  const distanceM = getDistanceM(region, position);
  if (distanceM + position.accuracyM <= region.radiusM) {
    return 'inside';
  }
  return distanceM - position.accuracyM > region.radiusM ? 'outside' : 'unknown';
}

/** The system posts a deferred alert by itself, so one whose time has passed counts as an alert. */
function recordElapsedDeferredAlert(locationTask: LocationTask, nowMs: number): LocationTask {
  const { deferredAlertAt } = locationTask;
  if (deferredAlertAt === null || deferredAlertAt > nowMs) {
    return locationTask;
  }
  return {
    ...locationTask,
    lastAlertAt: deferredAlertAt,
    visitAlerted: true,
    deferredAlertAt: null,
  };
}

/** False for an `earlierAt` in the future, which a change of the clock can cause. */
function isRecent(earlierAt: number | null, nowMs: number, durationMs: number): boolean {
  return earlierAt !== null && earlierAt <= nowMs && nowMs - earlierAt < durationMs;
}

function getOutcome(locationTask: LocationTask, transition: GeofenceTransition): TransitionOutcome {
  const { insideState, lastTransitionAt, driftExitAt, snoozedUntil, lastAlertAt } = locationTask;
  const { type, occurredAt } = transition;
  const isStateCurrent =
    lastTransitionAt === null || Math.abs(occurredAt - lastTransitionAt) < STALE_STATE_MS;

  if (type !== locationTask.alertOn) {
    return 'opposite-direction';
  }
  if (insideState === STATE_AFTER_TRANSITION[type] && isStateCurrent) {
    return 'duplicate';
  }
  if (locationTask.visitAlerted && isRecent(driftExitAt, occurredAt, DRIFT_WINDOW_MS)) {
    return 'position-drift';
  }
  if (getNextActiveMs(locationTask, occurredAt) > occurredAt) {
    return 'outside-window';
  }
  if (snoozedUntil !== null && snoozedUntil > occurredAt) {
    return 'snoozed';
  }
  return isRecent(lastAlertAt, occurredAt, ALERT_COOLDOWN_MS) ? 'cooldown' : 'alerted';
}

function applyMovement(locationTask: LocationTask, transition: GeofenceTransition): LocationTask {
  const { type, occurredAt, position } = transition;
  const mayBeDrift =
    type === 'exit' &&
    position !== undefined &&
    getDistanceM(locationTask, position) <= position.accuracyM;
  return {
    ...locationTask,
    insideState: STATE_AFTER_TRANSITION[type],
    lastTransitionAt: occurredAt,
    driftExitAt: mayBeDrift ? occurredAt : null,
    visitAlerted: locationTask.visitAlerted && (type === 'enter' || mayBeDrift),
  };
}

function applyOutcome(
  locationTask: LocationTask,
  outcome: TransitionOutcome,
  nowMs: number,
): LocationTask {
  const { snoozedUntil, alertOn } = locationTask;
  const snoozeEndMs = snoozedUntil !== null && snoozedUntil > nowMs ? snoozedUntil : null;

  switch (outcome) {
    case 'alerted':
      return {
        ...locationTask,
        visitAlerted: true,
        lastAlertAt: nowMs,
        pendingAlertAt: nowMs,
        deferredAlertAt: null,
      };
    case 'opposite-direction':
      return { ...locationTask, deferredAlertAt: null, scheduledAlertAt: null };
    case 'position-drift':
      return { ...locationTask, deferredAlertAt: snoozeEndMs };
    case 'snoozed':
    case 'cooldown':
      return { ...locationTask, visitAlerted: false, deferredAlertAt: snoozeEndMs };
    case 'outside-window': {
      // Being outside is the normal state, so only an early arrival waits for the window.
      const deferredAlertAt =
        alertOn === 'enter' ? getDeferredAlertMs(locationTask, snoozeEndMs ?? nowMs) : null;
      return { ...locationTask, visitAlerted: false, deferredAlertAt };
    }
    case 'duplicate':
    case 'not-monitored':
      return locationTask;
  }
}
