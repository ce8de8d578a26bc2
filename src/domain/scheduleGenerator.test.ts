import { buildSchedule, TODAY } from '../../test/factories';
import { getInstantMs } from './localTime';
import { getCursorAfterEdit, planOccurrences } from './scheduleGenerator';

function buildDailySchedule(overrides) {
  return buildSchedule({ weekdays: [0, 1, 2, 3, 4, 5, 6], startDate: '2017-01-01', ...overrides });
}

function listDueDates(schedule, localDateTime) {
  return planOccurrences(schedule, localDateTime)
    .occurrences.filter(({ visibleFrom }) => visibleFrom <= localDateTime)
    .map(({ occurrenceDate }) => occurrenceDate);
}

describe('due occurrences', () => {
  test.each([
    ['17:59', []],
    ['18:00', ['2027-01-09']],
  ])('with addTime 18:00, at %s are %j', (time, expectedDates) => {
    const schedule = buildSchedule({ addTime: '18:00' });

    expect(listDueDates(schedule, `2027-01-09 ${time}`)).toEqual(expectedDates);
  });

  test('of an earlier date are not held back by addTime', () => {
    const schedule = buildSchedule({ frequency: 'monthly', dayOfMonth: 1, addTime: '18:00' });

    expect(listDueDates(schedule, '2027-02-03 08:00')).toEqual(['2027-02-01']);
  });

  test('are the 3 most recent after a long gap', () => {
    const schedule = buildDailySchedule({ lastGeneratedDate: '2017-01-01' });

    expect(listDueDates(schedule, '2027-01-08 10:00')).toEqual([
      '2027-01-06',
      '2027-01-07',
      '2027-01-08',
    ]);
  });

  test('still number 3 while that of today is held back', () => {
    const schedule = buildDailySchedule({ lastGeneratedDate: '2017-01-01', addTime: '18:00' });

    expect(listDueDates(schedule, '2027-01-08 10:00')).toEqual([
      '2027-01-05',
      '2027-01-06',
      '2027-01-07',
    ]);
  });

  test('exclude lastGeneratedDate', () => {
    const schedule = buildDailySchedule({ lastGeneratedDate: '2027-01-08' });

    expect(listDueDates(schedule, '2027-01-08 10:00')).toEqual([]);
  });

  test.each(['00:05', '23:55'])('start on the local date of a createdAt of %s', time => {
    const schedule = buildDailySchedule({ createdAt: getInstantMs('2027-01-08', time) });

    expect(listDueDates(schedule, '2027-01-09 10:00')).toEqual(['2027-01-08', '2027-01-09']);
  });

  test('resume from today when lastGeneratedDate is 3 days ahead', () => {
    const schedule = buildDailySchedule({ lastGeneratedDate: '2027-01-11' });

    expect(listDueDates(schedule, '2027-01-08 10:00')).toEqual(['2027-01-08']);
  });

  test('include one whose addTime daylight saving skips', () => {
    // In Santiago, 5 September 2027 starts at 01:00.
    const schedule = buildDailySchedule({ lastGeneratedDate: '2027-09-04', addTime: '00:30' });

    expect(listDueDates(schedule, '2027-09-05 01:00')).toEqual(['2027-09-05']);
  });

  test('exclude the second pass of an addTime that daylight saving repeats', () => {
    // In Auckland, 02:30 occurs twice on 4 April 2027.
    const schedule = buildDailySchedule({ lastGeneratedDate: '2027-04-03', addTime: '02:30' });
    const { lastGeneratedDate } = planOccurrences(schedule, '2027-04-04 02:45');

    expect(listDueDates({ ...schedule, lastGeneratedDate }, '2027-04-04 02:30')).toEqual([]);
  });
});

describe('upcoming occurrences', () => {
  test('number 35, after the due ones', () => {
    const { occurrences } = planOccurrences(buildSchedule(), '2027-01-16 10:00');

    expect(occurrences).toHaveLength(2 + 35);
  });

  test('are visible from addTime until the third later one is due', () => {
    const { occurrences } = planOccurrences(
      buildDailySchedule({ addTime: '18:00' }),
      '2027-01-08 10:00',
    );

    expect(occurrences.at(-1)).toEqual({
      occurrenceDate: '2027-02-11',
      visibleFrom: '2027-02-11 18:00',
      visibleUntil: '2027-02-14 18:00',
    });
  });

  test('start after a lastGeneratedDate that is 2 days ahead, as after crossing the date line', () => {
    const schedule = buildDailySchedule({ lastGeneratedDate: '2027-01-10' });

    const { occurrences } = planOccurrences(schedule, '2027-01-08 23:30');

    expect(occurrences[0].occurrenceDate).toBe('2027-01-11');
  });
});

test.each([
  ['is the last due date', '2026-12-26', '2027-01-02'],
  ['is unchanged when nothing is due', '2027-01-03', '2027-01-03'],
  ['starts as the day before createdAt', null, '2027-01-07'],
  ['returns to yesterday from a wrong clock', '2031-05-05', '2027-01-07'],
])('the planned lastGeneratedDate %s', (_, lastGeneratedDate, expectedDate) => {
  const schedule = buildSchedule({ weekdays: [6], startDate: '2026-12-05', lastGeneratedDate });

  expect(planOccurrences(schedule, '2027-01-08 10:00').lastGeneratedDate).toBe(expectedDate);
});

test.each([
  ['is yesterday for a new schedule', null, '2027-01-07'],
  ['skips the dates of a pause', '2026-11-01', '2027-01-07'],
  ['is not lowered from today', '2027-01-08', '2027-01-08'],
  ['is not lowered from 2 days ahead', '2027-01-10', '2027-01-10'],
  ['returns to yesterday from 3 days ahead', '2027-01-11', '2027-01-07'],
])('the cursor after an edit %s', (_, lastGeneratedDate, expectedDate) => {
  expect(getCursorAfterEdit(lastGeneratedDate, TODAY)).toBe(expectedDate);
});
