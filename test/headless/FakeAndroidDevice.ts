import { migrateDatabase } from '../../src/db/migrations/migrateDatabase';
import type { BackgroundTaskReason } from '../../src/platform/backgroundTasks/BackgroundTaskService';
import type { SqlDriver } from '../../src/platform/sql/SqlDriver';
import { createFakeSqlDriver } from '../fakes/FakeSqlDriver';
import { FakeBackgroundFetchModule } from './nativeModules/FakeBackgroundFetchModule';
import { FakeGeofenceModule } from './nativeModules/FakeGeofenceModule';
import { FakeNotifeeModule } from './nativeModules/FakeNotifeeModule';
import { FakeSqliteModule } from './nativeModules/FakeSqliteModule';
import { startRuntime, type Runtime } from './nativeModules/runtime';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-file-access', () => require('./nativeModules/fileAccessMock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const SYSTEM_MODULE = {
  getMonitoringSupport: async (): Promise<object> => ({
    locationServicesEnabled: true,
    geofencingAvailable: true,
    backgroundRestricted: false,
  }),
  getMapAvailability: (): string => 'available',
  getAnalyticsEndpoint: (): string => '',
  uses24HourClock: (): boolean => true,
  getFirstWeekday: (): number => 1,
  consumeSceneUrl: async (): Promise<null> => null,
};

const GEOLOCATION_MODULE = {
  addListener: (): void => {},
  removeListeners: (): void => {},
  setConfiguration: (): void => {},
  getCurrentPosition: (
    _options: object,
    _onSuccess: unknown,
    onError: (error: object) => void,
  ): void => onError({ code: 2, message: 'No location provider available.' }),
};

/** The state of an Android phone that outlives the app's process. Every permission is granted. */
export class FakeAndroidDevice {
  readonly backgroundFetch = new FakeBackgroundFetchModule();
  readonly geofence = new FakeGeofenceModule();
  readonly notifee = new FakeNotifeeModule();
  readonly widget = { refreshWidgets: jest.fn() };
  /** Empty while the app has no operation in progress. */
  readonly runningTaskKeys = new Set<string>();
  readonly sql: SqlDriver;

  constructor(sql: SqlDriver) {
    this.sql = sql;
  }

  /** Evaluates index.js in a new runtime and mounts no screen. */
  startProcess(): Runtime {
    const runtime = startRuntime('android', {
      NotifeeApiModule: this.notifee,
      RNBackgroundFetch: this.backgroundFetch,
      RNCGeolocation: GEOLOCATION_MODULE,
      RNDocumentPicker: {},
      RNHapticFeedback: {},
      SQLite: new FakeSqliteModule(this.sql),
      WaylistGeofence: this.geofence,
      WaylistSystem: {
        ...SYSTEM_MODULE,
        beginBackgroundTask: (taskKey: string) => this.runningTaskKeys.add(taskKey),
        endBackgroundTask: (taskKey: string) => this.runningTaskKeys.delete(taskKey),
      },
      WaylistWidget: this.widget,
    });
    jest.spyOn(runtime.reactNative.AppRegistry, 'registerComponent');
    require('../../index');
    return runtime;
  }

  /** Runs the worker's headless task in a new process. */
  runBackgroundTask(reason: BackgroundTaskReason): Promise<void> {
    return this.startProcess().runHeadlessTask('WaylistBackgroundTask', { reason });
  }
}

export async function createFakeAndroidDevice(): Promise<FakeAndroidDevice> {
  const sql = await createFakeSqlDriver();
  await migrateDatabase(sql);
  return new FakeAndroidDevice(sql);
}
