import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { listNotificationActions, type LocalNotification } from '../../domain/notification';
import { getChannelId } from './androidChannels';
import { getCategory } from './iosCategories';

export function buildPayload(notification: LocalNotification): Notification {
  return {
    id: notification.id,
    data: { localNotification: JSON.stringify(notification) },
    ...(Platform.OS === 'ios' ? buildIosContent(notification) : buildAndroidContent(notification)),
  };
}

/** Returns null for a payload that `buildPayload` did not build, such as a system group summary. */
export function readLocalNotification(payload: Notification | undefined): LocalNotification | null {
  const json = payload?.data?.localNotification;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

function buildIosContent({ title, body, soundId, target }: LocalNotification): Notification {
  return {
    title,
    body,
    ios: {
      sound: `${soundId}.wav`,
      categoryId: getCategory(target).id,
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

function buildAndroidContent(notification: LocalNotification): Notification {
  const body = escapeHtml(notification.body);
  return {
    title: escapeHtml(notification.title),
    body,
    android: {
      channelId: getChannelId(notification),
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
      // Notifee opens the app for this id only.
      pressAction: { id: 'default' },
      actions: listNotificationActions(notification.target).map(({ id, label }) => ({
        title: label,
        pressAction: { id },
      })),
      // Notifee rejects a big text style with empty text.
      ...(body === '' ? {} : { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

/** Notifee parses the title and the body as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}
