/** The device settings that decide whether an alert can reach the user. */
export interface AlertConditions {
  locationAccess: 'always' | 'whileInUse' | 'none';
  preciseLocation: boolean;
  locationServicesEnabled: boolean;
  /** False on Android without Play services. */
  geofencingAvailable: boolean;
  notificationsAllowed: boolean;
  /** The alert channel on Android; the app's sound setting on iOS. */
  alertChannel: 'audible' | 'silent' | 'blocked';
  /** Battery restriction on Android; Background App Refresh turned off on iOS. */
  backgroundRestricted: boolean;
  /** Always true on iOS and below Android 12. */
  exactAlarmsAllowed: boolean;
}

/** A condition under which no location alert can be delivered. */
export type BlockingCondition =
  | 'geofencing-unavailable'
  | 'location-denied'
  | 'location-approximate'
  | 'background-location-denied'
  | 'notifications-denied'
  | 'channel-blocked'
  | 'location-services-off';

/** Returns the conditions in the order in which the user has to fix them. */
export function listBlockingConditions(conditions: AlertConditions): BlockingCondition[] {
  const checks: [BlockingCondition, boolean][] = [
    ['geofencing-unavailable', !conditions.geofencingAvailable],
    ['location-denied', conditions.locationAccess === 'none'],
    ['location-approximate', conditions.locationAccess !== 'none' && !conditions.preciseLocation],
    ['background-location-denied', conditions.locationAccess === 'whileInUse'],
    ['notifications-denied', !conditions.notificationsAllowed],
    ['channel-blocked', conditions.alertChannel === 'blocked'],
    ['location-services-off', !conditions.locationServicesEnabled],
  ];
  return checks.filter(([, isBlocking]) => isBlocking).map(([condition]) => condition);
}

export function canRegisterRegions(conditions: AlertConditions): boolean {
  return (
    conditions.geofencingAvailable &&
    conditions.locationServicesEnabled &&
    conditions.locationAccess === 'always' &&
    conditions.preciseLocation
  );
}

export function canPostNotifications(conditions: AlertConditions): boolean {
  return conditions.notificationsAllowed && conditions.alertChannel !== 'blocked';
}
