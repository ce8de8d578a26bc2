import type {
  AndroidChannel,
  InitialNotification,
  Notification,
  Trigger,
  TriggerNotification,
} from '@notifee/react-native';

/** The name of the foreground event, and of Android's headless task. */
export const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';
export const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
export const ALARM_TYPES = { inexact: 1, exact: 3 };

const DISPLAYED_NOTIFICATION_TYPE = 1;

/** The native half of Notifee. The library's own JavaScript validates what reaches it. */
export class FakeNotifeeModule {
  readonly ANDROID_API_LEVEL = 36;
  /** Every payload that was displayed, replaced ones included. */
  readonly displayHistory: Notification[] = [];
  readonly displayed = new Map<string | undefined, Notification>();
  readonly triggers = new Map<string | undefined, TriggerNotification>();
  readonly channels = new Map<string, AndroidChannel>();
  readonly settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: { sound: 1 } };
  categories: object[] = [];
  initialNotification: Partial<InitialNotification> | null = null;

  addListener(): void {}

  removeListeners(): void {}

  async displayNotification(notification: Notification): Promise<void> {
    this.displayHistory.push(notification);
    this.displayed.set(notification.id, notification);
  }

  async createTriggerNotification(notification: Notification, trigger: Trigger): Promise<void> {
    this.triggers.set(notification.id, { notification, trigger });
  }

  async getDisplayedNotifications(): Promise<{ notification: Notification }[]> {
    return [...this.displayed.values()].map(notification => ({ notification }));
  }

  async getTriggerNotifications(): Promise<TriggerNotification[]> {
    return [...this.triggers.values()];
  }

  async cancelAllNotificationsWithIds(ids: string[], notificationType: number): Promise<void> {
    const entries =
      notificationType === DISPLAYED_NOTIFICATION_TYPE ? this.displayed : this.triggers;
    ids.forEach(id => entries.delete(id));
  }

  async createChannel(channel: AndroidChannel): Promise<void> {
    if (!this.channels.has(channel.id)) {
      const soundURI = `android.resource://com.waylist.app/raw/${channel.sound}`;
      this.channels.set(channel.id, { ...channel, soundURI });
    }
  }

  async getChannel(channelId: string): Promise<AndroidChannel | null> {
    return this.channels.get(channelId) ?? null;
  }

  async getChannels(): Promise<AndroidChannel[]> {
    return [...this.channels.values()];
  }

  async deleteChannel(channelId: string): Promise<void> {
    this.channels.delete(channelId);
  }

  async setNotificationCategories(categories: object[]): Promise<void> {
    this.categories = categories;
  }

  async getNotificationSettings(): Promise<object> {
    return this.settings;
  }

  async getInitialNotification(): Promise<Partial<InitialNotification> | null> {
    return this.initialNotification;
  }
}
