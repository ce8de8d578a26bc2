import { NOW } from '../../../test/factories';
import { MINUTE_MS } from '../duration';
import { getInstantMs } from '../localTime';
import { parseQuickAdd } from '../quickAdd';

/** `NOW` is Friday 8 January 2027 at 10:00. */
function parseLine(text, nowMs = NOW) {
  return parseQuickAdd(text, { nowMs, locationTasks: [] });
}

test.each([
  ['today', '2027-01-08'],
  ['tomorrow', '2027-01-09'],
  ['Tomorrow', '2027-01-09'],
  ['tomorrow.', '2027-01-09'],
  ['tmrw', '2027-01-09'],
  ['by tomorrow', '2027-01-09'],
  ['the day after tomorrow', '2027-01-10'],
  ['this weekend', '2027-01-09'],
  ['Monday', '2027-01-11'],
  ['next Monday', '2027-01-11'],
  ['on Friday', '2027-01-08'],
  ['by Friday', '2027-01-08'],
  ['next Friday', '2027-01-15'],
  ['due Thursday', '2027-01-14'],
  ['thurs', '2027-01-14'],
  ['on Sat', '2027-01-09'],
  ['on Sun', '2027-01-10'],
  ['Tuesday next week', '2027-01-12'],
  ['next week', '2027-01-15'],
  ['in 3 days', '2027-01-11'],
  ['in a week', '2027-01-15'],
  ['in two weeks', '2027-01-22'],
  ['in 11 months', '2027-12-08'],
  ['in a year', '2028-01-08'],
  ['on 3 Feb', '2027-02-03'],
  ['Feb 3rd', '2027-02-03'],
  ['on the 3rd of February', '2027-02-03'],
  ['February the 3rd', '2027-02-03'],
  ['Wed 3 Feb', '2027-02-03'],
  ['on Wednesday, February 3', '2027-02-03'],
  ['Feb 27', '2027-02-27'],
  ['on 8 Jan', '2027-01-08'],
  ['1 May', '2027-05-01'],
  ['on 3 Jan 2028', '2028-01-03'],
  ['Feb 3, 2028', '2028-02-03'],
  ['2027-02-03', '2027-02-03'],
  ['by 25/1', '2027-01-25'],
  ['1/25/2027', '2027-01-25'],
  ['25.01.2027', '2027-01-25'],
  ['on 4/4', '2027-04-04'],
  ['on the 25th', '2027-01-25'],
  ['by the 5th', '2027-02-05'],
])('reads "%s" as %s', (phrase, dueDate) => {
  expect(parseLine(`Call the bank ${phrase}`)).toStrictEqual({ title: 'Call the bank', dueDate });
});

test.each([
  ['at 5pm', '2027-01-08', '17:00'],
  ['5 PM', '2027-01-08', '17:00'],
  ['at 5 p.m.', '2027-01-08', '17:00'],
  ['by 5.30pm', '2027-01-08', '17:30'],
  ['@ 17:45', '2027-01-08', '17:45'],
  ['at noon', '2027-01-08', '12:00'],
  ['at 11:15', '2027-01-08', '11:15'],
  ['at 12:30', '2027-01-08', '12:30'],
  ['at 9am', '2027-01-09', '09:00'],
  ['tomorrow at 9:30', '2027-01-09', '09:30'],
  ['tomorrow at 9.30', '2027-01-09', '09:30'],
  ['tomorrow at 10', '2027-01-09', '10:00'],
  ["tomorrow at 10 o'clock", '2027-01-09', '10:00'],
  ['tomorrow at 05:30', '2027-01-09', '05:30'],
  ['tomorrow 14:30', '2027-01-09', '14:30'],
  ['tomorrow, 2pm', '2027-01-09', '14:00'],
  ['at 2pm tomorrow', '2027-01-09', '14:00'],
  ['tomorrow at 12:15am', '2027-01-09', '00:15'],
  ['tonight', '2027-01-08', '20:00'],
  ['this evening', '2027-01-08', '18:00'],
  ['tomorrow night', '2027-01-09', '20:00'],
  ['Monday afternoon', '2027-01-11', '14:00'],
  ['tonight at 8', '2027-01-08', '20:00'],
  ['tomorrow morning at 6:45', '2027-01-09', '06:45'],
  ['Monday afternoon at 3', '2027-01-11', '15:00'],
  ['sat 10am', '2027-01-09', '10:00'],
  ['on Friday at 9am', '2027-01-15', '09:00'],
  ['on 3 Feb at 2pm', '2027-02-03', '14:00'],
  ['Feb 3rd at 2pm', '2027-02-03', '14:00'],
  ['on 15th at 2pm', '2027-01-15', '14:00'],
  ['Feb 3 2pm', '2027-02-03', '14:00'],
  ['in 3 days at 2pm', '2027-01-11', '14:00'],
  ['in 20 minutes', '2027-01-08', '10:20'],
  ['in half an hour', '2027-01-08', '10:30'],
  ['in 15 hours', '2027-01-09', '01:00'],
])('reads "%s" as %s %s', (phrase, dueDate, reminderTime) => {
  expect(parseLine(`Dentist ${phrase}`)).toStrictEqual({ title: 'Dentist', dueDate, reminderTime });
});

