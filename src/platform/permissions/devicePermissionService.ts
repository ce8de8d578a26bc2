import { AppState, Linking, Platform } from 'react-native';
import {
  openSettings,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Spec as SystemModule } from '../../specs/NativeWaylistSystem';
import { logRejection } from '../../utils/errors';
import type { LocationPermission } from './LocationPermission';
import { getNotificationConditions } from './notificationConditions';
import type { Permission, PermissionService } from './PermissionService';

/** iOS has no public link to Location Services, so it gets the app's page. */
const SETTINGS_TYPES = {
  app: 'application',
  locationServices: 'application',
  notifications: 'notifications',
  exactAlarms: 'alarms',
} as const;

export function createDevicePermissionService(
  systemModule: Pick<SystemModule, 'getMonitoringSupport'>,
  locationPermission: LocationPermission,
): PermissionService {
  async function requestStatus(permission: Permission): Promise<PermissionStatus> {
    switch (permission) {
      case 'foregroundLocation':
        return locationPermission.requestForeground();
      case 'backgroundLocation':
        return locationPermission.requestBackground();
      case 'notifications':
        return (await requestNotifications(['alert', 'sound'])).status;
    }
  }

  return {
    async getConditions(alertStyle) {
      const [locationGrant, notificationConditions, monitoringSupport] = await Promise.all([
        locationPermission.getGrant(),
        getNotificationConditions(alertStyle),
        systemModule.getMonitoringSupport(),
      ]);
      return { ...locationGrant, ...notificationConditions, ...monitoringSupport };
    },

    async request(permission) {
      const status = await requestStatus(permission);
      return status === 'granted' || status === 'denied' ? status : 'blocked';
    },

    async openSettings(page) {
      if (page === 'locationServices' && Platform.OS === 'android') {
        await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else {
        await openSettings(SETTINGS_TYPES[page]);
      }
    },

    onConditionsChange(listener) {
      // Android's quick settings take only the window focus. Control Centre makes an iOS app
      // inactive, so `AppLifecycle.onForeground` reports the return from it.
      if (Platform.OS === 'android') {
        AppState.addEventListener('focus', () => logRejection('Conditions listener', listener()));
      }
    },
  };
}
