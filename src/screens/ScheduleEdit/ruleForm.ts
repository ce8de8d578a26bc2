import {
  addDays,
  formatCalendarDate,
  getMaxDayOfMonth,
  getWeekday,
  parseCalendarDate,
} from '../../domain/calendarDate';
import { listOccurrences } from '../../domain/recurrence';
import { LAST_DAY_OF_MONTH, type Frequency, type RecurrenceRule } from '../../domain/schedule';

/** A rule while it is edited. It has a value for every frequency, so switching loses nothing. */
export interface RuleForm extends Omit<RecurrenceRule, 'month' | 'startDate'> {
  month: number;
  /** The stored or chosen first occurrence of an interval above 1. Null starts from today. */
  anchorDate: string | null;
}

export interface RuleFieldProps {
  ruleForm: RuleForm;
  onChange(fields: Partial<RuleForm>): void;
}

export function createRuleForm(today: string): RuleForm {
  const { month, day } = parseCalendarDate(today);
  return {
    frequency: 'weekly',
    weekdays: [getWeekday(today)],
    dayOfMonth: day,
    month,
    interval: 1,
    anchorDate: null,
  };
}

export function toRuleForm(rule: RecurrenceRule, today: string): RuleForm {
  const defaults = createRuleForm(today);
  return {
    frequency: rule.frequency,
    weekdays: rule.frequency === 'weekly' ? rule.weekdays : defaults.weekdays,
    dayOfMonth: rule.frequency === 'weekly' ? defaults.dayOfMonth : rule.dayOfMonth,
    month: rule.month ?? defaults.month,
    interval: rule.interval,
    anchorDate: rule.interval > 1 ? getFirstOccurrence(rule) : null,
  };
}

/** The first occurrence of `rule` on or after `fromDate`. */
export function getFirstOccurrence(rule: RecurrenceRule, fromDate = rule.startDate): string {
  return listOccurrences(rule, addDays(fromDate, -1), 1)[0];
}

/** The first date on or after `fromDate` that is one of the days of `form`, whatever its interval. */
export function findMatchingDate(form: RuleForm, fromDate: string): string {
  return getFirstOccurrence({ ...form, interval: 1, startDate: fromDate });
}

/** The day of a yearly rule, limited to those that its month can have. */
export function getYearlyDay({ dayOfMonth, month }: RuleForm): number {
  const maxDay = getMaxDayOfMonth(month);
  return dayOfMonth === LAST_DAY_OF_MONTH ? maxDay : Math.min(dayOfMonth, maxDay);
}

/** The first day of the week (starting Monday), month or year of `date`. */
function getPeriodStart(frequency: Frequency, date: string): string {
  if (frequency === 'weekly') {
    return addDays(date, -((getWeekday(date) + 6) % 7));
  }
  const { year, month } = parseCalendarDate(date);
  return formatCalendarDate({ year, month: frequency === 'monthly' ? month : 1, day: 1 });
}

function getStartDate(form: RuleForm, today: string): string {
  const { anchorDate, frequency, interval } = form;
  if (interval === 1 || anchorDate === null) {
    return findMatchingDate(form, today);
  }
  if (findMatchingDate(form, anchorDate) === anchorDate) {
    return anchorDate;
  }
  // The days were edited. The interval still counts from the anchor's period, and a start that
  // was ahead does not move into the past.
  const rule = { ...form, startDate: getPeriodStart(frequency, anchorDate) };
  return getFirstOccurrence(rule, anchorDate < today ? rule.startDate : today);
}

/** Returns null for a weekly form with no weekday. `startDate` is the rule's first occurrence. */
export function toRecurrenceRule(form: RuleForm, today: string): RecurrenceRule | null {
  const { frequency, weekdays, dayOfMonth, month, interval } = form;
  if (frequency === 'weekly' && weekdays.length === 0) {
    return null;
  }
  return {
    frequency,
    weekdays: frequency === 'weekly' ? weekdays : [],
    dayOfMonth: frequency === 'yearly' ? getYearlyDay(form) : dayOfMonth,
    month: frequency === 'yearly' ? month : null,
    interval,
    startDate: getStartDate(form, today),
  };
}
