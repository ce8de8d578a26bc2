import type { ThemeMode } from '../../domain/settings';

export interface SystemAppearance {
  /** Makes native views, such as pickers, sheets and system bars, follow the app's theme. */
  setThemeMode(themeMode: ThemeMode): void;
}
