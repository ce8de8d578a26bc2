import { formatInlineDate, formatTime } from '../../domain/dateFormat';
import { formatNumber } from '../../domain/numberFormat';
import type { ScheduleWithNextDate } from '../../domain/schedule';

/** "3 active · next one tomorrow", for `schedules` in the order of their next dates. */
export function summarizeSchedules(schedules: ScheduleWithNextDate[], today: string): string {
  if (schedules.length === 0) {
    return 'Tasks that add themselves';
  }
  const nextDates = schedules.map(schedule => schedule.nextDate).filter(date => date !== null);
  return nextDates.length === 0
    ? `${formatNumber(schedules.length)} paused`
    : `${formatNumber(nextDates.length)} active · next one ${formatInlineDate(nextDates[0], today)}`;
}

/** "Next: Mon 25 Jan". The time is included if it notifies or is later today. */
export function describeNextOccurrence(
  { nextDate, addTime, notify }: ScheduleWithNextDate,
  today: string,
  uses24HourClock: boolean,
): string {
  if (nextDate === null) {
    return 'Adds nothing while paused';
  }
  const dateText = `Next: ${formatInlineDate(nextDate, today)}`;
  return notify || nextDate === today
    ? `${dateText} at ${formatTime(addTime, uses24HourClock)}`
    : dateText;
}
