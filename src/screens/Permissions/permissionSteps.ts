import type { AlertConditions } from '../../domain/alertConditions';
import type { Permission } from '../../platform/permissions/PermissionService';

/** Both systems grant background location only after foreground location. */
export const PERMISSION_STEPS: Permission[] = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
];

/** Returns them in step order. `conditions` is null until they are first read. */
export function listMissingPermissions(conditions: AlertConditions | null): Permission[] {
  if (!conditions) {
    return PERMISSION_STEPS;
  }
  const grants: Record<Permission, boolean> = {
    foregroundLocation: conditions.locationAccess !== 'none' && conditions.preciseLocation,
    backgroundLocation: conditions.locationAccess === 'always',
    notifications: conditions.notificationsAllowed,
  };
  return PERMISSION_STEPS.filter(permission => !grants[permission]);
}
