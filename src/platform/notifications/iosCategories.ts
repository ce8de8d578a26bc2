import type { IOSNotificationCategory } from '@notifee/react-native';
import { listNotificationActions, type NotificationTarget } from '../../domain/notification';

/** One target for each set of actions that `listNotificationActions` returns. */
const REPRESENTATIVE_TARGETS: NotificationTarget[] = [
  { type: 'none' },
  { type: 'task', taskId: 'only' },
  { type: 'locationTask', locationTaskId: 'any', taskIds: ['first', 'second'] },
];

/** iOS takes a notification's actions from a category that is registered beforehand. */
export function getCategory(target: NotificationTarget): IOSNotificationCategory {
  const actions = listNotificationActions(target);
  return {
    id: `actions:${actions.map(({ label }) => label).join(',')}`,
    actions: actions.map(({ id, label }) => ({ id, title: label })),
  };
}

export function listCategories(): IOSNotificationCategory[] {
  return REPRESENTATIVE_TARGETS.map(getCategory);
}
