import { formatInstant } from '../../domain/dateFormat';
import { MINUTE_MS } from '../../domain/duration';
import { getLocalDate } from '../../domain/localTime';
import type { TransitionLogEntry } from '../../domain/transitionLog';

export function describeLogEntry(
  { type, outcome, occurredAt, relatedAt }: TransitionLogEntry,
  uses24HourClock: boolean,
): string {
  const movement = type === 'enter' ? 'arrived' : 'left';
  const relatedTime = formatInstant(
    relatedAt ?? occurredAt,
    getLocalDate(occurredAt),
    uses24HourClock,
  );

  switch (outcome) {
    case 'alerted':
      return `You ${movement} and were alerted`;
    case 'opposite-direction':
      return `You ${movement}`;
    case 'cooldown': {
      const minuteCount = Math.floor((occurredAt - (relatedAt ?? occurredAt)) / MINUTE_MS);
      return `No alert: you had one ${minuteCount === 0 ? 'moments' : `${minuteCount} min`} earlier`;
    }
    case 'snoozed':
      return `No alert: snoozed until ${relatedTime}`;
    case 'outside-window':
      return relatedAt === null
        ? `No alert: you ${movement} outside the times you chose`
        : `You arrived early: alert set for ${relatedTime} if still there`;
    case 'duplicate':
      return type === 'enter'
        ? 'No alert: you were already there'
        : 'No alert: you had already left';
    case 'position-drift':
      return 'No alert: your position drifted during the same visit';
    case 'not-monitored':
      return `No alert: monitoring was off when you ${movement}`;
    case 'notifications-off':
      return `No alert: notifications were off when you ${movement}`;
  }
}

/** Groups `entries` by local date, keeping their order. */
export function groupEntriesByDate(
  entries: TransitionLogEntry[],
): Map<string, TransitionLogEntry[]> {
  const groups = new Map<string, TransitionLogEntry[]>();
  for (const entry of entries) {
    const date = getLocalDate(entry.occurredAt);
    groups.set(date, [...(groups.get(date) ?? []), entry]);
  }
  return groups;
}
