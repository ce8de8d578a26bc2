import notifee, { EventType } from '@notifee/react-native';
import { Vibration } from 'react-native';
import type { VibrationPattern } from '../../domain/settings';
import { readLocalNotification } from './notifeePayload';

/** The delay in milliseconds before each vibration, which always lasts about 400 ms on iOS. */
const VIBRATION_DELAYS: Record<VibrationPattern, number[] | null> = {
  none: null,
  short: [0],
  long: [0, 400, 400],
  pulse: [0, 750, 750],
};

/** iOS has no vibration setting for a notification, so the app vibrates while it is on screen. */
export function startForegroundVibration(): void {
  notifee.onForegroundEvent(({ type, detail }) => {
    const notification = readLocalNotification(detail.notification);
    const delays = notification && VIBRATION_DELAYS[notification.vibrationPattern];
    if (type === EventType.DELIVERED && delays) {
      Vibration.vibrate(delays);
    }
  });
}