test.each([
  ['Call May tomorrow', 'Call May'],
  ['Call Sam Saturday', 'Call Sam'],
  ['CALL THE BANK TOMORROW', 'CALL THE BANK'],
  ['Buy sun cream tomorrow', 'Buy sun cream'],
  ['Read USA Today tomorrow', 'Read USA Today'],
  ['Read chapter 12 tomorrow', 'Read chapter 12'],
  ['Read John 10:16 tomorrow', 'Read John 10:16'],
  ['Taxi at 5:30 tomorrow', 'Taxi at 5:30'],
  ['Book a table for Monday tomorrow', 'Book a table for Monday'],
  ['Get up early tomorrow', 'Get up early'],
  ['Check in tomorrow', 'Check in'],
  ['Stop by tomorrow', 'Stop by'],
  ['Turn the heating on tomorrow', 'Turn the heating on'],
  ['Turn off the water on Saturday', 'Turn off the water'],
  ['Buy vitamin A tomorrow', 'Buy vitamin A'],
  ['Dentist, tomorrow', 'Dentist'],
  ['Dentist - tomorrow', 'Dentist'],
  ['Dentist: 9 Jan', 'Dentist'],
  ['Dentist\u00a0 tomorrow ', 'Dentist'],
  ['اتصل بالبنك tomorrow', 'اتصل بالبنك'],
])('gives "%s" the title "%s"', (text, title) => {
  expect(parseLine(text)).toStrictEqual({ title, dueDate: '2027-01-09' });
});

test.each([
  ['tomorrow', '2027-01-08', '00:30', '2027-01-09'],
  ['tomorrow', '2027-12-31', '23:59', '2028-01-01'],
  ['tonight', '2027-01-08', '23:30', '2027-01-08'],
  ['on 8 Jan', '2027-01-08', '18:00', '2027-01-08'],
  ['on 3 Jan', '2027-12-20', '10:00', '2028-01-03'],
  ['this weekend', '2027-01-09', '18:00', '2027-01-09'],
  ['this weekend', '2027-01-10', '10:00', '2027-01-10'],
  ['on Monday', '2027-01-30', '10:00', '2027-02-01'],
  ['on the 31st', '2027-04-01', '10:00', '2027-05-31'],
  ['in a month', '2027-01-31', '10:00', '2027-02-28'],
  ['on 29 Feb', '2027-12-01', '10:00', '2028-02-29'],
  ['tomorrow', '2027-09-04', '00:30', '2027-09-05'],
])('reads "%s" on %s at %s as %s', (phrase, date, time, expectedDate) => {
  const { dueDate } = parseLine(`Pay ${phrase}`, getInstantMs(date, time));

  expect(dueDate).toBe(expectedDate);
});

test.each([
  ['America/Santiago', '2027-09-05', '00:30'],
  ['Pacific/Auckland', '2027-09-26', '02:30'],
])('keeps a time that daylight saving skips in %s', (_, dueDate, reminderTime) => {
  const result = parseLine(`Taxi ${dueDate} at ${reminderTime}`);

  expect(result).toStrictEqual({ title: 'Taxi', dueDate, reminderTime });
});

test.each([
  ['America/Santiago', '2027-09-04', '23:50'],
  ['Pacific/Auckland', '2027-09-26', '01:50'],
])('counts elapsed minutes across the start of daylight saving in %s', (_, date, time) => {
  const nowMs = getInstantMs(date, time);

  const { dueDate, reminderTime } = parseLine('Taxi in 20 minutes', nowMs);

  expect(getInstantMs(dueDate, reminderTime)).toBe(nowMs + 20 * MINUTE_MS);
});

test('sets no reminder for a day period whose time has passed', () => {
  expect(parseLine('Pay this morning')).toStrictEqual({ title: 'Pay', dueDate: '2027-01-08' });
});
