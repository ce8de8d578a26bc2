import type { PositionFix } from '../../domain/geo';

export interface LocationProvider {
  /** Requests one fresh fix. Never prompts. Returns null without permission or after a timeout. */
  getCurrentPosition(): Promise<PositionFix | null>;
}
