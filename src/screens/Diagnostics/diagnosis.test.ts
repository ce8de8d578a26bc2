import { buildConditions } from '../../../test/factories';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import type { AlertConditions } from '../../domain/alertConditions';
import { diagnoseAlerts, type Diagnosis } from './diagnosis';
import type { CheckId, DiagnosticInput } from './DiagnosticCheck';

/** The default is an Android phone with one active location task. */
function buildInput(
  conditions: Partial<AlertConditions>,
  overrides: Partial<DiagnosticInput> = {},
): DiagnosticInput {
  return {
    platform: 'android',
    conditions: buildConditions(conditions),
    statuses: ['active'],
    refusal: null,
    hasTimedReminder: false,
    ...overrides,
  };
}

function findCheck({ checks }: Diagnosis, checkId: CheckId) {
  return checks.find(({ id }) => id === checkId);
}

describe('summary', () => {
  test('is ready when every condition holds', () => {
    const { summary } = diagnoseAlerts(buildInput({}));

    expect(summary).toMatchObject({ status: 'ready', shortText: 'All ready' });
  });

  test.each([
    [{ locationAccess: 'none' }, 'blocked'],
    [{ locationAccess: 'whileInUse' }, 'blocked'],
    [{ preciseLocation: false }, 'blocked'],
    [{ locationServicesEnabled: false }, 'blocked'],
    [{ geofencingAvailable: false }, 'blocked'],
    [{ notificationsAllowed: false }, 'blocked'],
    [{ alertChannel: 'blocked' }, 'blocked'],
    [{ alertChannel: 'silent' }, 'silent'],
    [{ backgroundRestricted: true }, 'late'],
    [{ exactAlarmsAllowed: false }, 'ready'],
  ] as const)('with a monitored location task, %j gives %s', (conditions, expectedStatus) => {
    const { summary } = diagnoseAlerts(buildInput(conditions));

    expect(summary.status).toBe(expectedStatus);
  });

  test.each([
    [{ notificationsAllowed: false }, 'blocked'],
    [{ exactAlarmsAllowed: false }, 'late'],
    [{ backgroundRestricted: true }, 'late'],
    [{ locationAccess: 'none' }, 'ready'],
    [{ geofencingAvailable: false }, 'ready'],
  ] as const)('with only a timed reminder, %j gives %s', (conditions, expectedStatus) => {
    const { summary } = diagnoseAlerts(
      buildInput(conditions, { statuses: [], hasTimedReminder: true }),
    );

    expect(summary.status).toBe(expectedStatus);
  });

  test('asks for no fix on a fresh install', () => {
    const { summary } = diagnoseAlerts(buildInput(FRESH_INSTALL_CONDITIONS, { statuses: [] }));

    expect(summary).toMatchObject({ status: 'unused', shortText: 'Not in use' });
  });

  test('reports the cause of a refused switch, although nothing is monitored', () => {
    const input = buildInput(
      { locationAccess: 'none' },
      { statuses: [], refusal: 'location-denied' },
    );

    expect(diagnoseAlerts(input).summary.status).toBe('blocked');
  });

  test('ignores a refusal at the monitoring limit', () => {
    const input = buildInput({}, { refusal: 'limit-reached' });

    expect(diagnoseAlerts(input).summary.status).toBe('ready');
  });

  test('counts each cause once, without the regions that it stops', () => {
    const input = buildInput(
      { locationAccess: 'none', backgroundRestricted: true },
      { statuses: ['location-denied'] },
    );

    expect(diagnoseAlerts(input).summary.shortText).toBe('2 to fix');
  });
});

describe('checks', () => {
  test('come with the worst failure first', () => {
    const input = buildInput({
      backgroundRestricted: true,
      alertChannel: 'silent',
      geofencingAvailable: false,
    });

    const checkIds = diagnoseAlerts(input).checks.map(({ id }) => id);

    expect(checkIds.slice(0, 3)).toEqual(['geofencing', 'notifications', 'background']);
  });

  test('leave out those of Android on iOS', () => {
    const { checks } = diagnoseAlerts(buildInput({}, { platform: 'ios' }));

    expect(checks.map(({ title }) => title)).toEqual([
      'Location',
      'Notifications',
      'Phone’s location',
      'Background App Refresh',
      'Places',
    ]);
  });

  test.each([
    [{}, 'Always, precise'],
    [{ preciseLocation: false }, 'Always, approximate'],
    [{ locationAccess: 'whileInUse' }, 'Only while in use, precise'],
    [{ locationAccess: 'none' }, 'Not allowed'],
  ] as const)('describe the location grant %j as "%s"', (conditions, expectedText) => {
    const diagnosis = diagnoseAlerts(buildInput(conditions));

    expect(findCheck(diagnosis, 'location')?.statusText).toBe(expectedText);
  });

  test.each<[DiagnosticInput['statuses'], string, string]>([
    [[], 'None to watch', 'unused'],
    [['active'], '1 of 1 is being watched', 'passed'],
    [['background-restricted', 'background-restricted'], '2 of 2 are being watched', 'passed'],
    [['active', 'active', 'registration-failed'], '2 of 3 are being watched', 'failed'],
    [['active', 'registering'], '1 of 2 is being watched', 'failed'],
    [['location-denied', 'location-denied'], '0 of 2 are being watched', 'dependent'],
  ])('describe the statuses %j as "%s"', (statuses, statusText, result) => {
    const diagnosis = diagnoseAlerts(buildInput({}, { statuses }));

    expect(findCheck(diagnosis, 'regions')).toMatchObject({ statusText, result });
  });
});
