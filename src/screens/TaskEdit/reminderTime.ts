import { HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { getInstantMs, getLocalDate, getLocalTime } from '../../domain/localTime';
import { DEFAULT_REMINDER_TIME } from '../../domain/reminder';
import type { Task } from '../../domain/task';

/** Leaves time to finish editing before the default time passes. */
const MIN_LEAD_MS = 10 * MINUTE_MS;
const LAST_MINUTE = '23:59';

export type ReminderState =
  { type: 'upcoming' | 'passed' | 'done' } | { type: 'snoozed'; snoozedUntil: number };

/** The morning of `dueDate`, or the next full hour if that is today and the morning has passed. */
export function getDefaultReminderTime(dueDate: string, nowMs: number): string {
  const earliestMs = nowMs + MIN_LEAD_MS;
  if (
    dueDate !== getLocalDate(nowMs) ||
    getInstantMs(dueDate, DEFAULT_REMINDER_TIME) > earliestMs
  ) {
    return DEFAULT_REMINDER_TIME;
  }
  const nextHourMs = earliestMs + HOUR_MS;
  return getLocalDate(nextHourMs) === dueDate
    ? `${getLocalTime(nextHourMs).slice(0, 2)}:00`
    : LAST_MINUTE;
}

/** The state of the reminder of `task` if it were saved with `dueDate` and `reminderTime`. */
export function getReminderState(
  task: Task,
  dueDate: string,
  reminderTime: string,
  nowMs: number,
): ReminderState {
  if (task.done) {
    return { type: 'done' };
  }
  const snoozedUntil = task.reminderSnoozedUntil;
  const isUnchanged = dueDate === task.dueDate && reminderTime === task.reminderTime;
  if (isUnchanged && snoozedUntil !== null && snoozedUntil > nowMs) {
    return { type: 'snoozed', snoozedUntil };
  }
  return { type: getInstantMs(dueDate, reminderTime) > nowMs ? 'upcoming' : 'passed' };
}
