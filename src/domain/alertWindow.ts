import { addDays, getWeekday } from './calendarDate';
import { getInstantMs, getLocalDate } from './localTime';
import type { AlertWindow } from './locationTask';

const MIDNIGHT = '00:00';

/** Returns the first instant at or after `instantMs` that is inside the window. */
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
