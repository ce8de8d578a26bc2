import notifee, { AndroidImportance } from '@notifee/react-native';
import type { AlertStyle, VibrationPattern } from '../../domain/settings';

/** A channel's sound and vibration are immutable. Increment this after changing either. */
const CHANNEL_VERSION = 1;

/** Alternating pauses and vibrations in milliseconds. Notifee rejects a pause of 0. */
const VIBRATION_TIMINGS: Record<VibrationPattern, number[] | null> = {
  none: null,
  short: [1, 200],
  long: [1, 900],
  pulse: [1, 150, 120, 150, 120, 150],
};

export function getChannelId({ soundId, vibrationPattern }: AlertStyle): string {
  return `reminders-v${CHANNEL_VERSION}-${soundId}-${vibrationPattern}`;
}

/** Leaves an existing channel as the user configured it. */
export async function createChannel(alertStyle: AlertStyle): Promise<void> {
  const { soundId, vibrationPattern } = alertStyle;
  const timings = VIBRATION_TIMINGS[vibrationPattern];
  await notifee.createChannel({
    id: getChannelId(alertStyle),
    name: `Reminders (${soundId}, ${timings ? vibrationPattern : 'no'} vibration)`,
    importance: AndroidImportance.HIGH,
    sound: soundId,
    ...(timings ? { vibration: true, vibrationPattern: timings } : { vibration: false }),
  });
}

/** Keeps the channels in use, because Android discards the notifications of a deleted channel. */
export async function deleteObsoleteChannels(currentStyle: AlertStyle): Promise<void> {
  const channels = await notifee.getChannels();
  const otherIds = channels.map(({ id }) => id).filter(id => id !== getChannelId(currentStyle));
  if (otherIds.length === 0) {
    return;
  }
  // In this order, a notification that fires between the two calls appears in at least one list.
  const scheduled = await notifee.getTriggerNotifications();
  const displayed = await notifee.getDisplayedNotifications();
  const usedIds = new Set(
    [...scheduled, ...displayed].map(({ notification }) => notification.android?.channelId),
  );
  await Promise.all(otherIds.filter(id => !usedIds.has(id)).map(id => notifee.deleteChannel(id)));
}
