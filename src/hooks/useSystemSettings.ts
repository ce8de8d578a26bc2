import { showErrorToast } from '../components/feedback/ErrorToast';
import type { SystemSettingsPage } from '../platform/permissions/PermissionService';
import { logError } from '../utils/errors';
import { useDependencies } from './useDependencies';

/** Returns a function that opens a page of the phone's settings, or says that it could not. */
export function useSystemSettings(): (page: SystemSettingsPage) => void {
  const { permissionService } = useDependencies();
  return page =>
    permissionService.openSettings(page).catch(error => {
      logError(`openSettings(${page})`, error);
      showErrorToast({
        title: 'Settings didn’t open',
        message: 'Open your phone’s Settings app and look for Waylist.',
      });
    });
}
