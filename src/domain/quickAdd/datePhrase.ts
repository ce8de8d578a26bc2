import { parse, parseDate } from 'chrono-node/en';
import { addDays, getWeekday, parseCalendarDate } from '../calendarDate';
import { getInstantMs, getLocalDate } from '../localTime';
import {
  COUNT,
  createTrailingPattern,
  DAY_AND_MONTH,
  DAY_PERIOD,
  ORDINAL,
  WEEKDAY,
} from './patterns';

/** A date with no year that is further ahead more likely means the one that has just passed. */
const MAX_YEARLESS_LEAD_DAYS = 305;
/** From 1 February to 31 March, or from 1 April to 31 May. */
const MAX_DAY_OF_MONTH_LEAD_DAYS = 60;

// In "stop by tomorrow", "by" belongs to the verb.
const BY = '(?<!\\b(?:stop|drop|swing|come|pop) )by';
const DEADLINE = `(?:due by|due|${BY})`;
const PREPOSITION = `(?:due on|on|${DEADLINE})`;

// chrono also finds dates in "sun cream", "Call May" and "for 10 minutes", so this list decides
// what is a date, and chrono decides which date it is.
const DATE_PHRASE = createTrailingPattern([
  `(?:${DEADLINE} )?(?:today|tonight|this ${DAY_PERIOD}|this weekend|next week)`,
  `(?:${DEADLINE} )?(?:(?:the )?day after )?(?:tomorrow|tmrw?)(?: ${DAY_PERIOD})?`,
  `(?:${PREPOSITION} )?(?:this |next )?${WEEKDAY}(?: ${DAY_PERIOD})?`,
  `(?:${PREPOSITION} )?${WEEKDAY} next week`,
  `(?:${PREPOSITION} )?(?:${WEEKDAY},? )?${DAY_AND_MONTH}(?:,? 20\\d\\d)?`,
  `(?:${PREPOSITION} )?(?:20\\d\\d-\\d\\d-\\d\\d|\\d\\d?[/.]\\d\\d?[/.]20\\d\\d)`,
  `${PREPOSITION} (?:(?:the )?${ORDINAL}|(?!24/7)\\d\\d?/\\d\\d?)`,
  `in (?:${COUNT}|a) (?:day|week|month|year)s?`,
  `in (?:${COUNT}|an|half an) (?:minute|min|hour|hr)s?`,
]);
const WORDS_AROUND_DATE = new RegExp(`^${PREPOSITION} |the | ${DAY_PERIOD}$`, 'g');
const DAY_OF_MONTH = new RegExp(`^${ORDINAL}$`);

export function findDatePhrase(text: string): string | undefined {
  return DATE_PHRASE.exec(text)?.[0];
}

/** "3/4" is 3 April or 4 March, depending on the country. */
function hasAmbiguousOrder(phrase: string): boolean {
  const [first, second] = /(\d+)[/.](\d+)/.exec(phrase)?.slice(1).map(Number) ?? [];
  return first !== second && Math.max(first, second) <= 12;
}

function findNextDayOfMonth(day: number, today: string): string | null {
  for (let dayCount = 0; dayCount <= MAX_DAY_OF_MONTH_LEAD_DAYS; dayCount++) {
    const date = addDays(today, dayCount);
    if (parseCalendarDate(date).day === day) {
      return date;
    }
  }
  return null;
}

function resolveWithChrono(phrase: string, today: string): string | null {
  // chrono puts a date at noon, so a reference before noon keeps today's date in the future.
  const reference = new Date(getInstantMs(today, '11:00'));
  const result = parse(phrase, reference, { forwardDate: true }).at(0);
  // chrono reads "30 Feb 2027" as "Feb 2027".
  if (result?.text !== phrase) {
    return null;
  }
  const components = result.start;
  const date = getLocalDate(components.date().getTime());
  const isPast =
    date < today ||
    (!components.isCertain('year') && date > addDays(today, MAX_YEARLESS_LEAD_DAYS));
  const hasWrongWeekday =
    components.isCertain('weekday') && components.get('weekday') !== getWeekday(date);
  return isPast || hasWrongWeekday ? null : date;
}

/** Returns the date of a lower-case `phrase`, or null if it is past, ambiguous or impossible. */
export function resolveDate(phrase: string, today: string): string | null {
  const dateText = phrase.replace(WORDS_AROUND_DATE, '');
  if (DAY_OF_MONTH.test(dateText)) {
    return findNextDayOfMonth(parseInt(dateText, 10), today);
  }
  // "This" is what remains of "this evening". On a Sunday, chrono's weekend is the next one.
  if (dateText === 'this' || (dateText === 'this weekend' && getWeekday(today) === 0)) {
    return today;
  }
  return hasAmbiguousOrder(dateText) ? null : resolveWithChrono(dateText, today);
}

/** Returns the duration of a phrase such as "in 20 minutes", or null for any other date phrase. */
export function resolveDelayMs(phrase: string): number | null {
  const isDelay = / (?:minute|min|hour|hr)s?$/.test(phrase);
  // Measured from the epoch, because chrono is an hour out across a daylight saving change.
  return isDelay ? (parseDate(phrase, new Date(0))?.getTime() ?? null) : null;
}
