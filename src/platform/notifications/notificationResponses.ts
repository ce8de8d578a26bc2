import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';
import { listNotificationActions } from '../../domain/notification';
import { logError, logRejection } from '../../utils/errors';
import { readLocalNotification } from './notifeePayload';
import type { NotificationResponse } from './Notifier';

type Press = Pick<EventDetail, 'notification' | 'pressAction'>;

/** Call this once, when the bundle loads. The subscription outlives any activity or scene. */
export function subscribeToResponses(
  listener: (response: NotificationResponse) => Promise<void>,
): void {
  // A press dismisses its notification, so a repeated key is a second report of the same press.
  const deliveriesByKey = new Map<string, Promise<void>>();

  async function deliverPress({ notification: payload, pressAction }: Press): Promise<void> {
    const notification = readLocalNotification(payload);
    // Without `pressAction`, Notifee is reporting the old intent of a relaunched activity.
    if (!notification || !pressAction) {
      return;
    }
    const { id, fireAt, target } = notification;
    const key = `${id} ${fireAt} ${pressAction.id}`;
    if (!deliveriesByKey.has(key)) {
      const action = listNotificationActions(target).find(item => item.id === pressAction.id);
      const delivery = listener({ actionId: action?.id ?? 'open', notificationId: id, target });
      deliveriesByKey.set(key, logRejection('Response listener', delivery));
    }
    await deliveriesByKey.get(key);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await deliverPress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // Android can drop the event of a press that starts the process, whereas iOS queues it.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(press => deliverPress(press ?? {}))
      .catch(error => logError('Reading the initial notification', error));
  }
}
