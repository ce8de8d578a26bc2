import { NOW } from '../../../test/factories';
import { parseQuickAdd } from '../quickAdd';
import { describeRule } from '../recurrenceSummary';

/** `NOW` is Friday 8 January 2027 at 10:00. */
const context = { nowMs: NOW, locationTasks: [] };

test('returns a complete rule and no due date', () => {
  expect(parseQuickAdd('Bins every other Tuesday', context)).toStrictEqual({
    title: 'Bins',
    rule: {
      frequency: 'weekly',
      weekdays: [2],
      dayOfMonth: 8,
      month: null,
      interval: 2,
      startDate: '2027-01-12',
    },
  });
});

test.each([
  ['every day', 'Every day', '2027-01-08'],
  ['daily', 'Every day', '2027-01-08'],
  ['each night', 'Every day', '2027-01-08'],
  ['every weekday', 'Weekdays', '2027-01-08'],
  ['on weekdays', 'Weekdays', '2027-01-08'],
  ['every weekend', 'Weekends', '2027-01-09'],
  ['every Friday', 'Every Fri', '2027-01-08'],
  ['every sat.', 'Every Sat', '2027-01-09'],
  ['on Mondays', 'Every Mon', '2027-01-11'],
  ['every Mon and Thu', 'Every Mon and Thu', '2027-01-11'],
  ['every Tues & Thurs', 'Every Tue and Thu', '2027-01-12'],
  ['every Mon, Wed, and Fri', 'Every Mon, Wed and Fri', '2027-01-08'],
  ['every mon/wed', 'Every Mon and Wed', '2027-01-11'],
  ['weekly', 'Every Fri', '2027-01-08'],
  ['every week on Sunday', 'Every Sun', '2027-01-10'],
  ['on Monday every week', 'Every Mon', '2027-01-11'],
  ['every 3 weeks', 'Every 3 weeks on Fri', '2027-01-08'],
  ['every fortnight', 'Every 2 weeks on Fri', '2027-01-08'],
  ['every two weeks on Monday', 'Every 2 weeks on Mon', '2027-01-11'],
  ['monthly', 'Monthly on the 8th', '2027-01-08'],
  ['every month on the 25th', 'Monthly on the 25th', '2027-01-25'],
  ['every month on the last day', 'Monthly on the last day', '2027-01-31'],
  ['on the 1st of every month', 'Monthly on the 1st', '2027-02-01'],
  ['on the first of each month', 'Monthly on the 1st', '2027-02-01'],
  ['on the last day of every month', 'Monthly on the last day', '2027-01-31'],
  ['every 15th of the month', 'Monthly on the 15th', '2027-01-15'],
  ['every 3 months on the 1st', 'Every 3 months on the 1st', '2027-02-01'],
  ['quarterly', 'Every 3 months on the 8th', '2027-01-08'],
  ['every 6 months', 'Every 6 months on the 8th', '2027-01-08'],
  ['annually', 'Yearly on 8 Jan', '2027-01-08'],
  ['every year on 1 April', 'Yearly on 1 Apr', '2027-04-01'],
  ['every March 3rd', 'Yearly on 3 Mar', '2027-03-03'],
  ['every 5 May', 'Yearly on 5 May', '2027-05-05'],
  ['every year on 29 Feb', 'Yearly on 29 Feb', '2027-02-28'],
  ['every 2 years on Jan 2', 'Every 2 years on 2 Jan', '2028-01-02'],
])('reads "%s" as "%s" from %s', (phrase, summary, startDate) => {
  const { title, rule } = parseQuickAdd(`Pay rent ${phrase}`, context);

  expect([title, describeRule(rule), rule.startDate]).toEqual(['Pay rent', summary, startDate]);
});

test.each([
  ['every Tuesday at 7pm', '19:00'],
  ['at 7pm every Tuesday', '19:00'],
  ['every month on the 25th at 9am', '09:00'],
  ['daily 08:15', '08:15'],
  ['every morning at 7', '07:00'],
  ['every night at 10:30', '22:30'],
  ['every Tuesday evening', '18:00'],
  ['every morning', '09:00'],
  ['every fortnight at 9am', '09:00'],
])('returns the time of "%s" as reminderTime', (phrase, reminderTime) => {
  expect(parseQuickAdd(`Choir ${phrase}`, context)).toStrictEqual({
    title: 'Choir',
    rule: expect.any(Object),
    reminderTime,
  });
});

test('keeps a frequency word that describes the task', () => {
  const { title } = parseQuickAdd('Send weekly report every Monday', context);

  expect(title).toBe('Send weekly report');
});
