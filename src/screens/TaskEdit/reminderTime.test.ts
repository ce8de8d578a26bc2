import { buildTask, NOW, TODAY } from '../../../test/factories';
import { HOUR_MS } from '../../domain/duration';
import { getInstantMs } from '../../domain/localTime';
import { getDefaultReminderTime, getReminderState } from './reminderTime';

describe('getDefaultReminderTime', () => {
  test.each([
    ['06:30', '09:00'],
    ['08:55', '10:00'],
    ['10:00', '11:00'],
    ['14:55', '16:00'],
    ['23:10', '23:59'],
    ['23:55', '23:59'],
  ])('at %s on the due date returns %s', (time, expectedTime) => {
    expect(getDefaultReminderTime(TODAY, getInstantMs(TODAY, time))).toBe(expectedTime);
  });

  test('returns the morning for a later date', () => {
    expect(getDefaultReminderTime('2027-01-09', getInstantMs(TODAY, '23:55'))).toBe('09:00');
  });
});

describe('getReminderState', () => {
  test('counts the current minute as passed', () => {
    expect(getReminderState(buildTask(), TODAY, '10:00', NOW).type).toBe('passed');
  });

  test('ignores a snooze after the time is edited', () => {
    const task = buildTask({
      dueDate: TODAY,
      reminderTime: '09:55',
      reminderSnoozedUntil: NOW + HOUR_MS,
    });

    expect(getReminderState(task, TODAY, '18:00', NOW).type).toBe('upcoming');
  });

  test('reports a done task even if its time is ahead', () => {
    expect(getReminderState(buildTask({ done: true }), TODAY, '18:00', NOW).type).toBe('done');
  });
});
