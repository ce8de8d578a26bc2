import type { AlertConditions } from '../../domain/alertConditions';
import type { AlertStyle } from '../../domain/settings';

export type Permission = 'foregroundLocation' | 'backgroundLocation' | 'notifications';

/** `blocked` means that the system will not prompt again; only its settings can grant it. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export type SystemSettingsPage = 'app' | 'locationServices' | 'notifications' | 'exactAlarms';

export interface PermissionService {
  /** Never prompts. `alertStyle` identifies the Android channel to inspect. */
  getConditions(alertStyle: AlertStyle): Promise<AlertConditions>;
  /** Approximate location counts as a denial of `foregroundLocation`. */
  request(permission: Permission): Promise<PermissionResult>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Reports a possible change made without leaving the app, such as in quick settings. */
  onConditionsChange(listener: () => Promise<void>): void;
}
