import type { Palette } from './palette';

export interface ToneColors {
  background: keyof Palette;
  foreground: keyof Palette;
}

/** Tinted fills with their text colour, for badges, tiles, banners and tonal buttons. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  schedule: { background: 'scheduleContainer', foreground: 'onScheduleContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, ToneColors>;

export type Tone = keyof typeof TONES;
