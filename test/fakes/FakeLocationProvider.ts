import type { Position, PositionFix } from '../../src/domain/geo';
import type { Clock } from '../../src/platform/clock/Clock';
import type { LocationProvider } from '../../src/platform/location/LocationProvider';

export class FakeLocationProvider implements LocationProvider {
  position: Position | null = null;
  requestCount = 0;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getCurrentPosition(): Promise<PositionFix | null> {
    this.requestCount++;
    return this.position && { ...this.position, measuredAt: this.clock.getNowMs() };
  }
}
