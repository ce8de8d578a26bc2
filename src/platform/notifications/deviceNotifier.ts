import notifee, { type Notification } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type { LocalNotification } from '../../domain/notification';
import type { AlertStyle } from '../../domain/settings';
import { logRejection } from '../../utils/errors';
import type { Clock } from '../clock/Clock';
import { createChannel, deleteObsoleteChannels } from './androidChannels';
import { listCategories } from './iosCategories';
import { startForegroundVibration } from './iosVibration';
import { buildPayload, readLocalNotification } from './notifeePayload';
import { subscribeToResponses } from './notificationResponses';
import type { Notifier } from './Notifier';
import { buildTrigger } from './notifeeTrigger';

export function createDeviceNotifier(clock: Clock): Notifier {
  // Keeps one call from deleting the channel that another is about to post on.
  const mutex = new Mutex();

  if (Platform.OS === 'ios') {
    logRejection('Registering categories', notifee.setNotificationCategories(listCategories()));
    startForegroundVibration();
  }

  function postOnChannel(alertStyle: AlertStyle, post: () => Promise<unknown>): Promise<void> {
    // Notifee's channel methods do nothing on iOS.
    return mutex.runExclusive(async () => {
      await createChannel(alertStyle);
      await post();
      await logRejection('Deleting channels', deleteObsoleteChannels(alertStyle));
    });
  }

  return {
    display: notification =>
      postOnChannel(notification, () => notifee.displayNotification(buildPayload(notification))),

    schedule: notification =>
      postOnChannel(notification, async () =>
        notifee.createTriggerNotification(
          buildPayload(notification),
          await buildTrigger(notification.fireAt, clock),
        ),
      ),

    listDisplayed: async () => readLocalNotifications(await notifee.getDisplayedNotifications()),

    listScheduled: async () => readLocalNotifications(await notifee.getTriggerNotifications()),

    cancelDisplayed: notificationId => notifee.cancelDisplayedNotification(notificationId),

    cancelScheduled: notificationId => notifee.cancelTriggerNotification(notificationId),

    onResponse: subscribeToResponses,
  };
}

function readLocalNotifications(entries: { notification: Notification }[]): LocalNotification[] {
  return entries.flatMap(({ notification }) => readLocalNotification(notification) ?? []);
}
