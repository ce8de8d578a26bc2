import type { Accent } from '../domain/settings';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F8F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F4F2',
  text: '#111827',
  textSecondary: '#5F6875',
  separator: '#E8ECE9',
  outline: '#8A949F',
  scheduleContainer: '#EDE9FE',
  onScheduleContainer: '#5B21B6',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#92400E',
  errorContainer: '#FEE2E2',
  onErrorContainer: '#B91C1C',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  inverseSurface: '#17231C',
  onInverseSurface: '#F9FAFB',
  headerButton: '#FFFFFFBF',
  floatingBorder: '#00000000',
  scrim: '#0B110D80',
  thumb: '#FFFFFF',
  userLocation: '#2563EB',
  transparent: '#00000000',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#0B110D',
  surface: '#17231C',
  surfaceVariant: '#202F26',
  text: '#F9FAFB',
  textSecondary: '#9CA9A2',
  separator: '#22342A',
  outline: '#6B8076',
  scheduleContainer: '#2C2250',
  onScheduleContainer: '#C4B5FD',
  warningContainer: '#3B2A0C',
  onWarningContainer: '#FCD34D',
  errorContainer: '#451A1A',
  onErrorContainer: '#FCA5A5',
  inverseSurface: '#2B3D32',
  headerButton: '#17231C',
  floatingBorder: '#33493D',
  scrim: '#000000A6',
};

/** The green surfaces of the dark theme clash with every accent but emerald. */
const NEUTRAL_DARK_COLORS: typeof LIGHT_COLORS = {
  ...DARK_COLORS,
  background: '#0F0F11',
  surface: '#202023',
  surfaceVariant: '#2B2B30',
  textSecondary: '#A5A5AD',
  separator: '#303035',
  outline: '#7A7A82',
  inverseSurface: '#39393F',
  headerButton: '#202023',
  floatingBorder: '#44444B',
};

interface AccentColors {
  header: string;
  primary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
}

interface AccentDefinition extends Record<ColorScheme, AccentColors> {
  /** Shown in the colour picker only. It is too light to carry white text. */
  swatch: string;
  /** The accent on `inverseSurface`. */
  inversePrimary: string;
}

// prettier-ignore
const ACCENT_DEFINITIONS: Record<Accent, AccentDefinition> = {
  emerald: {
    swatch: '#10B981', inversePrimary: '#6EE7B7',
    light: { header: '#D1FAE5', primary: '#047857', primaryContainer: '#D1FAE5', onPrimaryContainer: '#065F46' },
    dark: { header: '#0C2F24', primary: '#34D399', primaryContainer: '#0C3D2E', onPrimaryContainer: '#A7F3D0' },
  },
  blue: {
    swatch: '#3B82F6', inversePrimary: '#93C5FD',
    light: { header: '#DBEAFE', primary: '#1D4ED8', primaryContainer: '#DBEAFE', onPrimaryContainer: '#1E40AF' },
    dark: { header: '#11233F', primary: '#60A5FA', primaryContainer: '#152C52', onPrimaryContainer: '#BFDBFE' },
  },
  purple: {
    swatch: '#8B5CF6', inversePrimary: '#D8B4FE',
    light: { header: '#F3E8FF', primary: '#7E22CE', primaryContainer: '#F3E8FF', onPrimaryContainer: '#6B21A8' },
    dark: { header: '#28173D', primary: '#C084FC', primaryContainer: '#371C55', onPrimaryContainer: '#E9D5FF' },
  },
  orange: {
    swatch: '#F97316', inversePrimary: '#FDBA74',
    light: { header: '#FFEDD5', primary: '#B93C0A', primaryContainer: '#FFEDD5', onPrimaryContainer: '#9A3412' },
    dark: { header: '#331D0D', primary: '#FB923C', primaryContainer: '#46240D', onPrimaryContainer: '#FED7AA' },
  },
  pink: {
    swatch: '#EC4899', inversePrimary: '#F9A8D4',
    light: { header: '#FCE7F3', primary: '#BE185D', primaryContainer: '#FCE7F3', onPrimaryContainer: '#9D174D' },
    dark: { header: '#361425', primary: '#F472B6', primaryContainer: '#4A1731', onPrimaryContainer: '#FBCFE8' },
  },
};

export type Palette = typeof LIGHT_COLORS &
  AccentColors & { onPrimary: string; inversePrimary: string };

export function createPalette(colorScheme: ColorScheme, accent: Accent): Palette {
  const definition = ACCENT_DEFINITIONS[accent];
  const isLight = colorScheme === 'light';
  const darkColors = accent === 'emerald' ? DARK_COLORS : NEUTRAL_DARK_COLORS;
  return {
    ...(isLight ? LIGHT_COLORS : darkColors),
    ...definition[colorScheme],
    onPrimary: isLight ? LIGHT_COLORS.surface : darkColors.background,
    inversePrimary: definition.inversePrimary,
  };
}

export function getAccentSwatch(accent: Accent): string {
  return ACCENT_DEFINITIONS[accent].swatch;
}
