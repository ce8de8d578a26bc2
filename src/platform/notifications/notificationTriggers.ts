import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import { SECOND_MS } from '../../domain/duration';
import type { LocalNotification } from '../../domain/notification';
import type { Clock } from '../clock/Clock';
import { buildPayload } from './notifeePayload';

/** Notifee rejects a time that has just passed, and rounds it down to the second on iOS. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/** Notifee skips an exact alarm without an error if Android does not allow one. */
export async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export async function createTrigger(
  notification: LocalNotification,
  alarmType: AlarmType,
  clock: Clock,
): Promise<void> {
  await notifee.createTriggerNotification(buildPayload(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(notification.fireAt, clock.getNowMs() + MIN_DELAY_MS),
    alarmManager: { type: alarmType },
  });
}
