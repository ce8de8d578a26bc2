import { buildLocationTask, TODAY } from '../../test/factories';
import { describeAlertWindow, describeDistance } from './locationTaskFormat';

test.each([
  ['', {}],
  ['From tomorrow', { activeFromDate: '2027-01-09' }],
  ['Weekends', { activeWeekdays: [0, 6] }],
  ['22:00–06:00', { activeStartTime: '22:00', activeEndTime: '06:00' }],
  ['From Thu 14 Jan · Every Mon and Thu', { activeFromDate: '2027-01-14', activeWeekdays: [1, 4] }],
])('describes an alert window as "%s"', (expected, overrides) => {
  expect(describeAlertWindow(buildLocationTask(overrides), TODAY, true)).toBe(expected);
});

test('describes the hours on a 12-hour clock', () => {
  const locationTask = buildLocationTask({ activeStartTime: '09:00', activeEndTime: '17:00' });

  expect(describeAlertWindow(locationTask, TODAY, false)).toBe('9:00 AM–5:00 PM');
});

test.each([
  [19, 'Right here'],
  [20, '20 m away'],
])('describes a distance of %i m as "%s"', (distanceM, expected) => {
  expect(describeDistance(distanceM)).toBe(expected);
});
