import { addDays } from '../calendarDate';
import { getLocalDate, getLocalTime } from '../localTime';
import { mentionsDate } from './ambiguity';
import { resolveDate, resolveDelayMs } from './datePhrase';
import { DAY_PERIOD, WEEKDAY } from './patterns';
import type { TextSplit } from './textSplits';
import { getDayPeriodTime, resolveTime, type ResolvedTime } from './timePhrase';

const WEEKDAY_OF_ANY_WEEK = new RegExp(`(?<!this )\\b${WEEKDAY}(?: ${DAY_PERIOD})?$`);

interface DueDate {
  dueDate: string;
  reminderTime?: string;
}

function hasPassed(date: string, time: string, nowMs: number): boolean {
  return date === getLocalDate(nowMs) && time <= getLocalTime(nowMs);
}

/** Returns the date meant when the time has passed today, or null if it is not clear. */
function getNextDate(datePhrase: string, reminder: ResolvedTime, today: string): string | null {
  if (datePhrase === '') {
    return reminder.isMorningAssumed ? null : addDays(today, 1);
  }
  return WEEKDAY_OF_ANY_WEEK.test(datePhrase) ? addDays(today, 7) : null;
}

/** Combines the date and time phrases. Returns null if the result is past or in doubt. */
export function resolveDueDate({ title, phrases }: TextSplit, nowMs: number): DueDate | null {
  const { date: datePhrase = '', time: timePhrase } = phrases;
  const today = getLocalDate(nowMs);

  const delayMs = resolveDelayMs(datePhrase);
  if (delayMs !== null) {
    const dueAt = nowMs + delayMs;
    return timePhrase ? null : { dueDate: getLocalDate(dueAt), reminderTime: getLocalTime(dueAt) };
  }

  // In "Tomorrow call Sam at 5pm", the time is not today's.
  if (datePhrase === '' && mentionsDate(title)) {
    return null;
  }
  const date = datePhrase === '' ? today : resolveDate(datePhrase, today);
  if (date === null) {
    return null;
  }
  if (!timePhrase) {
    const reminderTime = getDayPeriodTime(datePhrase);
    // "This evening" at 19:00 is still today, but too late for a reminder.
    return reminderTime && !hasPassed(date, reminderTime, nowMs)
      ? { dueDate: date, reminderTime }
      : { dueDate: date };
  }

  const reminder = resolveTime(timePhrase, datePhrase, title);
  if (!reminder) {
    return null;
  }
  const dueDate = hasPassed(date, reminder.time, nowMs)
    ? getNextDate(datePhrase, reminder, today)
    : date;
  return dueDate ? { dueDate, reminderTime: reminder.time } : null;
}
