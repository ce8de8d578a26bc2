import { formatInlineDate } from './dateFormat';
import { getInstantMs, getLocalDate } from './localTime';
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
  // With blank details, the linked task is already named by the notification's title.
  const bodyTasks = openTasks.filter(
    task => task.source !== 'location' || locationTask.details !== '',
  );
  const unlistedTasks = new Set(bodyTasks.slice(MAX_LISTED_TASK_COUNT));
  return {
    id: getLocationTaskNotificationId(locationTask.id),
    title: locationTask.placeName,
    body: describeTasks(bodyTasks, getLocalDate(fireAt)) || MOVEMENT_MESSAGES[locationTask.alertOn],
    target: {
      type: 'locationTask',
      locationTaskId: locationTask.id,
      taskIds: openTasks.filter(task => !unlistedTasks.has(task)).map(task => task.id),
    },
    fireAt,
  };
}

/** Shows a later due date, so that the user sees it before "All done" completes the task. */
function describeTask({ title, dueDate }: Task, today: string): string {
  return dueDate !== null && dueDate > today
    ? `${title} (due ${formatInlineDate(dueDate, today)})`
    : title;
}

function describeTasks(tasks: Task[], today: string): string {
  if (tasks.length === 1) {
    return `${describeTask(tasks[0], today)}\n${tasks[0].note}`.trim();
  }
  const lines = tasks.slice(0, MAX_LISTED_TASK_COUNT).map(task => `• ${describeTask(task, today)}`);
  if (tasks.length > MAX_LISTED_TASK_COUNT) {
    lines.push(`+${tasks.length - MAX_LISTED_TASK_COUNT} more in Waylist`);
  }
  return lines.join('\n');
}
