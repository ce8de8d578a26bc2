import { buildLocationTask } from '../../test/factories';
import { getNextActiveMs } from './alertWindow';
import { getInstantMs, getLocalDateTime } from './localTime';

const FRIDAY_HOURS = { activeWeekdays: [5], activeStartTime: '09:00', activeEndTime: '17:00' };
const FRIDAY_NIGHT = { activeWeekdays: [5], activeStartTime: '22:00', activeEndTime: '02:00' };

// 8 January 2027 is a Friday.
test.each([
  ['no restriction is active at once', {}, '2027-01-08 03:00', '2027-01-08 03:00'],
  [
    'a first date starts at its midnight',
    { activeFromDate: '2027-03-01' },
    '2027-01-08 10:00',
    '2027-03-01 00:00',
  ],
  ['the start time is included', FRIDAY_HOURS, '2027-01-08 09:00', '2027-01-08 09:00'],
  ['the end time is excluded', FRIDAY_HOURS, '2027-01-08 17:00', '2027-01-15 09:00'],
  [
    'an overnight range continues into the next day',
    FRIDAY_NIGHT,
    '2027-01-09 01:30',
    '2027-01-09 01:30',
  ],
  [
    'an overnight range excludes the morning of its own day',
    FRIDAY_NIGHT,
    '2027-01-08 01:30',
    '2027-01-08 22:00',
  ],
  [
    'an overnight range does not start before the first date',
    { ...FRIDAY_NIGHT, activeFromDate: '2027-01-09' },
    '2027-01-09 01:30',
    '2027-01-15 22:00',
  ],
])('%s', (_description, alertWindow, dateTime, expectedDateTime) => {
  const nextActiveMs = getNextActiveMs(
    buildLocationTask(alertWindow),
    getInstantMs(...dateTime.split(' ')),
  );

  expect(getLocalDateTime(nextActiveMs)).toBe(expectedDateTime);
});
