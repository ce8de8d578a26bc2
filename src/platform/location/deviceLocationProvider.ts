import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import type { PositionFix } from '../../domain/geo';
import { MIN_RADIUS_M } from '../../domain/locationTask';
import { applyTimeout } from '../../utils/timeout';
import type { Clock } from '../clock/Clock';
import type { LocationPermission } from '../permissions/LocationPermission';
import type { LocationProvider } from './LocationProvider';

export const FIX_TIMEOUT_MS = 6 * SECOND_MS;
const SUFFICIENT_ACCURACY_M = MIN_RADIUS_M;
const MAX_PRECISE_AGE_MS = 30 * SECOND_MS;
/** Both systems recompute an approximate position only a few times an hour. */
const MAX_APPROXIMATE_AGE_MS = 20 * MINUTE_MS;

interface FixOptions {
  enableHighAccuracy: boolean;
  maximumAge: number;
}

export function createDeviceLocationProvider(
  locationPermission: Pick<LocationPermission, 'getGrant'>,
  clock: Clock,
): LocationProvider {
  // The library's Play services provider ignores `timeout` and crashes on concurrent requests.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

  async function requestFix(options: FixOptions): Promise<PositionFix | null> {
    const request = new Promise<GeolocationResponse>((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, { ...options, timeout: FIX_TIMEOUT_MS }),
    );
    const response = await applyTimeout(request, FIX_TIMEOUT_MS, clock).catch(() => null);
    // iOS can answer with the system's cached position, whatever its age.
    if (!response || clock.getNowMs() - response.timestamp > options.maximumAge) {
      return null;
    }
    const { latitude, longitude, accuracy } = response.coords;
    return { latitude, longitude, accuracyM: accuracy, measuredAt: Math.round(response.timestamp) };
  }

  /** High accuracy means GPS alone on Android, which fails indoors, so it is the second attempt. */
  async function requestPreciseFix(): Promise<PositionFix | null> {
    const maximumAge = MAX_PRECISE_AGE_MS;
    const networkFix = await requestFix({ enableHighAccuracy: false, maximumAge });
    if (networkFix && networkFix.accuracyM <= SUFFICIENT_ACCURACY_M) {
      return networkFix;
    }
    const gpsFix = await requestFix({ enableHighAccuracy: true, maximumAge });
    return gpsFix && gpsFix.accuracyM < (networkFix?.accuracyM ?? Infinity) ? gpsFix : networkFix;
  }

  return {
    async getCurrentPosition() {
      const { locationAccess, preciseLocation } = await locationPermission.getGrant();
      if (locationAccess === 'none') {
        return null;
      }
      return preciseLocation
        ? requestPreciseFix()
        : requestFix({ enableHighAccuracy: false, maximumAge: MAX_APPROXIMATE_AGE_MS });
    },
  };
}
