import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { listNotificationActions, type LocalNotification } from '../../src/domain/notification';
import { notifier, pressNotification } from '../device/notifications';

export function NotificationCard({ notification }: { notification: LocalNotification }): ReactNode {
  const { id, title, body, soundId, vibrationPattern, target } = notification;
  return (
    <article className="notification" aria-label="Notification">
      <img className="app-icon" src="/images/favicon.svg" alt="" />
      <button className="content" onClick={() => pressNotification(notification, 'open')}>
        <strong>{title}</strong>
        <span>{body}</span>
        <small className="secondary-text">
          Sound: {soundId} · Vibration: {vibrationPattern}
        </small>
      </button>
      <button
        className="dismiss secondary-text"
        aria-label="Dismiss notification"
        onClick={() => notifier.cancelDisplayed(id)}
      >
        <X size={18} />
      </button>
      <div className="button-row">
        {listNotificationActions(target).map(action => (
          <button
            key={action.id}
            className={action.id === 'done' ? 'button tinted' : 'button'}
            onClick={() => pressNotification(notification, action.id)}
          >
            {action.label}
          </button>
        ))}
      </div>
    </article>
  );
}
