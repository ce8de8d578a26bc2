import { DAY_MS } from './duration';
import type { TransitionOutcome } from './geofenceTransition';
import type { LocationTask, TransitionType } from './locationTask';

export const MAX_LOG_ENTRY_COUNT = 200;
export const MAX_LOG_AGE_MS = 14 * DAY_MS;

/** `notifications-off` replaces `alerted` when the system would not show the alert. */
export type LoggedOutcome = TransitionOutcome | 'notifications-off';

export interface TransitionLogEntry {
  /** The id of the transition. */
  id: string;
  locationTaskId: string;
  type: TransitionType;
  occurredAt: number;
  outcome: LoggedOutcome;
  /** See `getRelatedInstant`. */
  relatedAt: number | null;
}

/** The instant that explains `outcome`: the earlier alert, the snooze's end or the deferred alert. */
export function getRelatedInstant(
  outcome: LoggedOutcome,
  locationTask: LocationTask,
): number | null {
  switch (outcome) {
    case 'cooldown':
      return locationTask.lastAlertAt;
    case 'snoozed':
      return locationTask.snoozedUntil;
    case 'outside-window':
      return locationTask.deferredAlertAt;
    default:
      return null;
  }
}
