import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import geofenceModule from '../specs/NativeWaylistGeofence';
import systemModule from '../specs/NativeWaylistSystem';
import widgetModule from '../specs/NativeWaylistWidget';
import { createDeviceAnalytics } from './analytics/deviceAnalytics';
import type { AppDependencies } from './AppDependencies';
import { deviceSystemAppearance } from './appearance/deviceSystemAppearance';
import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import { createDeviceBackgroundTaskService } from './backgroundTasks/deviceBackgroundTaskService';
import { deviceClock } from './clock/deviceClock';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { createDeviceInfo } from './deviceInfo/createDeviceInfo';
import { deviceFileDialogs } from './files/deviceFileDialogs';
import { createDeviceSnapshotDirectory } from './files/deviceSnapshotDirectory';
import { createDeviceGeofenceService } from './geofence/deviceGeofenceService';
import { deviceHaptics } from './haptics/deviceHaptics';
import { LazyDateTimePicker, LazyMapView } from './lazyViews';
import { createDeviceLinkService } from './links/deviceLinkService';
import { createDeviceLocationProvider } from './location/deviceLocationProvider';
import { createDeviceNotifier } from './notifications/deviceNotifier';
import { androidLocationPermission } from './permissions/androidLocationPermission';
import { createDevicePermissionService } from './permissions/devicePermissionService';
import { iosLocationPermission } from './permissions/iosLocationPermission';
import {
  createGazetteerPlaceLookup,
  GAZETTEER_FILE_NAME,
} from './placeLookup/gazetteerPlaceLookup';
import { devicePushService } from './push/devicePushService';
import { createBundledSqlDriver, createDeviceDatabase } from './sql/deviceDatabase';

export function createDeviceDependencies(): AppDependencies {
  const { databaseFile, sqlDriver } = createDeviceDatabase(deviceClock);
  const deviceInfo = createDeviceInfo(systemModule);
  const locationPermission =
    deviceInfo.platform === 'ios' ? iosLocationPermission : androidLocationPermission;

  return {
    analytics: createDeviceAnalytics(systemModule.getAnalyticsEndpoint(), deviceInfo),
    appLifecycle: deviceAppLifecycle,
    backgroundTaskService: createDeviceBackgroundTaskService(systemModule),
    clock: deviceClock,
    connectivity: createDeviceConnectivity(),
    databaseFile,
    deviceInfo,
    fileDialogs: deviceFileDialogs,
    geofenceService: createDeviceGeofenceService(geofenceModule),
    haptics: deviceHaptics,
    keyValueStorage: createAsyncStorage('preferences'),
    linkService: createDeviceLinkService(systemModule),
    locationProvider: createDeviceLocationProvider(locationPermission, deviceClock),
    notifier: createDeviceNotifier(deviceClock),
    permissionService: createDevicePermissionService(systemModule, locationPermission),
    placeLookup: createGazetteerPlaceLookup(
      createBundledSqlDriver(GAZETTEER_FILE_NAME, deviceClock),
    ),
    pushService: devicePushService,
    snapshotDirectory: createDeviceSnapshotDirectory(),
    sqlDriver,
    systemAppearance: deviceSystemAppearance,
    widgetBridge: { refresh: () => widgetModule.refreshWidgets() },
    DateTimePicker: LazyDateTimePicker,
    MapView: LazyMapView,
  };
}
