import type { Settings } from '../../domain/settings';
import type { SqlDriver } from '../../platform/sql/SqlDriver';
import { updateRow } from '../statements';

const SETTINGS_ROW_ID = 1;

type BooleanField = 'widgetShowDone' | 'analyticsEnabled';
type SettingsRow = Omit<Settings, BooleanField> & Record<BooleanField, number>;

export async function getSettings(sql: SqlDriver): Promise<Settings> {
  const [row] = await sql.execute<SettingsRow>(
    `SELECT sound_id AS soundId, vibration_pattern AS vibrationPattern,
      widget_show_done AS widgetShowDone, analytics_enabled AS analyticsEnabled,
      theme_mode AS themeMode, accent
    FROM settings`,
  );
  return {
    ...row,
    widgetShowDone: row.widgetShowDone === 1,
    analyticsEnabled: row.analyticsEnabled === 1,
  };
}

export function updateSettings(sql: SqlDriver, changes: Partial<Settings>): Promise<void> {
  return updateRow(sql, 'settings', SETTINGS_ROW_ID, {
    sound_id: changes.soundId,
    vibration_pattern: changes.vibrationPattern,
    widget_show_done: changes.widgetShowDone,
    analytics_enabled: changes.analyticsEnabled,
    theme_mode: changes.themeMode,
    accent: changes.accent,
  });
}
