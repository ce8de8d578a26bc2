import { createOccurrenceSequence, type OccurrenceSequence } from './occurrenceSequence';
import type { RecurrenceRule } from './schedule';

function listDates(sequence: OccurrenceSequence, startIndex: number, endIndex: number): string[] {
  const dates: string[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    dates.push(sequence.getDate(index));
  }
  return dates;
}

/**
 * Lists the first `occurrenceCount` occurrences later than `afterDate`. A weekly rule with no
 * weekday, which an editor holds before validation, has none.
 */
export function listOccurrences(
  rule: RecurrenceRule,
  afterDate: string,
  occurrenceCount: number,
): string[] {
  if (rule.frequency === 'weekly' && rule.weekdays.length === 0) {
    return [];
  }
  const sequence = createOccurrenceSequence(rule);
  const startIndex = sequence.countThrough(afterDate);
  return listDates(sequence, startIndex, startIndex + occurrenceCount);
}

/** Lists the last `occurrenceCount` occurrences on or before `untilDate`, in date order. */
export function listLatestOccurrences(
  rule: RecurrenceRule,
  untilDate: string,
  occurrenceCount: number,
): string[] {
  const sequence = createOccurrenceSequence(rule);
  const endIndex = sequence.countThrough(untilDate);
  return listDates(sequence, Math.max(0, endIndex - occurrenceCount), endIndex);
}
