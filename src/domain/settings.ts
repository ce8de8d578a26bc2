/** Each id is also the name of a bundled WAV file. */
export const SOUND_IDS = ['marimba', 'chime', 'harp', 'bell', 'droplet', 'beacon'] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const VIBRATION_PATTERNS = ['none', 'short', 'long', 'pulse'] as const;
export type VibrationPattern = (typeof VIBRATION_PATTERNS)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENTS = ['emerald', 'blue', 'purple', 'orange', 'pink'] as const;
export type Accent = (typeof ACCENTS)[number];

export interface AlertStyle {
  soundId: SoundId;
  vibrationPattern: VibrationPattern;
}

export interface Settings extends AlertStyle {
  widgetShowDone: boolean;
  analyticsEnabled: boolean;
  themeMode: ThemeMode;
  accent: Accent;
}

export const DEFAULT_SETTINGS: Settings = {
  soundId: 'marimba',
  vibrationPattern: 'short',
  widgetShowDone: false,
  analyticsEnabled: true,
  themeMode: 'system',
  accent: 'emerald',
};
