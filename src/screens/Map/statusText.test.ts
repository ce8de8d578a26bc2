import { buildLocationTask, NOW } from '../../../test/factories';
import { HOUR_MS } from '../../domain/duration';
import type { LocationTask } from '../../domain/locationTask';
import type { MonitoringStatus } from '../../domain/monitoringStatus';
import { describeStatus } from './statusText';

const AFTERNOON = { activeStartTime: '12:00', activeEndTime: '17:00' };

function getStatusText(status: MonitoringStatus, overrides: Partial<LocationTask> = {}) {
  return describeStatus(buildLocationTask(overrides), status, {
    nowMs: NOW,
    uses24HourClock: true,
  });
}

test.each<[string, MonitoringStatus, Partial<LocationTask>]>([
  ['Alerts you when you arrive', 'active', {}],
  ['Alerts you when you leave', 'active', { alertOn: 'exit' }],
  ['Snoozed until 11:00', 'active', { snoozedUntil: NOW + HOUR_MS }],
  ['Waiting until 12:00', 'active', AFTERNOON],
  ['Waiting until Thu 14 Jan, 12:00', 'active', { ...AFTERNOON, activeFromDate: '2027-01-14' }],
  ['Alerts you when you arrive, but may be late', 'background-restricted', {}],
  ['Starting…', 'registering', {}],
  ['Alerts are off', 'off', {}],
  ['Off: nothing left to do', 'off', { monitoringAutoStopped: true }],
])('labels a location task "%s"', (expected, status, overrides) => {
  expect(getStatusText(status, overrides).label).toBe(expected);
});

test('ignores a snooze that has ended', () => {
  expect(getStatusText('active', { snoozedUntil: NOW }).label).toBe('Alerts you when you arrive');
});

test('promises an alert to a user who has arrived before the window', () => {
  const { note } = getStatusText('active', {
    ...AFTERNOON,
    insideState: 'inside',
    deferredAlertAt: NOW + 2 * HOUR_MS,
  });

  expect(note).toBe('You’re here early. If you stay, we’ll alert you on time.');
});

test('reports a failure instead of a snooze', () => {
  expect(getStatusText('location-approximate', { snoozedUntil: NOW + HOUR_MS })).toEqual({
    tone: 'warning',
    label: 'Not working',
    note: 'Precise location is off',
  });
});
