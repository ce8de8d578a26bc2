import type { AlertStyle } from './settings';

/** What a notification opens, and what its Done and Snooze actions apply to. */
export type NotificationTarget =
  | { type: 'locationTask'; locationTaskId: string; taskIds: string[] }
  | { type: 'task'; taskId: string }
  | { type: 'none' };

export type NotificationActionId = 'done' | 'snooze';

export interface NotificationAction {
  id: NotificationActionId;
  label: string;
}

export interface LocalNotification extends AlertStyle {
  /** Posting or scheduling again under the same id replaces the notification. */
  id: string;
  /** Plain text. */
  title: string;
  /** Plain text with `\n` line breaks. */
  body: string;
  target: NotificationTarget;
  fireAt: number;
  /** The `YYYY-MM-DD HH:mm` of a reminder that is not snoozed. Unlike `fireAt`, travel keeps it. */
  localDateTime?: string;
}

/** The iOS widget cancels notifications by these ids; see the `widget_stale_notification` view. */
export function getTaskNotificationId(taskId: string): string {
  return `task:${taskId}`;
}

export function getLocationTaskNotificationId(locationTaskId: string): string {
  return `location-task:${locationTaskId}`;
}

export function listNotificationActions(target: NotificationTarget): NotificationAction[] {
  if (target.type === 'none') {
    return [];
  }
  const hasMultipleTasks = target.type === 'locationTask' && target.taskIds.length > 1;
  return [
    { id: 'done', label: hasMultipleTasks ? 'All done' : 'Done' },
    { id: 'snooze', label: 'Snooze 1 h' },
  ];
}
