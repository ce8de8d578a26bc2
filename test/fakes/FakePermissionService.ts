import type { AlertConditions } from '../../src/domain/alertConditions';
import type {
  Permission,
  PermissionResult,
  PermissionService,
  SystemSettingsPage,
} from '../../src/platform/permissions/PermissionService';
import { Emitter } from './Emitter';

export const CONDITIONS_AFTER_GRANT: Record<Permission, Partial<AlertConditions>> = {
  foregroundLocation: { locationAccess: 'whileInUse', preciseLocation: true },
  backgroundLocation: { locationAccess: 'always' },
  notifications: { notificationsAllowed: true },
};

export const FRESH_INSTALL_CONDITIONS: Partial<AlertConditions> = {
  locationAccess: 'none',
  preciseLocation: false,
  notificationsAllowed: false,
  exactAlarmsAllowed: false,
};

export class FakePermissionService implements PermissionService {
  readonly emitter = new Emitter();
  readonly requestedPermissions: Permission[] = [];
  readonly openedPages: SystemSettingsPage[] = [];
  /** The user's answer to each prompt. The default is `granted`. */
  results: Partial<Record<Permission, PermissionResult>> = {};
  conditions: AlertConditions;

  onConditionsChange = this.emitter.subscribe;

  constructor(conditions: AlertConditions) {
    this.conditions = conditions;
  }

  async getConditions(): Promise<AlertConditions> {
    return this.conditions;
  }

  async request(permission: Permission): Promise<PermissionResult> {
    this.requestedPermissions.push(permission);
    const result = this.results[permission] ?? 'granted';
    if (result === 'granted') {
      this.setConditions(CONDITIONS_AFTER_GRANT[permission]);
    }
    return result;
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }

  /** Changes the conditions without telling the app, as the system settings do. */
  setConditions(changes: Partial<AlertConditions>): void {
    this.conditions = { ...this.conditions, ...changes };
  }
}
