import type { ReactNode } from 'react';
import { useDeviceStore } from '../device/deviceStore';
import { useSessionStore } from '../device/sessionStore';
import { HomeOverlay } from './HomeOverlay';
import { NotificationCard } from './NotificationCard';
import { SystemBars } from './SystemBars';
import { PermissionPrompt, SystemSettings } from './SystemDialogs';

/** What the operating system draws over the app. Tests wait until nothing has `data-busy`. */
export function SystemOverlay(): ReactNode {
  const { foregroundScreen, permissionPrompt, isSavingDatabase } = useSessionStore();
  const notifications = useDeviceStore(state => state.displayedNotifications);
  return (
    <>
      {foregroundScreen === 'home' && <HomeOverlay />}
      {foregroundScreen === 'systemSettings' && <SystemSettings />}
      {permissionPrompt && (
        <PermissionPrompt
          permission={permissionPrompt.permission}
          onAnswer={permissionPrompt.resolve}
        />
      )}
      <div className="notifications">
        {notifications.map(notification => (
          <NotificationCard key={notification.id} notification={notification} />
        ))}
      </div>
      <SystemBars />
      {isSavingDatabase && <div data-busy />}
    </>
  );
}
