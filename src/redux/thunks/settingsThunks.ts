import { updateSettings } from '../../db/repositories/settingsRepository';
import type { Settings } from '../../domain/settings';
import { postMessage, type Message } from '../../services/messageService';
import { readConditions } from '../../services/monitoringService';
import type { AppThunk } from '../store';
import { requestPermission } from './monitoringThunks';
import { commitChange } from './syncThunks';

const TEST_ALERT: Message = {
  id: 'test-alert',
  title: 'Test alert',
  body: 'This is how Waylist alerts you.',
};

export type TestAlertResult = 'posted' | 'notifications-denied' | 'channel-blocked';

export function editSettings(changes: Partial<Settings>): AppThunk<unknown> {
  return commitChange(async sql => {
    await updateSettings(sql, changes);
    return {};
  });
}

/** Posts an alert with the chosen sound and vibration, asking for permission if it is missing. */
export function postTestAlert(): AppThunk<TestAlertResult> {
  return async (dispatch, _getState, context) => {
    const { notificationsAllowed, alertChannel } = await readConditions(context);
    if (
      !notificationsAllowed &&
      (await dispatch(requestPermission('notifications'))) !== 'granted'
    ) {
      return 'notifications-denied';
    }
    if (notificationsAllowed && alertChannel === 'blocked') {
      return 'channel-blocked';
    }
    await postMessage(context, TEST_ALERT);
    return 'posted';
  };
}
