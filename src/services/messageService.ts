import { getSettings } from '../db/repositories/settingsRepository';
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
