import { formatShortMonth, formatShortWeekday } from './dateFormat';
import { sortWeekdays } from './occurrenceSequence';
import { LAST_DAY_OF_MONTH, type RecurrenceRule } from './schedule';

/** Keyed by the weekday numbers from Monday to Sunday. */
const WEEKDAY_SET_NAMES: Partial<Record<string, string>> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function formatOrdinal(day: number): string {
  const isTeen = day >= 11 && day <= 13;
  return `${day}${isTeen ? 'th' : (ORDINAL_SUFFIXES[day % 10] ?? 'th')}`;
}

/** "Mon, Wed and Fri" */
function formatWeekdayList(weekdays: number[]): string {
  const names = weekdays.map(formatShortWeekday);
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}

function describeWeeklyRule({ weekdays, interval }: RecurrenceRule): string {
  const sortedWeekdays = sortWeekdays(weekdays);
  if (interval > 1) {
    return `Every ${interval} weeks on ${formatWeekdayList(sortedWeekdays)}`;
  }
  return WEEKDAY_SET_NAMES[sortedWeekdays.join('')] ?? `Every ${formatWeekdayList(sortedWeekdays)}`;
}

function describeMonthlyRule({ dayOfMonth, interval }: RecurrenceRule): string {
  const period = interval > 1 ? `Every ${interval} months` : 'Monthly';
  const day = dayOfMonth === LAST_DAY_OF_MONTH ? 'last day' : formatOrdinal(dayOfMonth);
  return `${period} on the ${day}`;
}

function describeYearlyRule({ dayOfMonth, month, interval }: RecurrenceRule): string {
  if (month === null) {
    throw new RangeError('month must be between 1 and 12 in a yearly rule, received null');
  }
  const period = interval > 1 ? `Every ${interval} years` : 'Yearly';
  const day = dayOfMonth === LAST_DAY_OF_MONTH ? 'the last day of' : dayOfMonth;
  return `${period} on ${day} ${formatShortMonth(month)}`;
}

/** "Every Sat", "Monthly on the 25th" or "Every 2 years on 1 Apr" */
export function describeRule(rule: RecurrenceRule): string {
  switch (rule.frequency) {
    case 'weekly':
      return describeWeeklyRule(rule);
    case 'monthly':
      return describeMonthlyRule(rule);
    case 'yearly':
      return describeYearlyRule(rule);
  }
}
