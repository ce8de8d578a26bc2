export type HapticEffect = 'selection' | 'lightImpact' | 'mediumImpact';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
