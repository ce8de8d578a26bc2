import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { SECOND_MS } from '../../domain/duration';
import type { Clock } from '../clock/Clock';

/** Notifee rejects a time that has just passed, and rounds it down to the second on iOS. */
const MIN_DELAY_MS = 2 * SECOND_MS;

export async function buildTrigger(fireAt: number, clock: Clock): Promise<TimestampTrigger> {
  const { android } = await notifee.getNotificationSettings();
  // Notifee skips an exact alarm without an error if Android does not allow one.
  const alarmType =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(fireAt, clock.getNowMs() + MIN_DELAY_MS),
    alarmManager: { type: alarmType },
  };
}
