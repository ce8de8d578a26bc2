import { addDays, getMaxDayOfMonth, getWeekday, parseCalendarDate } from '../calendarDate';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../dateFormat';
import { listOccurrences } from '../recurrence';
import { LAST_DAY_OF_MONTH, MAX_INTERVAL, type Frequency, type RecurrenceRule } from '../schedule';
import {
  COUNT,
  createTrailingPattern,
  DAY_AND_MONTH,
  DAY_PERIOD,
  FULL_WEEKDAY,
  MONTH,
  NUMBER_WORDS,
  ORDINAL,
  WEEKDAY,
} from './patterns';

const EVERY = '(?:every|each)';
const EVERY_NTH = `${EVERY}(?: other| ${COUNT})?`;
const LIST_SEPARATOR = '(?:,? (?:and|&) |, ?|/| )';
const WEEKDAY_LIST = `${WEEKDAY}s?(?:${LIST_SEPARATOR}${WEEKDAY}s?){0,6}`;
const DAY_OF_MONTH = `(?:the )?(?:${ORDINAL}|first|last day)`;
const WEEKLY = `(?:${EVERY_NTH} weeks?|${EVERY} fortnight|weekly|fortnightly)`;
const MONTHLY = `(?:${EVERY_NTH} months?|${EVERY} quarter|monthly|quarterly)`;
const YEARLY = `(?:${EVERY_NTH} years?|yearly|annually)`;

const RULE_PHRASE = createTrailingPattern([
  `${EVERY} (?:day|${DAY_PERIOD})|daily|everyday`,
  `${EVERY} weekday(?: ${DAY_PERIOD})?|${EVERY}(?: other)? weekend|on weekdays|(?:on|at) weekends`,
  `${EVERY}(?: other)? ${WEEKDAY_LIST}(?: ${DAY_PERIOD})?`,
  `on (?=${FULL_WEEKDAY}s)${WEEKDAY_LIST}`,
  `${WEEKLY}(?: on ${WEEKDAY_LIST})?|on ${WEEKDAY_LIST} ${WEEKLY}`,
  `${MONTHLY}(?: on ${DAY_OF_MONTH})?|(?:on )?${DAY_OF_MONTH} of ${MONTHLY}`,
  `on ${DAY_OF_MONTH} ${MONTHLY}|${EVERY} ${DAY_OF_MONTH} of the month`,
  `${YEARLY}(?: on ${DAY_AND_MONTH})?|(?:on )?${DAY_AND_MONTH} ${YEARLY}|${EVERY} ${DAY_AND_MONTH}`,
]);

const MONTH_NAME = new RegExp(`\\b${MONTH}\\b`);
const WEEKDAY_NAME = new RegExp(`\\b${WEEKDAY}(?=s?\\b)`, 'g');
const UNIT_COUNT = new RegExp(`${EVERY} (${COUNT}) (?:week|month|year)`);

export function findRulePhrase(text: string): string | undefined {
  return RULE_PHRASE.exec(text)?.[0];
}

function findNameIndex(names: string[], prefix: string): number {
  return names.findIndex(name => name.toLowerCase().startsWith(prefix));
}

function readFrequency(phrase: string): Frequency {
  if (/year|annual/.test(phrase) || MONTH_NAME.test(phrase)) {
    return 'yearly';
  }
  return /month|quarter/.test(phrase) ? 'monthly' : 'weekly';
}

function readInterval(phrase: string): number {
  if (/other|fortnight/.test(phrase)) {
    return 2;
  }
  if (phrase.includes('quarter')) {
    return 3;
  }
  const count = UNIT_COUNT.exec(phrase)?.[1] ?? '1';
  return Number(count) || NUMBER_WORDS.indexOf(count) + 1;
}

function readWeekdays(phrase: string, today: string): number[] {
  const names = phrase.match(WEEKDAY_NAME);
  if (names) {
    return [...new Set(names.map(name => findNameIndex(WEEKDAY_NAMES, name)))].sort();
  }
  if (phrase.includes('weekday')) {
    return [1, 2, 3, 4, 5];
  }
  if (phrase.includes('weekend')) {
    return [0, 6];
  }
  return /week|fortnight/.test(phrase) ? [getWeekday(today)] : [0, 1, 2, 3, 4, 5, 6];
}

function readDayOfMonth(phrase: string, today: string): number {
  if (phrase.includes('last day')) {
    return LAST_DAY_OF_MONTH;
  }
  const digits = /\d+/.exec(phrase.replace(UNIT_COUNT, '').replace('first', '1'));
  return digits ? Number(digits[0]) : parseCalendarDate(today).day;
}

function readMonth(phrase: string, today: string): number {
  const name = MONTH_NAME.exec(phrase);
  return name ? findNameIndex(MONTH_NAMES, name[0]) + 1 : parseCalendarDate(today).month;
}

/**
 * Returns the rule of a lower-case `phrase`, or null if it is impossible. A day that the phrase
 * does not name is that of `today`.
 */
export function resolveRule(phrase: string, today: string): RecurrenceRule | null {
  const frequency = readFrequency(phrase);
  const interval = readInterval(phrase);
  const weekdays = frequency === 'weekly' ? readWeekdays(phrase, today) : [];
  const dayOfMonth = readDayOfMonth(phrase, today);
  const month = frequency === 'yearly' ? readMonth(phrase, today) : null;

  const maxDay = month === null ? 31 : getMaxDayOfMonth(month);
  if (interval > MAX_INTERVAL || dayOfMonth === 0 || dayOfMonth > maxDay) {
    return null;
  }
  // The interval counts from the first matching date, so that date is found without it.
  const rule = { frequency, weekdays, dayOfMonth, month, interval: 1, startDate: today };
  const [startDate] = listOccurrences(rule, addDays(today, -1), 1);
  return { ...rule, interval, startDate };
}
