import { DAY_MS } from './duration';

// A calendar date is a `YYYY-MM-DD` string with no time zone. UTC serves only as a calendar
// without daylight saving. dayjs is too slow for the generator on Hermes.

const LEAP_YEAR = 2000;

export interface CalendarDateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function parseCalendarDate(date: string): CalendarDateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function formatCalendarDate({ year, month, day }: CalendarDateParts): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Days since 1970-01-01. */
export function toDayNumber(date: string): number {
  const { year, month, day } = parseCalendarDate(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(toDayNumber(date) * DAY_MS).getUTCDay();
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** February has 29. */
export function getMaxDayOfMonth(month: number): number {
  return getDaysInMonth(LEAP_YEAR, month);
}
