import type { ReactNode } from 'react';
import { canPostNotifications } from '../../domain/alertConditions';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectConditions } from '../../redux/slices/deviceSlice';
import { PermissionBanner, SettingsBanner } from './MonitoringBanner';
import { NotificationBanner } from './NotificationBanner';

/** Says why a timed reminder would not fire, or not on time. */
export function ReminderAccessBanner(): ReactNode {
  const conditions = useAppSelector(selectConditions);
  if (conditions && !conditions.notificationsAllowed) {
    return <PermissionBanner cause="notifications-denied" />;
  }
  const mayBeLate =
    conditions && canPostNotifications(conditions) && !conditions.exactAlarmsAllowed;
  return mayBeLate ? (
    <SettingsBanner
      title="Reminders may ring late"
      message="Allow “Alarms & reminders” for Waylist to get them on time."
      settingsPage="exactAlarms"
    />
  ) : (
    <NotificationBanner />
  );
}
