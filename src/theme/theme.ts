import type { ViewStyle } from 'react-native';
import type { Accent } from '../domain/settings';
import { createPalette, type ColorScheme, type Palette } from './palette';

export interface Theme {
  colorScheme: ColorScheme;
  accent: Accent;
  colors: Palette;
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
    elevation:
      colorScheme === 'light'
        ? LIGHT_ELEVATION
        : { card: {}, floating: { borderWidth: 1, borderColor: colors.floatingBorder } },
  };
}
