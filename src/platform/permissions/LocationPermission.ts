import type { PermissionStatus } from 'react-native-permissions';
import type { AlertConditions } from '../../domain/alertConditions';

export type LocationGrant = Pick<AlertConditions, 'locationAccess' | 'preciseLocation'>;

/** One platform's location permissions. */
export interface LocationPermission {
  /** Never prompts, and needs no activity. */
  getGrant(): Promise<LocationGrant>;
  /** Returns `granted` for precise location only. */
  requestForeground(): Promise<PermissionStatus>;
  /** Both systems expect this as a separate request, after `requestForeground` is granted. */
  requestBackground(): Promise<PermissionStatus>;
}
