import {
  buildConditions,
  buildLocationTask,
  LOCATION_TASK_ID,
  NOW,
  POST_OFFICE_POINT,
} from '../../test/factories';
import { getMonitoringStatus } from './monitoringStatus';

const REGISTRATION = {
  ...POST_OFFICE_POINT,
  radiusM: 150,
  locationTaskId: LOCATION_TASK_ID,
  attemptedAt: NOW,
  errorMessage: null,
};

test.each([
  [{}, 'active'],
  [{ alertChannel: 'silent' }, 'active'],
  [{ backgroundRestricted: true }, 'background-restricted'],
  [{ locationAccess: 'none', preciseLocation: false }, 'location-denied'],
  [{ locationAccess: 'whileInUse' }, 'background-location-denied'],
  [{ preciseLocation: false }, 'location-approximate'],
  [{ locationServicesEnabled: false }, 'location-services-off'],
  [{ geofencingAvailable: false }, 'geofencing-unavailable'],
  [{ notificationsAllowed: false }, 'notifications-denied'],
  [{ alertChannel: 'blocked' }, 'channel-blocked'],
])('the status under %j is %s', (overrides, expectedStatus) => {
  expect(getMonitoringStatus(buildLocationTask(), buildConditions(overrides), REGISTRATION)).toBe(
    expectedStatus,
  );
});

test.each([
  ['no registration', undefined, 'registering'],
  ['a registration of another circle', { ...REGISTRATION, radiusM: 300 }, 'registering'],
  [
    'a refused registration',
    { ...REGISTRATION, errorMessage: 'GEOFENCE_NOT_AVAILABLE' },
    'registration-failed',
  ],
])('the status with %s is not active', (_description, registration, expectedStatus) => {
  expect(getMonitoringStatus(buildLocationTask(), buildConditions(), registration)).toBe(
    expectedStatus,
  );
});

test('the status is off while the switch is off, whatever the conditions', () => {
  const conditions = buildConditions({ locationAccess: 'none' });

  expect(
    getMonitoringStatus(buildLocationTask({ monitoring: false }), conditions, REGISTRATION),
  ).toBe('off');
});
