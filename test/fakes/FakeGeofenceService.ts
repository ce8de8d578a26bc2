import uuid from 'react-native-uuid';
import type { GeofenceTransition } from '../../src/domain/geofenceTransition';
import {
  MAX_MONITORED_COUNT,
  type CircularRegion,
  type LocationTask,
} from '../../src/domain/locationTask';
import type {
  GeofenceService,
  QueuedTransition,
} from '../../src/platform/geofence/GeofenceService';
import { Emitter } from './Emitter';

export class FakeGeofenceService implements GeofenceService {
  readonly emitter = new Emitter<QueuedTransition>();
  readonly regions = new Map<string, CircularRegion>();
  queue: QueuedTransition[] = [];
  /** While set, `register` rejects with it. */
  registrationError: Error | null = null;

  onTransition = this.emitter.subscribe;

  async register({ id, latitude, longitude, radiusM }: LocationTask): Promise<void> {
    if (this.registrationError) {
      throw this.registrationError;
    }
    if (!this.regions.has(id) && this.regions.size >= MAX_MONITORED_COUNT) {
      throw new Error(`Region ${id} exceeds the limit of ${MAX_MONITORED_COUNT}`);
    }
    this.regions.set(id, { latitude, longitude, radiusM });
  }

  async unregister(locationTaskId: string): Promise<void> {
    this.regions.delete(locationTaskId);
  }

  async unregisterAll(): Promise<void> {
    this.regions.clear();
  }

  async listQueuedTransitions(): Promise<QueuedTransition[]> {
    return this.queue;
  }

  async acknowledgeTransition(transitionId: string): Promise<void> {
    this.queue = this.queue.filter(({ id }) => id !== transitionId);
  }

  /** Queues the transition and resolves when the app, if it is running, has handled it. */
  emitTransition(transition: GeofenceTransition): Promise<void> {
    const queuedTransition = { ...transition, id: uuid.v4() };
    this.queue = [...this.queue, queuedTransition];
    return this.emitter.emit(queuedTransition);
  }
}
