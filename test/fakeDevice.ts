import { setImmediate } from 'node:timers/promises';
import { FakePushService } from '../dev/device/FakePushService';
import { Database } from '../src/db/Database';
import type { AlertConditions } from '../src/domain/alertConditions';
import type { Position } from '../src/domain/geo';
import type { AppDependencies } from '../src/platform/AppDependencies';
import type { DeviceInfo } from '../src/platform/deviceInfo/DeviceInfo';
import { createAppStore } from '../src/redux/store';
import { openApp, startBackgroundHandlers } from '../src/redux/thunks/lifecycleThunks';
import { readAppData } from '../src/services/appData';
import { buildConditions, NOW } from './factories';
import { FakeAnalytics } from './fakes/FakeAnalytics';
import { FakeAppLifecycle } from './fakes/FakeAppLifecycle';
import { FakeBackgroundTaskService } from './fakes/FakeBackgroundTaskService';
import { FakeClock } from './fakes/FakeClock';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeFileDialogs } from './fakes/FakeFileDialogs';
import { FakeGeofenceService } from './fakes/FakeGeofenceService';
import { FakeHaptics } from './fakes/FakeHaptics';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { FakeLinkService } from './fakes/FakeLinkService';
import { FakeLocationProvider } from './fakes/FakeLocationProvider';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakePermissionService } from './fakes/FakePermissionService';
import { FakePlaceLookup } from './fakes/FakePlaceLookup';
import { FakeSnapshotDirectory } from './fakes/FakeSnapshotDirectory';
import { createFakeSqlDriver } from './fakes/FakeSqlDriver';
import { FakeSystemAppearance } from './fakes/FakeSystemAppearance';
import { FakeDateTimePicker, FakeMapView } from './fakes/FakeViews';
import { FakeWidgetBridge } from './fakes/FakeWidgetBridge';
import { seedDatabase, type SeedData } from './seedDatabase';

export interface DeviceOptions extends SeedData {
  nowMs?: number;
  /** Everything is granted by default. */
  conditions?: Partial<AlertConditions>;
  /** There is no position by default. */
  position?: Position;
  deviceInfo?: Partial<DeviceInfo>;
}

const DEVICE_INFO: DeviceInfo = {
  platform: 'android',
  appVersion: '1.0.0',
  deviceModel: 'Test phone',
  getRegionalFormat: () => ({ uses24HourClock: true, firstWeekday: 1 }),
  getMapAvailability: () => 'available',
};

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
export type TestApp = Awaited<ReturnType<typeof startProcess>>;

/** A phone with the app installed and not running. With no seed data it has no database yet. */
export async function createFakeDevice({
  nowMs = NOW,
  conditions,
  position,
  deviceInfo,
  ...seedData
}: DeviceOptions = {}) {
  const clock = new FakeClock(nowMs);
  const sqlDriver = await createFakeSqlDriver();
  const device = {
    analytics: new FakeAnalytics(),
    appLifecycle: new FakeAppLifecycle(),
    backgroundTaskService: new FakeBackgroundTaskService(),
    clock,
    connectivity: new FakeConnectivity(),
    databaseFile: sqlDriver,
    deviceInfo: { ...DEVICE_INFO, ...deviceInfo },
    fileDialogs: new FakeFileDialogs(),
    geofenceService: new FakeGeofenceService(),
    haptics: new FakeHaptics(),
    keyValueStorage: new FakeKeyValueStorage(),
    linkService: new FakeLinkService(),
    locationProvider: new FakeLocationProvider(clock),
    notifier: new FakeNotifier(),
    permissionService: new FakePermissionService(buildConditions(conditions)),
    placeLookup: new FakePlaceLookup(),
    pushService: new FakePushService(),
    snapshotDirectory: new FakeSnapshotDirectory(),
    sqlDriver,
    systemAppearance: new FakeSystemAppearance(),
    widgetBridge: new FakeWidgetBridge(),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  } satisfies AppDependencies;

  device.locationProvider.position = position ?? null;
  if (Object.keys(seedData).length > 0) {
    await new Database(device).write(sql => seedDatabase(sql, seedData));
  }
  return device;
}

/** Resolves when all started work has finished. The fakes use only microtasks. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

/** Drops every listener and timer of the app. The database and the system's state remain. */
export function killProcess(device: FakeDevice): void {
  device.clock.timers.clear();
  for (const fake of Object.values(device)) {
    if ('emitter' in fake) {
      fake.emitter.removeListeners();
    }
  }
}

/** Starts a new process with no screen, as `index.js` does. */
export async function startProcess(device: FakeDevice) {
  killProcess(device);
  const store = createAppStore(device);
  await store.dispatch(startBackgroundHandlers());
  return { ...device, store };
}

/** Starts the app and loads its store without rendering, for tests of thunks. */
export async function startApp(options?: DeviceOptions): Promise<TestApp> {
  const app = await startProcess(await createFakeDevice(options));
  await app.store.dispatch(openApp());
  return app;
}

/** Sets the clock, and lets the system post the notifications that are due. */
export async function setDeviceTime(device: FakeDevice, nowMs: number): Promise<void> {
  device.notifier.postDueNotifications(nowMs);
  device.clock.setNowMs(nowMs);
  await waitUntilIdle();
}

/** Reads the database itself, not the store. */
export function readStoredData(device: FakeDevice) {
  return readAppData(device.sqlDriver, Number.MAX_SAFE_INTEGER);
}

export async function readOpenTitles(device: FakeDevice): Promise<string[]> {
  return (await readStoredData(device)).openTasks.map(task => task.title);
}

/** For a test that causes a failure on purpose. Any logged error otherwise fails the test. */
export function allowLoggedErrors(): void {
  console.warn = () => {};
}
