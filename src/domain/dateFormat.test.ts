import { formatLongDate, formatRelativeDate, formatTime, listWeekdaysFrom } from './dateFormat';

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-12', 'Tue 12 Jan'],
  ['2028-02-29', 'Tue 29 Feb 2028'],
])('on 8 January 2027, %s reads %s', (date, expectedLabel) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expectedLabel);
});

test('a long date names the weekday and the month', () => {
  expect(formatLongDate('2027-01-09', '2027-01-08')).toBe('Saturday 9 January');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:40', '6:40 PM'],
])('on a 12-hour clock, %s reads %s', (time, expectedLabel) => {
  expect(formatTime(time, false)).toBe(expectedLabel);
});

test('a week that starts on Saturday ends on Friday', () => {
  expect(listWeekdaysFrom(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
