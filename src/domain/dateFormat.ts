import { getWeekday, parseCalendarDate, toDayNumber } from './calendarDate';
import { getLocalDate, getLocalTime } from './localTime';

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Indexed by month minus 1. */
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Sat" */
export function formatShortWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

/** "Jan" for month 1. */
export function formatShortMonth(month: number): string {
  return MONTH_NAMES[month - 1].slice(0, 3);
}

function getYearSuffix(year: number, today: string): string {
  return year === parseCalendarDate(today).year ? '' : ` ${year}`;
}

/** "Sat 9 Jan", with the year if it is not that of `today`. */
export function formatShortDate(date: string, today: string): string {
  const { year, month, day } = parseCalendarDate(date);
  const weekday = formatShortWeekday(getWeekday(date));
  return `${weekday} ${day} ${formatShortMonth(month)}${getYearSuffix(year, today)}`;
}

/** "9 January", with the year if it is not that of `today`. */
export function formatDayAndMonth(date: string, today: string): string {
  const { year, month, day } = parseCalendarDate(date);
  return `${day} ${MONTH_NAMES[month - 1]}${getYearSuffix(year, today)}`;
}

/** "Saturday 9 January" */
export function formatLongDate(date: string, today: string): string {
  return `${WEEKDAY_NAMES[getWeekday(date)]} ${formatDayAndMonth(date, today)}`;
}

function getRelativeDayName(date: string, today: string): string | undefined {
  return DAY_NAMES_BY_OFFSET[toDayNumber(date) - toDayNumber(today)];
}

/** "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan" */
export function formatRelativeDate(date: string, today: string): string {
  return getRelativeDayName(date, today) ?? formatShortDate(date, today);
}

/** As `formatRelativeDate`, for the middle of a sentence: "tomorrow" or "Tue 12 Jan". */
export function formatInlineDate(date: string, today: string): string {
  return getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);
}

/** "14:05" or "2:05 PM" */
export function formatTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "18:40" on `referenceDate`, otherwise "Thu 14 Jan, 09:00". */
export function formatInstant(
  instantMs: number,
  referenceDate: string,
  uses24HourClock: boolean,
): string {
  const date = getLocalDate(instantMs);
  const time = formatTime(getLocalTime(instantMs), uses24HourClock);
  return date === referenceDate ? time : `${formatShortDate(date, referenceDate)}, ${time}`;
}

/** The seven weekdays in the order in which a picker shows them. */
export function listWeekdaysFrom(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, offset) => (firstWeekday + offset) % 7);
}
