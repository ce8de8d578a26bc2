import type { NativeTransition } from '../../../src/specs/NativeWaylistGeofence';

/** The Android implementation of `WaylistGeofence`, which emits no event. */
export class FakeGeofenceModule {
  readonly regionIds = new Set<string>();
  queue: NativeTransition[] = [];

  async registerRegion(regionId: string): Promise<void> {
    this.regionIds.add(regionId);
  }

  async unregisterRegion(regionId: string): Promise<void> {
    this.regionIds.delete(regionId);
  }

  async listQueuedTransitions(): Promise<NativeTransition[]> {
    return this.queue;
  }

  async acknowledgeTransition(transitionId: string): Promise<void> {
    this.queue = this.queue.filter(({ id }) => id !== transitionId);
  }

  onTransition(): void {}
}
