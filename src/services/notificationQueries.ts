import {
  getLocationTask,
  listMonitoredLocationTasks,
} from '../db/repositories/locationTaskRepository';
import { getReminder, listUpcomingReminders } from '../db/repositories/reminderRepository';
import { listOpenTasksAtLocation } from '../db/repositories/taskRepository';
import type { LocationTask } from '../domain/locationTask';
import {
  buildLocationAlertContent,
  buildReminderContent,
  type NotificationContent,
} from '../domain/notificationContent';
import type { SqlDriver } from '../platform/sql/SqlDriver';

/** Below the limits of Android (50) and iOS (64). */
const MAX_SCHEDULED_COUNT = 40;

export async function readLocationAlertContent(
  sql: SqlDriver,
  locationTask: LocationTask,
  fireAt: number,
): Promise<NotificationContent> {
  const openTasks = await listOpenTasksAtLocation(sql, locationTask.id);
  return buildLocationAlertContent(locationTask, openTasks, fireAt);
}

/** The nearest future notifications. Of those for the same time, location alerts come first. */
export async function listUpcomingContent(
  sql: SqlDriver,
  nowMs: number,
): Promise<NotificationContent[]> {
  const alerts: NotificationContent[] = [];
  for (const locationTask of await listMonitoredLocationTasks(sql)) {
    if (locationTask.deferredAlertAt !== null) {
      alerts.push(await readLocationAlertContent(sql, locationTask, locationTask.deferredAlertAt));
    }
  }
  const reminders = await listUpcomingReminders(sql, nowMs, MAX_SCHEDULED_COUNT);
  return [...alerts, ...reminders.map(buildReminderContent)]
    .filter(({ fireAt }) => fireAt > nowMs)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}

/**
 * When a scheduled notification is due in the current time zone, past or future. Null if its
 * reminder or alert has been removed or given another time.
 */
export async function getDueAt(
  sql: SqlDriver,
  { target, fireAt, localDateTime }: NotificationContent,
): Promise<number | null> {
  switch (target.type) {
    case 'task': {
      const reminder = await getReminder(sql, target.taskId);
      const stored = reminder && buildReminderContent(reminder);
      return stored && stored.localDateTime === localDateTime ? stored.fireAt : null;
    }
    case 'locationTask': {
      const stored = await getLocationTask(sql, target.locationTaskId);
      // A transition moves an elapsed `deferredAlertAt` to `lastAlertAt`, even if its alarm is late.
      const alertAt = stored?.deferredAlertAt ?? (stored?.visitAlerted ? stored.lastAlertAt : null);
      return alertAt === fireAt ? fireAt : null;
    }
    case 'none':
      return null;
  }
}

/** True if a displayed notification has nothing left to remind of. */
export async function isObsolete(
  sql: SqlDriver,
  { target, fireAt }: NotificationContent,
  nowMs: number,
): Promise<boolean> {
  switch (target.type) {
    case 'task': {
      // Snooze on the notification of a postponed reminder would replace its new time.
      const reminder = await getReminder(sql, target.taskId);
      return !reminder || buildReminderContent(reminder).fireAt > Math.max(fireAt, nowMs);
    }
    case 'locationTask':
      return !(await getLocationTask(sql, target.locationTaskId))?.monitoring;
    case 'none':
      return false;
  }
}
