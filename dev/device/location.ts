import { canRegisterRegions } from '../../src/domain/alertConditions';
import { getDistanceM, type GeoPoint } from '../../src/domain/geo';
import type { CircularRegion } from '../../src/domain/locationTask';
import type { LocationProvider } from '../../src/platform/location/LocationProvider';
import { FakeGeofenceService } from '../../test/fakes/FakeGeofenceService';
import { clock } from './clock';
import { useDeviceStore } from './deviceStore';

const PRECISE_ACCURACY_M = 10;
const APPROXIMATE_ACCURACY_M = 2000;

export const geofenceService = new FakeGeofenceService();

export const locationProvider: LocationProvider = {
  async getCurrentPosition() {
    const { conditions, position } = useDeviceStore.getState();
    if (conditions.locationAccess === 'none' || !conditions.locationServicesEnabled) {
      return null;
    }
    const accuracyM = conditions.preciseLocation ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
    return { ...position, accuracyM, measuredAt: clock.getNowMs() };
  },
};

export function containsPoint(region: CircularRegion, point: GeoPoint): boolean {
  return getDistanceM(region, point) <= region.radiusM;
}

/** Emits a transition for each registered region whose boundary the move crosses. */
export async function movePosition({ latitude, longitude }: GeoPoint): Promise<void> {
  const { conditions, position: previousPosition } = useDeviceStore.getState();
  const position = { latitude, longitude };
  useDeviceStore.setState({ position });
  if (!canRegisterRegions(conditions)) {
    return;
  }
  for (const [locationTaskId, region] of [...geofenceService.regions]) {
    const isInside = containsPoint(region, position);
    if (isInside !== containsPoint(region, previousPosition)) {
      await geofenceService.emitTransition({
        locationTaskId,
        type: isInside ? 'enter' : 'exit',
        occurredAt: clock.getNowMs(),
        position: { ...position, accuracyM: PRECISE_ACCURACY_M },
      });
    }
  }
}

useDeviceStore.subscribe(
  state => state.faults.registrationRefusal,
  isRefusing => {
    geofenceService.registrationError = isRefusing ? new Error('GEOFENCE_NOT_AVAILABLE') : null;
  },
  { fireImmediately: true },
);
