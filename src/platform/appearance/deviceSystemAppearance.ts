import { Appearance } from 'react-native';
import type { SystemAppearance } from './SystemAppearance';

export const deviceSystemAppearance: SystemAppearance = {
  setThemeMode(themeMode) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  },
};
