import { check, checkLocationAccuracy, PERMISSIONS, request } from 'react-native-permissions';
import type { LocationPermission } from './LocationPermission';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

export const iosLocationPermission: LocationPermission = {
  async getGrant() {
    // `checkLocationAccuracy` rejects without location access.
    if ((await check(LOCATION_WHEN_IN_USE)) !== 'granted') {
      return { locationAccess: 'none', preciseLocation: false };
    }
    const [alwaysStatus, accuracy] = await Promise.all([
      check(LOCATION_ALWAYS),
      checkLocationAccuracy(),
    ]);
    return {
      locationAccess: alwaysStatus === 'granted' ? 'always' : 'whileInUse',
      preciseLocation: accuracy === 'full',
    };
  },

  async requestForeground() {
    const status = await request(LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      return status;
    }
    // A prompt grants full accuracy only temporarily, which does not serve region monitoring.
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
  },

  requestBackground: () => request(LOCATION_ALWAYS),
};
