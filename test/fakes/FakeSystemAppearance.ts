import type { ThemeMode } from '../../src/domain/settings';
import type { SystemAppearance } from '../../src/platform/appearance/SystemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  themeMode: ThemeMode = 'system';

  setThemeMode(themeMode: ThemeMode): void {
    this.themeMode = themeMode;
  }
}
