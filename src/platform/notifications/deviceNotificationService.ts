import notifee, { type AlarmType, type Notification } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type { LocalNotification } from '../../domain/notification';
import type { AlertStyle } from '../../domain/settings';
import { logError } from '../../utils/errors';
import type { Clock } from '../clock/Clock';
import { createChannel, deleteObsoleteChannels } from './androidChannels';
import { listCategories } from './iosCategories';
import { startForegroundVibration } from './iosVibration';
import { buildPayload, readLocalNotification } from './notifeePayload';
import { subscribeToResponses } from './notificationResponses';
import type { NotificationService } from './NotificationService';
import { createTrigger, getAlarmType } from './notificationTriggers';

export function createDeviceNotificationService(clock: Clock): NotificationService {
  // Keeps one call from deleting the channel, or restoring the alarm, that another is changing.
  const mutex = new Mutex();
  let restoredAlarmType: AlarmType | null = null;

  if (Platform.OS === 'ios') {
    notifee
      .setNotificationCategories(listCategories())
      .catch(error => logError('Registering notification categories', error));
    startForegroundVibration();
  }

  /**
   * Notifee lists triggers from its own database, which outlives the alarms that Android cancels
   * on a force stop or when exact alarms are revoked. So each process sets them again, as does a
   * grant of exact alarms.
   */
  async function restoreAlarms(notifications: LocalNotification[]): Promise<void> {
    const alarmType = await getAlarmType();
    if (alarmType !== restoredAlarmType) {
      await Promise.all(notifications.map(item => createTrigger(item, alarmType, clock)));
      restoredAlarmType = alarmType;
    }
  }

  return {
    display: notification =>
      mutex.runExclusive(() =>
        postOnChannel(notification, () => notifee.displayNotification(buildPayload(notification))),
      ),

    schedule: notification =>
      mutex.runExclusive(async () => {
        const alarmType = await getAlarmType();
        await postOnChannel(notification, () => createTrigger(notification, alarmType, clock));
      }),

    listDisplayed: async () => readLocalNotifications(await notifee.getDisplayedNotifications()),

    listScheduled: () =>
      mutex.runExclusive(async () => {
        const notifications = readLocalNotifications(await notifee.getTriggerNotifications());
        if (Platform.OS === 'android') {
          await restoreAlarms(notifications);
        }
        return notifications;
      }),

    cancelDisplayed: notificationId => notifee.cancelDisplayedNotification(notificationId),

    cancelScheduled: notificationId =>
      mutex.runExclusive(() => notifee.cancelTriggerNotification(notificationId)),

    onResponse: subscribeToResponses,
  };
}

async function postOnChannel(alertStyle: AlertStyle, post: () => Promise<unknown>): Promise<void> {
  // Notifee's channel methods do nothing on iOS.
  await createChannel(alertStyle);
  await post();
  await deleteObsoleteChannels(alertStyle).catch(error => logError('Deleting channels', error));
}

function readLocalNotifications(entries: { notification: Notification }[]): LocalNotification[] {
  return entries.flatMap(({ notification }) => readLocalNotification(notification) ?? []);
}
