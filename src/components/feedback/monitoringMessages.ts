import { MAX_MONITORED_COUNT } from '../../domain/locationTask';
import type { MonitoringRefusal } from '../../domain/monitoringStatus';
import type { SystemSettingsPage } from '../../platform/permissions/PermissionService';

export interface MonitoringMessage {
  /** The cause, in a few words. */
  title: string;
  /** The fix. */
  message: string;
  settingsPage?: SystemSettingsPage;
}

export const MONITORING_MESSAGES: Record<MonitoringRefusal, MonitoringMessage> = {
  'location-denied': {
    title: 'Location access is off',
    message: 'Place reminders can’t ring until Waylist may use your location.',
    settingsPage: 'app',
  },
  'background-location-denied': {
    title: 'Background location is off',
    message: 'Place reminders can’t ring until Waylist may use your location all the time.',
    settingsPage: 'app',
  },
  'location-approximate': {
    title: 'Precise location is off',
    message: 'An approximate location can’t tell when you arrive. Turn on precise location.',
    settingsPage: 'app',
  },
  'location-services-off': {
    title: 'Your phone’s location is off',
    message: 'Place reminders will ring again as soon as you turn it on.',
    settingsPage: 'locationServices',
  },
  'notifications-denied': {
    title: 'Notifications are off',
    message: 'Reminders can’t ring until Waylist may send notifications.',
    settingsPage: 'notifications',
  },
  'channel-blocked': {
    title: 'Alert notifications are off',
    message: 'Turn Waylist’s alerts back on in your phone’s notification settings.',
    settingsPage: 'notifications',
  },
  'geofencing-unavailable': {
    title: 'This phone can’t watch places',
    message:
      'It lacks the system service for that, such as Google Play services. Timed reminders still work.',
  },
  'registration-failed': {
    title: 'Your phone refused to watch a place',
    message: 'Check that location and its accuracy options are on, then try again.',
    settingsPage: 'locationServices',
  },
  'limit-reached': {
    title: `Up to ${MAX_MONITORED_COUNT} places can be monitored at once.`,
    message: 'Turn monitoring off for another place first.',
  },
};
