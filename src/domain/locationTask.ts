import type { GeoPoint } from './geo';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 150;
/** Below this radius, phones may report a transition early or late. */
export const RELIABLE_RADIUS_M = 100;
/** The number of regions that iOS monitors for one app. */
export const MAX_MONITORED_COUNT = 20;
export const DEFAULT_PLACE_NAME = 'Pinned place';

export const TRANSITION_TYPES = ['enter', 'exit'] as const;
export type TransitionType = (typeof TRANSITION_TYPES)[number];

export type InsideState = 'unknown' | 'inside' | 'outside';

export interface CircularRegion extends GeoPoint {
  radiusM: number;
}

/** The local dates and times at which a location task may alert. */
export interface AlertWindow {
  /** First date that may alert, `YYYY-MM-DD`. */
  activeFromDate: string | null;
  /** 0 is Sunday. An overnight range belongs to the weekday on which it starts. */
  activeWeekdays: number[];
  /** `HH:mm`, inclusive. Both times are null for the whole day. */
  activeStartTime: string | null;
  /** `HH:mm`, exclusive. Earlier than `activeStartTime` in an overnight range. */
  activeEndTime: string | null;
}

/** The fields that the user edits. */
export interface LocationTaskDraft extends CircularRegion, AlertWindow {
  placeName: string;
  details: string;
  monitoring: boolean;
  alertOn: TransitionType;
}

/** The fields that transitions and notification actions change. */
export interface AlertState {
  insideState: InsideState;
  /** When a transition or a position last set `insideState`. */
  lastTransitionAt: number | null;
  lastAlertAt: number | null;
  snoozedUntil: number | null;
  /** Whether the current visit has already alerted. */
  visitAlerted: boolean;
  /** Time of the latest exit, if its position was too inaccurate to prove it. */
  driftExitAt: number | null;
  /** When to alert if the user stays: the end of a snooze or the start of the alert window. */
  deferredAlertAt: number | null;
  /** The latest `deferredAlertAt` that the system has received, to post then or at once. */
  scheduledAlertAt: number | null;
  /** Time of an alert that is committed but not posted yet. */
  pendingAlertAt: number | null;
}

export interface LocationTask extends LocationTaskDraft, AlertState {
  id: string;
  /** True if monitoring stopped because no open task was left, so that reopening one resumes it. */
  monitoringAutoStopped: boolean;
  createdAt: number;
  updatedAt: number;
}

export const INITIAL_ALERT_STATE: AlertState = {
  insideState: 'unknown',
  lastTransitionAt: null,
  lastAlertAt: null,
  snoozedUntil: null,
  visitAlerted: false,
  driftExitAt: null,
  deferredAlertAt: null,
  scheduledAlertAt: null,
  pendingAlertAt: null,
};

export function createLocationTaskDraft(point: GeoPoint, placeName: string): LocationTaskDraft {
  return {
    placeName,
    details: '',
    latitude: point.latitude,
    longitude: point.longitude,
    radiusM: DEFAULT_RADIUS_M,
    monitoring: true,
    alertOn: 'enter',
    activeFromDate: null,
    activeWeekdays: [0, 1, 2, 3, 4, 5, 6],
    activeStartTime: null,
    activeEndTime: null,
  };
}
