import {
  getLocationTask,
  listMonitoredLocationTasks,
} from '../db/repositories/locationTaskRepository';
import { getReminder, listUpcomingReminders } from '../db/repositories/reminderRepository';
import { listOpenTasksAtLocation } from '../db/repositories/taskRepository';
import type { NotificationTarget } from '../domain/notification';
import {
  buildLocationAlertContent,
  buildReminderContent,
  type NotificationContent,
} from '../domain/notificationContent';
import type { SqlDriver } from '../platform/sql/SqlDriver';

/** Below the limits of Android (50) and iOS (64). */
export const MAX_SCHEDULED_COUNT = 40;

/** The nearest future notifications: timed reminders and deferred location alerts. */
export async function listUpcomingContent(
  sql: SqlDriver,
  nowMs: number,
): Promise<NotificationContent[]> {
  const contents = (await listUpcomingReminders(sql, nowMs, MAX_SCHEDULED_COUNT)).map(
    buildReminderContent,
  );
  for (const locationTask of await listMonitoredLocationTasks(sql)) {
    if (locationTask.deferredAlertAt !== null) {
      const openTasks = await listOpenTasksAtLocation(sql, locationTask.id);
      contents.push(
        buildLocationAlertContent(locationTask, openTasks, locationTask.deferredAlertAt),
      );
    }
  }
  return contents
    .filter(({ fireAt }) => fireAt > nowMs)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** When the database says that a scheduled notification for `target` is due, past or future. */
export async function getDueAt(sql: SqlDriver, target: NotificationTarget): Promise<number | null> {
  switch (target.type) {
    case 'task': {
      const reminder = await getReminder(sql, target.taskId);
      return reminder ? buildReminderContent(reminder).fireAt : null;
    }
    case 'locationTask':
      return (await getLocationTask(sql, target.locationTaskId))?.deferredAlertAt ?? null;
    case 'none':
      return null;
  }
}

/** True if a displayed notification for `target` has nothing left to remind of. */
export async function isTargetClosed(sql: SqlDriver, target: NotificationTarget): Promise<boolean> {
  switch (target.type) {
    case 'task':
      return !(await getReminder(sql, target.taskId));
    case 'locationTask':
      return !(await getLocationTask(sql, target.locationTaskId))?.monitoring;
    case 'none':
      return false;
  }
}
