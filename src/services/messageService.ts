import { getSettings } from '../db/repositories/settingsRepository';
import type { LocalNotification } from '../domain/notification';
import { applyAlertStyle, type NotificationContent } from '../domain/notificationContent';
import type { ServiceContext } from './ServiceContext';

export type Message = Pick<NotificationContent, 'id' | 'title' | 'body'>;

/** Posts a notification that has no actions, with the user's sound and vibration pattern. */
export async function postMessage(
  { notifier, database, clock }: ServiceContext,
  message: Message,
): Promise<void> {
  const content: NotificationContent = {
    ...message,
    target: { type: 'none' },
    fireAt: clock.getNowMs(),
  };
  await notifier.display(applyAlertStyle(content, await database.read(getSettings)));
}

/** The write that records a posted notification can fail, or the process can die before it. */
export async function displayOnce(
  { notifier, postedFireAtById }: ServiceContext,
  notification: LocalNotification,
): Promise<void> {
  const { id, fireAt } = notification;
  const isPosted =
    postedFireAtById.get(id) === fireAt ||
    (await notifier.listDisplayed()).some(other => other.id === id && other.fireAt === fireAt);
  if (!isPosted) {
    await notifier.display(notification);
  }
  postedFireAtById.set(id, fireAt);
}
