import { version } from '../package.json';
import type { AppDependencies } from '../src/platform/AppDependencies';
import { FakeAnalytics } from '../test/fakes/FakeAnalytics';
import { FakeHaptics } from '../test/fakes/FakeHaptics';
import { FakeSystemAppearance } from '../test/fakes/FakeSystemAppearance';
import { clock } from './device/clock';
import { databaseFile, sqlDriver } from './device/database';
import { useDeviceStore } from './device/deviceStore';
import { FakePushService } from './device/FakePushService';
import { fileDialogs, keyValueStorage, snapshotDirectory } from './device/files';
import { appLifecycle, backgroundTaskService, linkService } from './device/lifecycle';
import { geofenceService, locationProvider } from './device/location';
import { notifier } from './device/notifications';
import { permissionService } from './device/permissions';
import { placeLookup } from './device/placeLookup';
import { refreshWidget } from './device/widget';
import { LazyStreetMap } from './map/LazyStreetMap';
import { DateTimeDialog } from './system/DateTimeDialog';

export const dependencies = {
  analytics: new FakeAnalytics(),
  appLifecycle,
  backgroundTaskService,
  clock,
  connectivity: {
    onChange(listener): void {
      useDeviceStore.subscribe(state => state.isOnline, listener, { fireImmediately: true });
    },
  },
  databaseFile,
  deviceInfo: {
    platform: useDeviceStore.getState().platform,
    appVersion: version,
    deviceModel: 'Browser preview',
    getRegionalFormat: () => ({ uses24HourClock: true, firstWeekday: 1 }),
    getMapAvailability: () => useDeviceStore.getState().mapAvailability,
  },
  fileDialogs,
  geofenceService,
  haptics: new FakeHaptics(),
  keyValueStorage,
  linkService,
  locationProvider,
  notifier,
  permissionService,
  placeLookup,
  pushService: new FakePushService(),
  snapshotDirectory,
  sqlDriver,
  systemAppearance: new FakeSystemAppearance(),
  widgetBridge: { refresh: refreshWidget },
  DateTimePicker: DateTimeDialog,
  MapView: LazyStreetMap,
} satisfies AppDependencies;
