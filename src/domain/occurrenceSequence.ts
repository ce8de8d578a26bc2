import {
  formatCalendarDate,
  fromDayNumber,
  getDaysInMonth,
  getWeekday,
  parseCalendarDate,
  toDayNumber,
} from './calendarDate';
import { LAST_DAY_OF_MONTH, type RecurrenceRule } from './schedule';

/** Weekdays in the order of a rule's week, which starts on Monday. */
const WEEK_ORDER = [1, 2, 3, 4, 5, 6, 0];

/** A rule's occurrences with random access, so that no query iterates from `startDate`. */
export interface OccurrenceSequence {
  /** Index 0 is the first occurrence on or after `startDate`. */
  getDate(index: number): string;
  /** Counts the occurrences on or before `date`, which is also the index of the next one. */
  countThrough(date: string): number;
}

/** Returns `weekdays` from Monday to Sunday, without duplicates. */
export function sortWeekdays(weekdays: number[]): number[] {
  return WEEK_ORDER.filter(weekday => weekdays.includes(weekday));
}

function createWeeklySequence(rule: RecurrenceRule): OccurrenceSequence {
  const offsets = sortWeekdays(rule.weekdays).map(weekday => WEEK_ORDER.indexOf(weekday));
  const startOffset = WEEK_ORDER.indexOf(getWeekday(rule.startDate));
  const firstMonday = toDayNumber(rule.startDate) - startOffset;
  const periodDays = 7 * rule.interval;
  const skippedCount = offsets.filter(offset => offset < startOffset).length;

  return {
    getDate(index) {
      const periodIndex = Math.floor((index + skippedCount) / offsets.length);
      const offset = offsets[(index + skippedCount) % offsets.length];
      return fromDayNumber(firstMonday + periodIndex * periodDays + offset);
    },
    countThrough(date) {
      if (date < rule.startDate) {
        return 0;
      }
      const elapsedDays = toDayNumber(date) - firstMonday;
      const fullPeriodCount = Math.floor(elapsedDays / periodDays);
      const partialCount = offsets.filter(offset => offset <= elapsedDays % periodDays).length;
      return fullPeriodCount * offsets.length + partialCount - skippedCount;
    },
  };
}

/** `monthNumber` counts months from January of year 0. */
function getDateInMonth(monthNumber: number, dayOfMonth: number): string {
  const year = Math.floor(monthNumber / 12);
  const month = (monthNumber % 12) + 1;
  const lastDay = getDaysInMonth(year, month);
  const day = dayOfMonth === LAST_DAY_OF_MONTH ? lastDay : Math.min(dayOfMonth, lastDay);
  return formatCalendarDate({ year, month, day });
}

/** A yearly rule is a monthly one whose period is a multiple of 12 months. */
function createMonthlySequence(rule: RecurrenceRule): OccurrenceSequence {
  const start = parseCalendarDate(rule.startDate);
  const isYearly = rule.frequency === 'yearly';
  const periodMonths = isYearly ? 12 * rule.interval : rule.interval;
  const anchorMonth = isYearly && rule.month !== null ? rule.month : start.month;
  const anchorMonthNumber = start.year * 12 + anchorMonth - 1;
  const isAnchorSkipped = getDateInMonth(anchorMonthNumber, rule.dayOfMonth) < rule.startDate;
  const firstMonthNumber = anchorMonthNumber + (isAnchorSkipped ? periodMonths : 0);

  function getDate(index: number): string {
    return getDateInMonth(firstMonthNumber + index * periodMonths, rule.dayOfMonth);
  }

  return {
    getDate,
    countThrough(date) {
      const { year, month } = parseCalendarDate(date);
      const index = Math.floor((year * 12 + month - 1 - firstMonthNumber) / periodMonths);
      if (index < 0) {
        return 0;
      }
      return getDate(index) <= date ? index + 1 : index;
    },
  };
}

export function createOccurrenceSequence(rule: RecurrenceRule): OccurrenceSequence {
  return rule.frequency === 'weekly' ? createWeeklySequence(rule) : createMonthlySequence(rule);
}
