import { addDays, getWeekday } from './calendarDate';
import { getInstantMs, getLocalDate } from './localTime';
import type { AlertWindow } from './locationTask';
import { DEFAULT_REMINDER_TIME } from './reminder';

const MIDNIGHT = '00:00';

export function getNextActiveMs(alertWindow: AlertWindow, instantMs: number): number {
  const { activeFromDate, activeWeekdays } = alertWindow;
  const startTime = alertWindow.activeStartTime ?? MIDNIGHT;
  const endTime = alertWindow.activeEndTime ?? MIDNIGHT;
  const endDayOffset = endTime <= startTime ? 1 : 0;

  // Yesterday's overnight range may still be open, and today's may next recur in a week.
  const yesterday = addDays(getLocalDate(instantMs), -1);
  const firstDate =
    activeFromDate !== null && activeFromDate > yesterday ? activeFromDate : yesterday;
  for (let dayOffset = 0; dayOffset <= 8; dayOffset++) {
    const date = addDays(firstDate, dayOffset);
    const endMs = getInstantMs(addDays(date, endDayOffset), endTime);
    if (activeWeekdays.includes(getWeekday(date)) && endMs > instantMs) {
      return Math.max(getInstantMs(date, startTime), instantMs);
    }
  }
  throw new RangeError(
    `activeWeekdays must hold a value from 0 to 6, received [${activeWeekdays}]`,
  );
}

/** When to alert a user who is already there at `instantMs`, and stays. */
export function getDeferredAlertMs(alertWindow: AlertWindow, instantMs: number): number {
  const nextActiveMs = getNextActiveMs(alertWindow, instantMs);
  // A window with no hours opens at midnight, when the user is probably asleep.
  const opensAtMidnight = nextActiveMs > instantMs && alertWindow.activeStartTime === null;
  return opensAtMidnight
    ? getInstantMs(getLocalDate(nextActiveMs), DEFAULT_REMINDER_TIME)
    : nextActiveMs;
}
