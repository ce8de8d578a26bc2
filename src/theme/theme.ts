import type { ViewStyle } from 'react-native';
import type { Accent } from '../domain/settings';
import { createPalette, type ColorScheme, type Palette } from './palette';

export type Tone = 'neutral' | 'primary' | 'schedule' | 'warning' | 'error';

export interface ToneColors {
  background: string;
  foreground: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  accent: Accent;
  colors: Palette;
  /** Tinted fills with their text colour, for badges, tiles, banners and tonal buttons. */
  tones: Record<Tone, ToneColors>;
  elevation: { card: ViewStyle; floating: ViewStyle };
}

const LIGHT_ELEVATION: Theme['elevation'] = {
  card: { boxShadow: '0 2px 10px #1118270D' },
  floating: { boxShadow: '0 8px 22px #11182721' },
};

export function createTheme(colorScheme: ColorScheme, accent: Accent): Theme {
  const colors = createPalette(colorScheme, accent);
  return {
    colorScheme,
    accent,
    colors,
    tones: {
      neutral: { background: colors.surfaceVariant, foreground: colors.textSecondary },
      primary: { background: colors.primaryContainer, foreground: colors.onPrimaryContainer },
      schedule: { background: colors.scheduleContainer, foreground: colors.onScheduleContainer },
      warning: { background: colors.warningContainer, foreground: colors.onWarningContainer },
      error: { background: colors.errorContainer, foreground: colors.onErrorContainer },
    },
    elevation:
      colorScheme === 'light'
        ? LIGHT_ELEVATION
        : { card: {}, floating: { borderWidth: 1, borderColor: colors.floatingBorder } },
  };
}
