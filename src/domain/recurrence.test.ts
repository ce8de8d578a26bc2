import fc from 'fast-check';
import { listReferenceOccurrences } from '../../bench/recurrence/referenceRule';
import { buildSchedule } from '../../test/factories';
import { addDays } from './calendarDate';
import { listLatestOccurrences, listOccurrences } from './recurrence';
import { FREQUENCIES, LAST_DAY_OF_MONTH } from './schedule';

// A rule from `buildSchedule` is weekly on Saturday and starts on Friday 8 January 2027.

describe('a weekly rule', () => {
  test('excludes afterDate itself', () => {
    expect(listOccurrences(buildSchedule(), '2027-01-09', 1)).toEqual(['2027-01-16']);
  });

  test('has no occurrence before startDate', () => {
    const rule = buildSchedule({ weekdays: [1, 5] });

    expect(listOccurrences(rule, '2026-06-01', 2)).toEqual(['2027-01-08', '2027-01-11']);
  });

  test('accepts unsorted and repeated weekdays', () => {
    const rule = buildSchedule({ weekdays: [4, 2, 4] });

    expect(listOccurrences(rule, '2027-01-08', 3)).toEqual([
      '2027-01-12',
      '2027-01-14',
      '2027-01-19',
    ]);
  });

  test('counts its interval in weeks that start on Monday', () => {
    const rule = buildSchedule({ weekdays: [0, 1], interval: 2, startDate: '2027-01-10' });

    expect(listOccurrences(rule, '2027-01-09', 3)).toEqual([
      '2027-01-10',
      '2027-01-18',
      '2027-01-24',
    ]);
  });

  test('keeps its interval across a year of 53 weeks', () => {
    const rule = buildSchedule({ weekdays: [4], interval: 2, startDate: '2026-12-17' });

    expect(listOccurrences(rule, '2026-12-17', 2)).toEqual(['2026-12-31', '2027-01-14']);
  });

  test('has no occurrence without a weekday', () => {
    expect(listOccurrences(buildSchedule({ weekdays: [] }), '2027-01-08', 3)).toEqual([]);
  });
});

describe('a monthly rule', () => {
  test('returns to the 31st after a shorter month', () => {
    const rule = buildSchedule({ frequency: 'monthly', dayOfMonth: 31 });

    expect(listOccurrences(rule, '2027-01-31', 3)).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('takes 29 February as the last day in a leap year', () => {
    const rule = buildSchedule({ frequency: 'monthly', dayOfMonth: LAST_DAY_OF_MONTH });

    expect(listOccurrences(rule, '2028-01-31', 1)).toEqual(['2028-02-29']);
  });

  test('counts its interval from the month of startDate', () => {
    const rule = buildSchedule({ frequency: 'monthly', dayOfMonth: 1, interval: 5 });

    expect(listOccurrences(rule, '2026-01-01', 3)).toEqual([
      '2027-06-01',
      '2027-11-01',
      '2028-04-01',
    ]);
  });
});

describe('a yearly rule', () => {
  const leapDayRule = buildSchedule({ frequency: 'yearly', month: 2, dayOfMonth: 29 });

  test('moves 29 February to the 28th in a common year', () => {
    expect(listOccurrences(leapDayRule, '2027-01-08', 2)).toEqual(['2027-02-28', '2028-02-29']);
  });

  test('treats 2100 as a common year', () => {
    expect(listOccurrences(leapDayRule, '2099-12-31', 1)).toEqual(['2100-02-28']);
  });

  test('counts its interval from the year of startDate', () => {
    const rule = buildSchedule({ frequency: 'yearly', month: 4, dayOfMonth: 1, interval: 2 });

    expect(listOccurrences(rule, '2028-01-01', 2)).toEqual(['2029-04-01', '2031-04-01']);
  });
});

describe('listLatestOccurrences', () => {
  test('includes untilDate itself', () => {
    expect(listLatestOccurrences(buildSchedule(), '2027-01-30', 2)).toEqual([
      '2027-01-23',
      '2027-01-30',
    ]);
  });

  test('stops at startDate', () => {
    expect(listLatestOccurrences(buildSchedule(), '2027-01-15', 3)).toEqual(['2027-01-09']);
  });
});

test('gives the same dates as rrule', () => {
  const ruleArbitrary = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    dayOfMonth: fc.oneof(
      fc.integer({ min: 1, max: 28 }),
      fc.constantFrom(29, 30, 31, LAST_DAY_OF_MONTH),
    ),
    month: fc.integer({ min: 1, max: 12 }),
    interval: fc.integer({ min: 1, max: 13 }),
    startDate: fc.nat(30_000).map(dayCount => addDays('2020-01-01', dayCount)),
  });

  fc.assert(
    fc.property(ruleArbitrary, fc.integer({ min: -400, max: 1500 }), (rule, elapsedDays) => {
      const date = addDays(rule.startDate, elapsedDays);

      const latestDates = listLatestOccurrences(rule, date, 3);
      const nextDates = listOccurrences(rule, date, 6);

      expect({ latestDates, nextDates }).toEqual(listReferenceOccurrences(rule, date, 3, 6));
    }),
    { seed: 1, numRuns: 500 },
  );
});
