import { addDays } from './calendarDate';
import { getLocalDate } from './localTime';
import { listLatestOccurrences, listOccurrences } from './recurrence';
import type { PlannedOccurrence, Schedule } from './schedule';

/** The number of missed occurrences that still become tasks. */
export const MAX_CATCH_UP_COUNT = 3;
/** Five weeks of a daily schedule, for widgets and notifications while no JavaScript runs. */
const UPCOMING_OCCURRENCE_COUNT = 35;
/** Time zones span 26 hours, so travel can move the local date back by at most this many days. */
const MAX_CURSOR_LEAD_DAYS = 2;

export interface OccurrencePlan {
  /** The due occurrences followed by the upcoming ones, in date order. */
  occurrences: PlannedOccurrence[];
  lastGeneratedDate: string;
}

/** A cursor further ahead of `today` was written while the clock was wrong. */
function isPlausibleCursor(cursor: string, today: string): boolean {
  return cursor <= addDays(today, MAX_CURSOR_LEAD_DAYS);
}

function getCursor(schedule: Schedule, today: string): string {
  const cursor = schedule.lastGeneratedDate ?? addDays(getLocalDate(schedule.createdAt), -1);
  return isPlausibleCursor(cursor, today) ? cursor : addDays(today, -1);
}

/** Returns `lastGeneratedDate` for a new, edited or resumed schedule, which applies from `today`. */
export function getCursorAfterEdit(lastGeneratedDate: string | null, today: string): string {
  const isCursorKept =
    lastGeneratedDate !== null &&
    lastGeneratedDate >= today &&
    isPlausibleCursor(lastGeneratedDate, today);
  return isCursorKept ? lastGeneratedDate : addDays(today, -1);
}

/** `localDateTime` is the current local `YYYY-MM-DD HH:mm`. `schedule.active` is not read. */
export function planOccurrences(schedule: Schedule, localDateTime: string): OccurrencePlan {
  const [today, time] = localDateTime.split(' ');
  const cursor = getCursor(schedule, today);
  const dueThroughDate = time >= schedule.addTime ? today : addDays(today, -1);

  const dueDates = listLatestOccurrences(schedule, dueThroughDate, MAX_CATCH_UP_COUNT).filter(
    date => date > cursor,
  );
  const lastGeneratedDate = dueDates.at(-1) ?? cursor;

  // The last MAX_CATCH_UP_COUNT dates only supply `visibleUntil`.
  const laterCount = UPCOMING_OCCURRENCE_COUNT + MAX_CATCH_UP_COUNT;
  const dates = [...dueDates, ...listOccurrences(schedule, lastGeneratedDate, laterCount)];
  const occurrences = dates.slice(0, -MAX_CATCH_UP_COUNT).map((occurrenceDate, index) => ({
    occurrenceDate,
    visibleFrom: `${occurrenceDate} ${schedule.addTime}`,
    visibleUntil: `${dates[index + MAX_CATCH_UP_COUNT]} ${schedule.addTime}`,
  }));

  return { occurrences, lastGeneratedDate };
}
