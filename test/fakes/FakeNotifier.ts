import type { LocalNotification } from '../../src/domain/notification';
import type { NotificationResponse, Notifier } from '../../src/platform/notifications/Notifier';
import { Emitter } from './Emitter';

export class FakeNotifier implements Notifier {
  readonly emitter = new Emitter<NotificationResponse>();
  readonly displayed = new Map<string, LocalNotification>();
  readonly scheduled = new Map<string, LocalNotification>();
  /** Every notification that has alerted the user, in order. */
  readonly posted: LocalNotification[] = [];

  onResponse = this.emitter.subscribe;

  async display(notification: LocalNotification): Promise<void> {
    this.displayed.set(notification.id, notification);
    this.posted.push(notification);
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async listDisplayed(): Promise<LocalNotification[]> {
    return [...this.displayed.values()];
  }

  async listScheduled(): Promise<LocalNotification[]> {
    return [...this.scheduled.values()];
  }

  async cancelDisplayed(notificationId: string): Promise<void> {
    this.displayed.delete(notificationId);
  }

  async cancelScheduled(notificationId: string): Promise<void> {
    this.scheduled.delete(notificationId);
  }

  /** Posts the scheduled notifications that are due, as the system does. */
  postDueNotifications(nowMs: number): void {
    for (const notification of [...this.scheduled.values()]) {
      if (notification.fireAt <= nowMs) {
        this.scheduled.delete(notification.id);
        this.display(notification);
      }
    }
  }

  /** Presses a notification or one of its actions, and resolves when the app has handled it. */
  async pressAction(
    notification: LocalNotification,
    actionId: NotificationResponse['actionId'],
  ): Promise<void> {
    await this.cancelDisplayed(notification.id);
    await this.emitter.emit({
      actionId,
      notificationId: notification.id,
      target: notification.target,
    });
  }
}
