import { LOCATION_TASK_ID, NOW, TODAY } from '../../../test/factories';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { getInstantMs } from '../../domain/localTime';
import type { TransitionLogEntry } from '../../domain/transitionLog';
import { describeLogEntry, groupEntriesByDate } from './activityText';

function buildEntry(overrides: Partial<TransitionLogEntry>): TransitionLogEntry {
  return {
    id: 'transition-1',
    locationTaskId: LOCATION_TASK_ID,
    type: 'enter',
    occurredAt: NOW,
    outcome: 'alerted',
    relatedAt: null,
    ...overrides,
  };
}

test.each([
  ['alerted', 'enter', 'You arrived and were alerted'],
  ['alerted', 'exit', 'You left and were alerted'],
  ['opposite-direction', 'enter', 'You arrived'],
  ['opposite-direction', 'exit', 'You left'],
  ['duplicate', 'enter', 'No alert: you were already there'],
  ['duplicate', 'exit', 'No alert: you had already left'],
  ['position-drift', 'enter', 'No alert: your position drifted during the same visit'],
  ['outside-window', 'exit', 'No alert: you left outside the times you chose'],
  ['not-monitored', 'enter', 'No alert: monitoring was off when you arrived'],
  ['not-monitored', 'exit', 'No alert: monitoring was off when you left'],
  ['notifications-off', 'enter', 'No alert: notifications were off when you arrived'],
  ['notifications-off', 'exit', 'No alert: notifications were off when you left'],
] as const)('describes %s on %s as "%s"', (outcome, type, expectedText) => {
  expect(describeLogEntry(buildEntry({ outcome, type }), true)).toBe(expectedText);
});

test.each([
  [6 * MINUTE_MS, '6 min'],
  [10 * MINUTE_MS - 1, '9 min'],
  [40 * SECOND_MS, 'moments'],
])('describes a cooldown after %d ms as "%s earlier"', (elapsedMs, expectedText) => {
  const entry = buildEntry({ outcome: 'cooldown', relatedAt: NOW - elapsedMs });

  expect(describeLogEntry(entry, true)).toBe(`No alert: you had one ${expectedText} earlier`);
});

test.each([
  [true, '18:40'],
  [false, '6:40 PM'],
])('gives the end of a snooze with uses24HourClock %s as %s', (uses24HourClock, expectedTime) => {
  const entry = buildEntry({ outcome: 'snoozed', relatedAt: getInstantMs(TODAY, '18:40') });

  expect(describeLogEntry(entry, uses24HourClock)).toBe(`No alert: snoozed until ${expectedTime}`);
});

test('gives the date of a deferred alert on a later day', () => {
  const entry = buildEntry({
    outcome: 'outside-window',
    relatedAt: getInstantMs('2027-01-14', '09:00'),
  });

  expect(describeLogEntry(entry, true)).toBe(
    'You arrived early: alert set for Thu 14 Jan, 09:00 if still there',
  );
});

test('groups the entries of one date that were handled out of clock order', () => {
  const entries = [NOW, NOW - DAY_MS, NOW - MINUTE_MS].map(occurredAt =>
    buildEntry({ occurredAt }),
  );

  expect([...groupEntriesByDate(entries)]).toEqual([
    [TODAY, [entries[0], entries[2]]],
    ['2027-01-07', [entries[1]]],
  ]);
});
