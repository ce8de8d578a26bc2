import {
  check,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationPermission } from './LocationPermission';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;

/** Below Android 10 the background permission is `unavailable`: the foreground one includes it. */
export const androidLocationPermission: LocationPermission = {
  async getGrant() {
    const statuses = await checkMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
      ACCESS_BACKGROUND_LOCATION,
    ]);
    const preciseLocation = statuses[ACCESS_FINE_LOCATION] === 'granted';
    if (!preciseLocation && statuses[ACCESS_COARSE_LOCATION] !== 'granted') {
      return { locationAccess: 'none', preciseLocation };
    }
    const isBackgroundDenied = statuses[ACCESS_BACKGROUND_LOCATION] === 'denied';
    return { locationAccess: isBackgroundDenied ? 'whileInUse' : 'always', preciseLocation };
  },

  async requestForeground() {
    // Android 12 ignores a request for fine location that omits coarse location.
    const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    return statuses[ACCESS_FINE_LOCATION];
  },

  async requestBackground() {
    const status = await request(ACCESS_BACKGROUND_LOCATION);
    return status === 'unavailable' ? check(ACCESS_FINE_LOCATION) : status;
  },
};
