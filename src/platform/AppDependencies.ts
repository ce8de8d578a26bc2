import type { ComponentType } from 'react';
import type { Analytics } from './analytics/Analytics';
import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { BackgroundTaskService } from './backgroundTasks/BackgroundTaskService';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { DeviceInfo } from './deviceInfo/DeviceInfo';
import type { FileDialogs } from './files/FileDialogs';
import type { SnapshotDirectory } from './files/SnapshotDirectory';
import type { GeofenceService } from './geofence/GeofenceService';
import type { Haptics } from './haptics/Haptics';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { LinkService } from './links/LinkService';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapViewProps';
import type { NotificationService } from './notifications/NotificationService';
import type { PermissionService } from './permissions/PermissionService';
import type { PlaceLookup } from './placeLookup/PlaceLookup';
import type { PushService } from './push/PushService';
import type { DatabaseFile, SqlDriver } from './sql/SqlDriver';
import type { WidgetBridge } from './widget/WidgetBridge';

/** Everything that the app needs from its device. Each entry point builds one. */
export interface AppDependencies {
  analytics: Analytics;
  appLifecycle: AppLifecycle;
  backgroundTaskService: BackgroundTaskService;
  clock: Clock;
  connectivity: Connectivity;
  databaseFile: DatabaseFile;
  deviceInfo: DeviceInfo;
  fileDialogs: FileDialogs;
  geofenceService: GeofenceService;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  linkService: LinkService;
  locationProvider: LocationProvider;
  notificationService: NotificationService;
  permissionService: PermissionService;
  placeLookup: PlaceLookup;
  pushService: PushService;
  snapshotDirectory: SnapshotDirectory;
  sqlDriver: SqlDriver;
  widgetBridge: WidgetBridge;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
