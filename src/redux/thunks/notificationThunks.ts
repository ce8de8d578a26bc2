import type { NotificationActionId } from '../../domain/notification';
import type { NotificationResponse } from '../../platform/notifications/Notifier';
import { postMessage } from '../../services/messageService';
import { applyNotificationAction } from '../../services/notificationActionService';
import { logError } from '../../utils/errors';
import { destinationRequested } from '../slices/appSlice';
import type { AppThunk } from '../store';
import { commitChange } from './syncThunks';

const FAILURE_TITLES: Record<NotificationActionId, string> = {
  done: 'Couldn’t tick that off',
  snooze: 'Couldn’t snooze that reminder',
};

export function handleNotificationResponse({
  actionId,
  notificationId,
  target,
}: NotificationResponse): AppThunk {
  return async (dispatch, _getState, context) => {
    if (actionId === 'open') {
      dispatch(
        destinationRequested(
          target.type === 'locationTask'
            ? { type: 'locationTask', locationTaskId: target.locationTaskId }
            : { type: 'list' },
        ),
      );
      return;
    }
    try {
      await dispatch(
        commitChange((sql, nowMs) => applyNotificationAction(sql, actionId, target, nowMs)),
      );
    } catch (error) {
      logError('applyNotificationAction', error);
      // The press has dismissed the notification, and there may be no screen for an error.
      await postMessage(context, {
        id: 'action-failed',
        title: FAILURE_TITLES[actionId],
        body: 'It’s still on your list. Check that your phone has free storage.',
      });
      return;
    }
    await context.notifier.cancelDisplayed(notificationId);
  };
}
