import type { AlertConditions } from '../../src/domain/alertConditions';
import type { GeoPoint } from '../../src/domain/geo';
import type { LocalNotification } from '../../src/domain/notification';
import type { DeviceInfo, MapAvailability } from '../../src/platform/deviceInfo/DeviceInfo';
import type { Permission } from '../../src/platform/permissions/PermissionService';
import type { DataSource } from '../sampleData/DataSet';

export const DEVICE_STORAGE_KEY = 'device';

export const PHONE_SIZE_LABELS = { regular: '390 × 844', small: '320 × 568' };
export type PhoneSize = keyof typeof PHONE_SIZE_LABELS;

export const FAULT_LABELS = {
  writeFailure: 'Writes fail',
  databaseStall: 'Database stalls',
  lookupStall: 'Place lookup stalls',
  registrationRefusal: 'Monitoring is refused',
};
export type Fault = keyof typeof FAULT_LABELS;

export const CONDITION_LABELS: Record<keyof AlertConditions, string> = {
  locationAccess: 'Location access',
  preciseLocation: 'Precise location',
  locationServicesEnabled: 'Location services',
  geofencingAvailable: 'Geofencing available',
  notificationsAllowed: 'Notifications allowed',
  alertChannel: 'Alert channel',
  backgroundRestricted: 'Background restricted',
  exactAlarmsAllowed: 'Exact alarms',
};

/** The part of the simulated phone that survives a reload. */
export interface DeviceState {
  phoneSize: PhoneSize;
  platform: DeviceInfo['platform'];
  mapAvailability: MapAvailability;
  isOnline: boolean;
  position: GeoPoint;
  clockOffsetMs: number;
  conditions: AlertConditions;
  denialCounts: Partial<Record<Permission, number>>;
  faults: Partial<Record<Fault, boolean>>;
  displayedNotifications: LocalNotification[];
  scheduledNotifications: LocalNotification[];
  /** Written to the database before the app next starts. */
  pendingData: DataSource | null;
}
