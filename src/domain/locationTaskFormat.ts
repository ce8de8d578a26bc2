import { formatInlineDate, formatTime } from './dateFormat';
import type { GeoPoint } from './geo';
import type { AlertWindow } from './locationTask';
import { formatDistance, formatNumber } from './numberFormat';
import { describeRule } from './recurrenceSummary';

/** A phone's position is rarely more accurate than this. */
const MIN_SHOWN_DISTANCE_M = 20;
const NEARBY_LABEL = 'Right here';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
const TIME_RANGE = /\d+:\d\d(?: [AP]M)?–\d+:\d\d(?: [AP]M)?/g;

/** "350 m" or "Right here" */
export function describeShortDistance(distanceM: number): string {
  return distanceM < MIN_SHOWN_DISTANCE_M ? NEARBY_LABEL : formatDistance(distanceM);
}

/** "350 m away" or "Right here" */
export function describeDistance(distanceM: number): string {
  return distanceM < MIN_SHOWN_DISTANCE_M ? NEARBY_LABEL : `${formatDistance(distanceM)} away`;
}

/** "1,500 m" */
export function formatRadius(radiusM: number): string {
  return `${formatNumber(radiusM)} m`;
}

/** "51.50000, -0.12000" */
export function formatCoordinates({ latitude, longitude }: GeoPoint): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Joins the phrases that are present with a dot. */
export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** "From Thu 14 Jan · Weekdays · 09:00–17:00". Empty if the window is always open. */
export function describeAlertWindow(
  { activeFromDate, activeWeekdays, activeStartTime, activeEndTime }: AlertWindow,
  today: string,
  uses24HourClock: boolean,
): string {
  return joinPhrases([
    activeFromDate && `From ${formatInlineDate(activeFromDate, today)}`,
    activeWeekdays.length < 7 &&
      describeRule({
        frequency: 'weekly',
        weekdays: activeWeekdays,
        interval: 1,
        dayOfMonth: 1,
        month: null,
        startDate: today,
      }),
    activeStartTime &&
      activeEndTime &&
      `${formatTime(activeStartTime, uses24HourClock)}–${formatTime(activeEndTime, uses24HourClock)}`,
  ]);
}

/** Makes each time range in `text`, such as "9:00 AM–5:00 PM", wrap as one word. */
export function preventTimeRangeBreaks(text: string): string {
  return text.replace(TIME_RANGE, range =>
    range.replace('–', `–${WORD_JOINER}`).replaceAll(' ', NO_BREAK_SPACE),
  );
}
