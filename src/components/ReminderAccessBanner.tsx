import type { ReactNode } from 'react';
import { canPostNotifications } from '../domain/alertConditions';
import { useAppSelector } from '../hooks/useAppStore';
import { selectConditions } from '../redux/slices/deviceSlice';
import { CauseBanner, SettingsBanner } from './MonitoringBanner';

/** Says why a timed reminder would not ring, or not on time. */
export function ReminderAccessBanner(): ReactNode {
  const conditions = useAppSelector(selectConditions);
  if (!conditions) {
    return null;
  }
  if (!canPostNotifications(conditions)) {
    return (
      <CauseBanner
        cause={conditions.notificationsAllowed ? 'channel-blocked' : 'notifications-denied'}
      />
    );
  }
  return (
    !conditions.exactAlarmsAllowed && (
      <SettingsBanner
        title="Reminders may ring late"
        message="Allow “Alarms & reminders” for Waylist to get them on time."
        settingsPage="exactAlarms"
      />
    )
  );
}
