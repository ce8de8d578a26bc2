import type { GeofenceTransition } from '../../domain/geofenceTransition';
import type { LocationTask } from '../../domain/locationTask';

export interface QueuedTransition extends GeofenceTransition {
  /** Unique to this transition, and the same on each delivery. */
  id: string;
}

/** Region monitoring. A transition stays in a durable queue until it is acknowledged. */
export interface GeofenceService {
  /** Adds or replaces the region, with no initial trigger. Rejects with the cause of a refusal. */
  register(locationTask: LocationTask): Promise<void>;
  /** Does nothing for an id that is not registered. */
  unregister(locationTaskId: string): Promise<void>;
  /** For when the database's record of the registrations is lost. */
  unregisterAll(): Promise<void>;
  /** Calls `listener` after a transition is added to the queue. */
  onTransition(listener: (transition: QueuedTransition) => Promise<void>): void;
  /** Returns the queue in order of arrival. */
  listQueuedTransitions(): Promise<QueuedTransition[]>;
  acknowledgeTransition(transitionId: string): Promise<void>;
}
