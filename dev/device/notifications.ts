import { canPostNotifications } from '../../src/domain/alertConditions';
import type { LocalNotification } from '../../src/domain/notification';
import type { SoundId } from '../../src/domain/settings';
import type { NotificationResponse, Notifier } from '../../src/platform/notifications/Notifier';
import { logError } from '../../src/utils/errors';
import { Emitter } from '../../test/fakes/Emitter';
import { clock, clockEmitter } from './clock';
import { useDeviceStore } from './deviceStore';
import { enterForeground } from './lifecycle';

type ListName = 'displayedNotifications' | 'scheduledNotifications';

const responseEmitter = new Emitter<NotificationResponse>();

function removeNotification(listName: ListName, notificationId: string): void {
  useDeviceStore.setState(state => ({
    [listName]: state[listName].filter(({ id }) => id !== notificationId),
  }));
}

function putNotification(listName: ListName, notification: LocalNotification): void {
  removeNotification(listName, notification.id);
  useDeviceStore.setState(state => ({ [listName]: [notification, ...state[listName]] }));
}

function playSound(soundId: SoundId): void {
  // A browser refuses to play before the first click on the page.
  new Audio(`/res/raw/${soundId}.wav`).play().catch(error => logError('playSound', error));
}

export const notifier: Notifier = {
  async display(notification) {
    const { conditions } = useDeviceStore.getState();
    if (!canPostNotifications(conditions)) {
      return;
    }
    putNotification('displayedNotifications', notification);
    if (conditions.alertChannel === 'audible') {
      playSound(notification.soundId);
    }
  },
  schedule: async notification => putNotification('scheduledNotifications', notification),
  listDisplayed: async () => useDeviceStore.getState().displayedNotifications,
  listScheduled: async () => useDeviceStore.getState().scheduledNotifications,
  cancelDisplayed: async id => removeNotification('displayedNotifications', id),
  cancelScheduled: async id => removeNotification('scheduledNotifications', id),
  onResponse: responseEmitter.subscribe,
};

export async function pressNotification(
  { id, target }: LocalNotification,
  actionId: NotificationResponse['actionId'],
): Promise<void> {
  await notifier.cancelDisplayed(id);
  await responseEmitter.emit({ actionId, notificationId: id, target });
  if (actionId === 'open') {
    await enterForeground();
  }
}

clockEmitter.subscribe(function postDueNotifications() {
  for (const notification of useDeviceStore.getState().scheduledNotifications) {
    if (notification.fireAt <= clock.getNowMs()) {
      notifier.cancelScheduled(notification.id);
      notifier.display(notification);
    }
  }
});
