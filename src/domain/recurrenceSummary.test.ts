import { buildSchedule } from '../../test/factories';
import { describeRule } from './recurrenceSummary';
import { LAST_DAY_OF_MONTH } from './schedule';

test.each([
  ['Every Sat', { weekdays: [6] }],
  ['Every Wed and Sat', { weekdays: [6, 3] }],
  ['Every Mon, Thu and Sun', { weekdays: [0, 1, 4] }],
  ['Every day', { weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  ['Weekdays', { weekdays: [1, 2, 3, 4, 5] }],
  ['Weekends', { weekdays: [0, 6] }],
  ['Every 2 weeks on Sun', { weekdays: [0], interval: 2 }],
  ['Every 2 weeks on Sat and Sun', { weekdays: [0, 6], interval: 2 }],
  ['Monthly on the last day', { frequency: 'monthly', dayOfMonth: LAST_DAY_OF_MONTH }],
  ['Every 3 months on the 1st', { frequency: 'monthly', dayOfMonth: 1, interval: 3 }],
  ['Yearly on 1 Apr', { frequency: 'yearly', dayOfMonth: 1, month: 4 }],
  ['Every 2 years on 1 Apr', { frequency: 'yearly', dayOfMonth: 1, month: 4, interval: 2 }],
  [
    'Yearly on the last day of Feb',
    { frequency: 'yearly', dayOfMonth: LAST_DAY_OF_MONTH, month: 2 },
  ],
])('describes a rule as "%s"', (expectedSummary, overrides) => {
  expect(describeRule(buildSchedule(overrides))).toBe(expectedSummary);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '20th', '22nd', '25th', '31st'])(
  'writes the ordinal %s',
  ordinal => {
    const rule = buildSchedule({ frequency: 'monthly', dayOfMonth: parseInt(ordinal, 10) });

    expect(describeRule(rule)).toBe(`Monthly on the ${ordinal}`);
  },
);

test('rejects a yearly rule with no month', () => {
  expect(() => describeRule(buildSchedule({ frequency: 'yearly', month: null }))).toThrow(
    RangeError,
  );
});
