import { readConditions } from '../../services/monitoringService';
import type { AppThunk } from '../store';
import { requestPermission } from './monitoringThunks';

/**
 * Requests notification permission if it is missing. `isExactAlarmPromptDue` is true at most once
 * per installation, and not while notifications are denied, when exact alarms would change nothing.
 */
export function requestReminderPermission(): AppThunk<{ isExactAlarmPromptDue: boolean }> {
  return async (dispatch, _getState, context) => {
    const { deviceInfo, keyValueStorage } = context;
    const { notificationsAllowed, exactAlarmsAllowed } = await readConditions(context);
    const canNotify =
      notificationsAllowed || (await dispatch(requestPermission('notifications'))) === 'granted';

    const isExactAlarmPromptDue =
      canNotify &&
      deviceInfo.platform === 'android' &&
      !exactAlarmsAllowed &&
      (await keyValueStorage.getItem('exactAlarmPromptShown')) === null;
    if (isExactAlarmPromptDue) {
      await keyValueStorage.setItem('exactAlarmPromptShown', 'true');
    }
    return { isExactAlarmPromptDue };
  };
}
