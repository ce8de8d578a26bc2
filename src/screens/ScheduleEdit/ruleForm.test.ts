import fc from 'fast-check';
import { buildSchedule, TODAY } from '../../../test/factories';
import { addDays } from '../../domain/calendarDate';
import { FREQUENCIES, LAST_DAY_OF_MONTH } from '../../domain/schedule';
import {
  createRuleForm,
  getFirstOccurrence,
  toRecurrenceRule,
  toRuleForm,
  type RuleForm,
} from './ruleForm';

function resolveForm(overrides: Partial<RuleForm>) {
  return toRecurrenceRule({ ...createRuleForm(TODAY), ...overrides }, TODAY);
}

test('rejects a weekly form with no weekday', () => {
  expect(resolveForm({ weekdays: [] })).toBeNull();
});

test.each([30, 31, LAST_DAY_OF_MONTH])('limits yearly day %d to 29 in February', dayOfMonth => {
  expect(resolveForm({ frequency: 'yearly', month: 2, dayOfMonth })?.dayOfMonth).toBe(29);
});

test('anchors a stored rule at its first occurrence', () => {
  const schedule = buildSchedule({ weekdays: [2], interval: 2, startDate: TODAY });

  expect(toRuleForm(schedule, TODAY).anchorDate).toBe('2027-01-19');
});

describe('startDate', () => {
  test('is the first matching day when there is no anchor, in the next week too', () => {
    expect(resolveForm({ weekdays: [2], interval: 2 })?.startDate).toBe('2027-01-12');
  });

  test('ignores the anchor when the interval is 1', () => {
    expect(resolveForm({ weekdays: [6], anchorDate: '2027-03-06' })?.startDate).toBe('2027-01-09');
  });

  test('stays at the anchor when an earlier weekday is added', () => {
    const rule = resolveForm({ weekdays: [1, 6], interval: 2, anchorDate: '2027-01-23' });

    expect(rule?.startDate).toBe('2027-01-23');
  });

  test.each<[string, Partial<RuleForm>, string]>([
    ['week', { weekdays: [1] }, '2026-12-14'],
    ['month', { frequency: 'monthly', dayOfMonth: 3 }, '2026-12-03'],
    ['year', { frequency: 'yearly', month: 4, dayOfMonth: 1 }, '2026-04-01'],
  ])('stays in the %s of a past anchor when the day is edited', (_period, fields, expectedDate) => {
    const rule = resolveForm({ ...fields, interval: 2, anchorDate: '2026-12-19' });

    expect(rule?.startDate).toBe(expectedDate);
  });

  test('moves one interval on when the edited day of a future anchor has passed', () => {
    const rule = resolveForm({ weekdays: [3], interval: 2, anchorDate: '2027-01-09' });

    expect(rule?.startDate).toBe('2027-01-20');
  });

  test('is the first occurrence of any valid form', () => {
    const forms = fc.record({
      frequency: fc.constantFrom(...FREQUENCIES),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      dayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constant(LAST_DAY_OF_MONTH)),
      month: fc.integer({ min: 1, max: 12 }),
      interval: fc.integer({ min: 1, max: 99 }),
      anchorDate: fc.option(
        fc.integer({ min: -800, max: 800 }).map(dayCount => addDays(TODAY, dayCount)),
      ),
    });

    fc.assert(
      fc.property(forms, form => {
        const rule = resolveForm(form)!;
        expect(getFirstOccurrence(rule)).toBe(rule.startDate);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
