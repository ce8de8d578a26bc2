import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NativeAndroidChannel,
} from '@notifee/react-native';
import type { AlertConditions } from '../../domain/alertConditions';
import type { AlertStyle } from '../../domain/settings';
import { getChannelId } from '../notifications/androidChannels';

type NotificationConditions = Pick<
  AlertConditions,
  'notificationsAllowed' | 'alertChannel' | 'exactAlarmsAllowed'
>;

/** Notifee reports the other platform's settings as enabled, and no channel on iOS. */
export async function getNotificationConditions(
  alertStyle: AlertStyle,
): Promise<NotificationConditions> {
  const [{ authorizationStatus, android, ios }, channel] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getChannel(getChannelId(alertStyle)),
  ]);
  return {
    notificationsAllowed: authorizationStatus === AuthorizationStatus.AUTHORIZED,
    alertChannel:
      ios.sound === IOSNotificationSetting.DISABLED ? 'silent' : getChannelState(channel),
    exactAlarmsAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

function getChannelState(channel: NativeAndroidChannel | null): AlertConditions['alertChannel'] {
  // The first notification creates the channel, with its sound.
  if (!channel) {
    return 'audible';
  }
  if (channel.blocked) {
    return 'blocked';
  }
  const hasSilentImportance =
    channel.importance === AndroidImportance.LOW || channel.importance === AndroidImportance.MIN;
  return hasSilentImportance || !channel.soundURI ? 'silent' : 'audible';
}
