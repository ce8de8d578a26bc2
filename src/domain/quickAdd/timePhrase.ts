import { parse } from 'chrono-node/en';
import { findDatePhrase } from './datePhrase';
import { createTrailingPattern } from './patterns';
import { findRulePhrase } from './rulePhrase';

/** Without "am" or "pm", an earlier hour is as likely to be in the afternoon or evening. */
const MIN_ASSUMED_MORNING_HOUR = 8;
const NIGHT_PERIOD = /\b(?:evening|night|tonight)$/;
const EVENING_WORDS =
  /\b(?:dinner|supper|drinks?|party|pub|cinema|film|movie|concert|gig|bed(?:time)?|evening|night)\b/i;

const DAY_PERIOD_TIMES = new Map([
  ['morning', '09:00'],
  ['afternoon', '14:00'],
  ['evening', '18:00'],
  ['night', '20:00'],
  ['tonight', '20:00'],
]);

const PREPOSITION = '(?:at |due (?:at |by )?|by |@ ?)';
const TIME_PHRASE = createTrailingPattern([
  `${PREPOSITION}?\\d\\d?(?:[:.]\\d\\d)? ?[ap]\\.?m\\.?`,
  `${PREPOSITION}(?:\\d\\d?:\\d\\d|(?:12 )?noon|midday)`,
]);
/** These are times only after a date: compare "John 3:16", "Sell at 10" and "High Noon". */
const DEPENDENT_TIME_PHRASE = createTrailingPattern([
  '\\d\\d?:\\d\\d|noon|midday',
  "(?:at |@ ?)\\d\\d?(?:\\.\\d\\d| o['’]?clock)?",
]);

export interface ResolvedTime {
  /** `HH:mm` */
  time: string;
  /** True if nothing in the text says that the time is before noon. */
  isMorningAssumed: boolean;
}

export function findTimePhrase(text: string): string | undefined {
  const match = TIME_PHRASE.exec(text);
  if (match) {
    return match[0];
  }
  const dependentMatch = DEPENDENT_TIME_PHRASE.exec(text);
  if (!dependentMatch) {
    return undefined;
  }
  const prefix = text.slice(0, dependentMatch.index).replace(/,? $/, '');
  return findDatePhrase(prefix) || findRulePhrase(prefix) ? dependentMatch[0] : undefined;
}

/** Returns the time for a lower-case date or rule phrase that ends in a word such as "evening". */
export function getDayPeriodTime(dayPhrase: string): string | undefined {
  const lastWord = dayPhrase.slice(dayPhrase.lastIndexOf(' ') + 1);
  return DAY_PERIOD_TIMES.get(lastWord);
}

function parseClockTime(clockText: string): string | null {
  // A fixed reference in UTC, so that daylight saving cannot skip the time.
  const result = parse(`at ${clockText}`, { instant: new Date(0), timezone: 0 }).at(0);
  return result?.text.endsWith(clockText) ? result.date().toISOString().slice(11, 16) : null;
}

/** Returns what `dayPhrase` says about a 12-hour `hour`: null if they conflict, '' if nothing. */
function getMeridiem(dayPhrase: string, hour: number): 'am' | 'pm' | '' | null {
  if (dayPhrase.endsWith('morning')) {
    return hour < 12 ? 'am' : null;
  }
  if (dayPhrase.endsWith('afternoon')) {
    return 'pm';
  }
  if (NIGHT_PERIOD.test(dayPhrase)) {
    return hour >= 5 && hour < 12 ? 'pm' : null;
  }
  return '';
}

/**
 * Resolves a lower-case time `phrase`, or returns null if it could be in either half of the day.
 * `dayPhrase` is the date or rule phrase that it came with, or ''.
 */
export function resolveTime(phrase: string, dayPhrase: string, title: string): ResolvedTime | null {
  const clockText = phrase
    .replace(/(?:12 )?noon|midday/, '12pm')
    .replace(/^\D+| o.?clock|\.(?!\d)/g, '');
  const hour = parseInt(clockText, 10);

  if (clockText.endsWith('m') || clockText.startsWith('0') || hour > 12) {
    const time = parseClockTime(clockText);
    // "Tonight at 1am" is on the next date.
    const isAfterMidnight = time !== null && time < '12:00' && NIGHT_PERIOD.test(dayPhrase);
    return time && !isAfterMidnight ? { time, isMorningAssumed: false } : null;
  }

  const meridiem = getMeridiem(dayPhrase, hour);
  const isMorningAssumed = meridiem === '';
  const isMorningLikely = hour >= MIN_ASSUMED_MORNING_HOUR && !EVENING_WORDS.test(title);
  if (meridiem === null || (isMorningAssumed && !isMorningLikely)) {
    return null;
  }
  const time = parseClockTime(clockText + meridiem);
  return time ? { time, isMorningAssumed } : null;
}
