import type { HapticEffect, Haptics } from '../../src/platform/haptics/Haptics';

export class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = [];

  trigger(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}
