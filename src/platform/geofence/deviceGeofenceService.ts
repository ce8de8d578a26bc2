import type { TransitionType } from '../../domain/locationTask';
import type { NativeTransition, Spec as GeofenceModule } from '../../specs/NativeWaylistGeofence';
import { logRejection } from '../../utils/errors';
import type { GeofenceService, QueuedTransition } from './GeofenceService';

export function createDeviceGeofenceService(geofenceModule: GeofenceModule): GeofenceService {
  return {
    register: ({ id, latitude, longitude, radiusM }) =>
      geofenceModule.registerRegion(id, latitude, longitude, radiusM),

    unregister: locationTaskId => geofenceModule.unregisterRegion(locationTaskId),

    unregisterAll: () => geofenceModule.unregisterAllRegions(),

    onTransition(listener) {
      geofenceModule.onTransition(transition =>
        logRejection('Transition listener', listener(convertTransition(transition))),
      );
    },

    async listQueuedTransitions() {
      const transitions = await geofenceModule.listQueuedTransitions();
      return transitions.map(convertTransition);
    },

    acknowledgeTransition: transitionId => geofenceModule.acknowledgeTransition(transitionId),
  };
}

function convertTransition(transition: NativeTransition): QueuedTransition {
  const { id, locationTaskId, type, occurredAt, latitude, longitude, accuracyM } = transition;
  const hasPosition = latitude != null && longitude != null && accuracyM != null;
  return {
    id,
    locationTaskId,
    type: type as TransitionType,
    occurredAt,
    position: hasPosition ? { latitude, longitude, accuracyM } : undefined,
  };
}
