import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectConditions } from '../../redux/slices/deviceSlice';
import { CauseBanner, SettingsBanner } from './MonitoringBanner';

/** Explains why a notification cannot be heard, for as long as that is so. */
export function NotificationBanner(): ReactNode {
  const conditions = useAppSelector(selectConditions);
  if (!conditions) {
    return null;
  }
  if (!conditions.notificationsAllowed) {
    return <CauseBanner cause="notifications-denied" />;
  }
  switch (conditions.alertChannel) {
    case 'audible':
      return null;
    case 'blocked':
      return <CauseBanner cause="channel-blocked" />;
    case 'silent':
      return (
        <SettingsBanner
          title="Alert sounds are off"
          message="Turn Waylist’s sound back on in your phone’s notification settings."
          settingsPage="notifications"
        />
      );
  }
}
