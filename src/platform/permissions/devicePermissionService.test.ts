import { buildConditions } from '../../../test/factories';
import { FakeNotifeeModule } from '../../../test/headless/nativeModules/FakeNotifeeModule';
import { startRuntime } from '../../../test/headless/nativeModules/runtime';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ALERT_STYLE = { soundId: 'harp', vibrationPattern: 'short' };
const CHANNEL = {
  id: 'reminders-v1-harp-short',
  importance: 4,
  soundURI: 'android.resource://harp',
};
const MONITORING_SUPPORT = {
  locationServicesEnabled: false,
  geofencingAvailable: true,
  backgroundRestricted: true,
};

function setUpService(platform) {
  const notifeeModule = new FakeNotifeeModule();
  const { reactNative } = startRuntime(platform, { NotifeeApiModule: notifeeModule });
  const service = require('./devicePermissionService').createDevicePermissionService(
    { getMonitoringSupport: async () => MONITORING_SUPPORT },
    {
      getGrant: async () => ({ locationAccess: 'whileInUse', preciseLocation: true }),
      requestForeground: async () => 'denied',
      requestBackground: async () => 'unavailable',
    },
  );
  return { service, notifeeModule, reactNative, library: require('react-native-permissions') };
}

describe('getConditions', () => {
  test.each(['android', 'ios'])('combines the three sources on %s', async platform => {
    const { service } = setUpService(platform);

    expect(await service.getConditions(ALERT_STYLE)).toEqual(
      buildConditions({ ...MONITORING_SUPPORT, locationAccess: 'whileInUse' }),
    );
  });

  test.each([
    ['audible', 'is unchanged', {}],
    ['audible', 'does not exist yet', { id: 'another-channel', blocked: true }],
    ['blocked', 'is turned off', { blocked: true, importance: 0 }],
    ['silent', 'has low importance', { importance: 2 }],
    ['silent', 'has no sound', { soundURI: undefined }],
  ])('reports %s when the Android channel %s', async (alertChannel, _description, overrides) => {
    const { notifeeModule, service } = setUpService('android');
    const channel = { ...CHANNEL, ...overrides };
    notifeeModule.channels.set(channel.id, channel);

    expect(await service.getConditions(ALERT_STYLE)).toMatchObject({ alertChannel });
  });

  test.each([
    ['ios', { ios: { sound: 0 } }, { alertChannel: 'silent' }],
    ['ios', { authorizationStatus: -1 }, { notificationsAllowed: false }],
    ['android', { authorizationStatus: 0 }, { notificationsAllowed: false }],
    ['android', { android: { alarm: 0 } }, { exactAlarmsAllowed: false }],
  ])('maps the %s settings %j to %j', async (platform, settings, expectedConditions) => {
    const { notifeeModule, service } = setUpService(platform);
    Object.assign(notifeeModule.settings, settings);

    expect(await service.getConditions(ALERT_STYLE)).toMatchObject(expectedConditions);
  });
});

describe('request', () => {
  test('returns a denial', async () => {
    expect(await setUpService('android').service.request('foregroundLocation')).toBe('denied');
  });

  test('reports an unavailable permission as blocked', async () => {
    expect(await setUpService('ios').service.request('backgroundLocation')).toBe('blocked');
  });

  test('returns the status of the notification prompt', async () => {
    const { library, service } = setUpService('ios');
    library.requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

    expect(await service.request('notifications')).toBe('blocked');
  });
});

describe('openSettings', () => {
  test('opens the system location page on Android', async () => {
    const { reactNative, service } = setUpService('android');

    await service.openSettings('locationServices');

    expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  test.each([
    ['locationServices', 'ios', 'application'],
    ['exactAlarms', 'android', 'alarms'],
    ['notifications', 'android', 'notifications'],
  ])('opens %s on %s as the page %s', async (page, platform, expectedType) => {
    const { library, service } = setUpService(platform);

    await service.openSettings(page);

    expect(library.openSettings).toHaveBeenCalledWith(expectedType);
  });
});

describe('onConditionsChange', () => {
  test('reports the return of the window focus on Android', () => {
    const { reactNative, service } = setUpService('android');
    const listener = jest.fn(async () => {});
    service.onConditionsChange(listener);

    new Map(reactNative.AppState.addEventListener.mock.calls).get('focus')();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not subscribe to the focus event on iOS, which lacks it', () => {
    const { reactNative, service } = setUpService('ios');

    service.onConditionsChange(async () => {});

    expect(reactNative.AppState.addEventListener).not.toHaveBeenCalled();
  });
});
