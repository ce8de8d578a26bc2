import { getInstantMs } from './localTime';
import type { LocationTask } from './locationTask';
import {
  getLocationTaskNotificationId,
  getTaskNotificationId,
  type LocalNotification,
} from './notification';
import type { AlertStyle } from './settings';
import type { Task } from './task';

/** About as many lines as an expanded notification shows. */
const MAX_LISTED_TASK_COUNT = 10;

const MOVEMENT_MESSAGES = { enter: 'You have arrived.', exit: 'You are leaving.' };

export type NotificationContent = Omit<LocalNotification, keyof AlertStyle>;

/** The timed reminder of an open task, or of an occurrence that is not generated yet. */
export interface Reminder {
  taskId: string;
  title: string;
  note: string;
  dueDate: string;
  reminderTime: string;
  snoozedUntil: number | null;
}

export function applyAlertStyle(
  content: NotificationContent,
  alertStyle: AlertStyle,
): LocalNotification {
  return { ...content, soundId: alertStyle.soundId, vibrationPattern: alertStyle.vibrationPattern };
}

export function buildReminderContent(reminder: Reminder): NotificationContent {
  const { taskId, title, note, dueDate, reminderTime, snoozedUntil } = reminder;
  return {
    id: getTaskNotificationId(taskId),
    title,
    body: note || 'Reminder',
    target: { type: 'task', taskId },
    fireAt: snoozedUntil ?? getInstantMs(dueDate, reminderTime),
    ...(snoozedUntil === null && { localDateTime: `${dueDate} ${reminderTime}` }),
  };
}

export function buildLocationAlertContent(
  locationTask: LocationTask,
  openTasks: Task[],
  fireAt: number,
): NotificationContent {
  const listedTasks = openTasks.slice(0, MAX_LISTED_TASK_COUNT);
  return {
    id: getLocationTaskNotificationId(locationTask.id),
    title: locationTask.placeName,
    body: getLocationAlertBody(locationTask, listedTasks, openTasks.length - listedTasks.length),
    target: {
      type: 'locationTask',
      locationTaskId: locationTask.id,
      taskIds: listedTasks.map(task => task.id),
    },
    fireAt,
  };
}

function getLocationAlertBody(
  locationTask: LocationTask,
  listedTasks: Task[],
  unlistedCount: number,
): string {
  // With blank details, the linked task only repeats the notification's title.
  const tasks = listedTasks.filter(
    task => task.source !== 'location' || locationTask.details !== '',
  );
  if (tasks.length === 0) {
    return MOVEMENT_MESSAGES[locationTask.alertOn];
  }
  const lines =
    tasks.length === 1 ? [tasks[0].title, tasks[0].note] : tasks.map(task => `• ${task.title}`);
  if (unlistedCount > 0) {
    lines.push(`+${unlistedCount} more in Waylist`);
  }
  return lines.join('\n').trim();
}
