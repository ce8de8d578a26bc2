import type {
  LocalNotification,
  NotificationActionId,
  NotificationTarget,
} from '../../domain/notification';

export interface NotificationResponse {
  /** `open` is a tap on the notification itself. */
  actionId: NotificationActionId | 'open';
  notificationId: string;
  target: NotificationTarget;
}

export interface Notifier {
  /** Posts the notification now, at high priority, with its sound and vibration pattern. */
  display(notification: LocalNotification): Promise<void>;
  /** Has the system post the notification at `fireAt`, even if the app is closed. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Returns each notification as it was passed to `display` or `schedule`. */
  listDisplayed(): Promise<LocalNotification[]>;
  listScheduled(): Promise<LocalNotification[]>;
  cancelDisplayed(notificationId: string): Promise<void>;
  cancelScheduled(notificationId: string): Promise<void>;
  /** Receives each response once: in the foreground, in the background and at a cold start. */
  onResponse(listener: (response: NotificationResponse) => Promise<void>): void;
}
